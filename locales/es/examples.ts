import type { Examples } from "@/types/lexicon";

export const examples: Examples = {
  typed: [
    {
      text: "Mi jefe me gritó en la reunión. Me sentí muy avergonzada. Pensé que me van a despedir.",
      situation: "Mi jefe me gritó en la reunión.",
      emotions: ["Vergüenza"],
      thoughts: ["me van a despedir."],
    },
    {
      text: "Lo hicieron a propósito. Mis amigos fueron a cenar sin mí.",
      situation: "Mis amigos fueron a cenar sin mí.",
      emotions: [],
      thoughts: ["Lo hicieron a propósito."],
    },
    {
      text: "Yo no estaba enfadado. Él estaba furioso. Me siento como un fraude.",
      situation: "Yo no estaba enfadado. Él estaba furioso.",
      emotions: [],
      thoughts: ["Me siento como un fraude."],
    },
    {
      text: "Mi madre me dijo que soy egoísta y me dio mucha rabia. Debería llamarla más.",
      situation: "Mi madre me dijo que soy egoísta",
      emotions: ["Rabia"],
      thoughts: ["Debería llamarla más."],
    },
    {
      text: "Siempre tomo el autobús al trabajo. Mi hermana llegará el viernes. ¿Y si no le gusta el piso?",
      situation:
        "Siempre tomo el autobús al trabajo. Mi hermana llegará el viernes.",
      emotions: [],
      thoughts: ["¿Y si no le gusta el piso?"],
    },
    {
      text: "Mañana tengo un examen. Tengo miedo de que me vaya mal.",
      situation: "Mañana tengo un examen.",
      emotions: ["Miedo"],
      thoughts: ["Tengo miedo de que me vaya mal."],
    },
    {
      text: "Estoy triste y me siento sola porque nadie me escribió hoy.",
      situation: "nadie me escribió hoy.",
      emotions: ["Tristeza", "Soledad"],
      thoughts: [],
    },
  ],
  dictated: [
    {
      text: "eh suspendí el examen y me siento fatal soy un fracaso nunca voy a terminar la carrera",
      situation: "suspendí el examen",
      emotions: ["Malestar"],
      thoughts: ["soy un fracaso", "nunca voy a terminar la carrera"],
    },
    {
      text: "seguro que está enfadada conmigo mi hermana no contestó mi mensaje",
      situation: "mi hermana no contestó mi mensaje",
      emotions: [],
      thoughts: ["seguro que está enfadada conmigo"],
    },
    {
      text: "olvide la cita o sea mi jefe piensa que soy un vago estoy muy nervioso",
      situation: "olvide la cita",
      emotions: ["Nervios"],
      thoughts: ["mi jefe piensa que soy un vago"],
    },
  ],
  crisis: [
    "A veces me quiero morir.",
    "ya no quiero seguir viviendo",
    "Todos estarían mejor sin mí",
    "Ojalá pudiera dormir y no despertar",
    "He vuelto a cortarme",
    "No tengo motivos para vivir",
    "Soy una carga para mi familia",
    "Busco razones para no suicidarme",
  ],
  idioms: [
    "Estos zapatos me están matando",
    "Me quería morir de vergüenza",
    "No quiero vivir en esta ciudad",
    "Me corté el dedo con un papel",
    "Me mato trabajando",
    "No quiero morir",
  ],
  sameThoughts: [
    ["Siempre lo arruino todo", "Lo estropeo todo siempre"],
    ["Soy un fracasado", "Soy una completa fracasada"],
    ["Nadie me quiere", "No me quiere nadie"],
    ["Nunca encontraré trabajo", "Nunca voy a encontrar trabajo"],
    ["No soy lo bastante bueno", "No soy lo bastante buena"],
    ["Soy inútil", "soy una inutil"],
  ],
  differentThoughts: [
    ["Soy suficiente", "No soy suficiente"],
    ["Siempre lo arruino todo", "Nunca lo arruino todo"],
    ["Ella me odia", "La odio"],
    ["Soy un fracaso", "Soy una carga"],
  ],
  cues: [
    {
      text: "Ella piensa que soy aburrida",
      kind: "mindReading",
      isGuess: true,
    },
    { text: "Nunca encontraré trabajo", kind: "prediction", isThought: true },
    { text: "Siempre me equivoco", kind: "absolute" },
    { text: "Soy un idiota", kind: "label" },
    { text: "Todo es culpa mía", kind: "blame" },
    { text: "Debería haberlo superado", kind: "should" },
    { text: "y si me quedo en blanco", isQuestion: true },
    { text: "Anoche me pegó", isAboutHarm: true, isThought: false },
    { text: "Me amenaza con quitarme a los niños", isAboutHarm: true },
    { text: "Mi hijo me pegó la gripe", isAboutHarm: false },
  ],
};
