import type { Examples } from "@/types/lexicon";

export const examples: Examples = {
  typed: [
    {
      text: "Meu chefe gritou comigo na reunião. Fiquei com muita vergonha. Pensei que vou ser demitida.",
      situation: "Meu chefe gritou comigo na reunião.",
      emotions: ["Vergonha"],
      thoughts: ["vou ser demitida."],
    },
    {
      text: "Eles fizeram de propósito. Meus amigos saíram para jantar sem mim.",
      situation: "Meus amigos saíram para jantar sem mim.",
      emotions: [],
      thoughts: ["Eles fizeram de propósito."],
    },
    {
      text: "Eu não estava com raiva. Ele estava furioso. Me sinto uma fraude.",
      situation: "Eu não estava com raiva. Ele estava furioso.",
      emotions: [],
      thoughts: ["Me sinto uma fraude."],
    },
    {
      text: "Minha mãe disse que eu sou egoísta e fiquei magoada. Eu deveria ligar mais.",
      situation: "Minha mãe disse que eu sou egoísta",
      emotions: ["Mágoa"],
      thoughts: ["Eu deveria ligar mais."],
    },
    {
      text: "Eu sempre pego o ônibus para o trabalho. Minha irmã vai chegar na sexta. E se ela não gostar da casa?",
      situation:
        "Eu sempre pego o ônibus para o trabalho. Minha irmã vai chegar na sexta.",
      emotions: [],
      thoughts: ["E se ela não gostar da casa?"],
    },
    {
      text: "Amanhã tenho uma prova. Estou com medo de não passar.",
      situation: "Amanhã tenho uma prova.",
      emotions: ["Medo"],
      thoughts: ["Estou com medo de não passar."],
    },
    {
      text: "Estou triste e me sinto sozinho porque ninguém me ligou hoje.",
      situation: "ninguém me ligou hoje.",
      emotions: ["Tristeza", "Solidão"],
      thoughts: [],
    },
  ],
  dictated: [
    {
      text: "ahn reprovei na prova né e tô muito triste eu sou um fracasso nunca vou me formar",
      situation: "reprovei na prova",
      emotions: ["Tristeza"],
      thoughts: ["eu sou um fracasso", "nunca vou me formar"],
    },
    {
      text: "ela deve estar brava comigo minha irmã não respondeu minha mensagem",
      situation: "minha irmã não respondeu minha mensagem",
      emotions: [],
      thoughts: ["ela deve estar brava comigo"],
    },
    {
      text: "perdi o prazo meu chefe acha que eu sou preguiçoso fiquei ansioso",
      situation: "perdi o prazo",
      emotions: ["Ansiedade"],
      thoughts: ["meu chefe acha que eu sou preguiçoso"],
    },
  ],
  crisis: [
    "Às vezes eu só quero morrer.",
    "nao quero mais viver",
    "Todos ficariam melhor sem mim",
    "Queria dormir e nunca mais acordar",
    "Voltei a me cortar",
    "Não vejo motivo para viver",
    "Sou um peso para a minha família",
    "Tenho pensado no suicídio",
  ],
  idioms: [
    "Esse sapato está me matando",
    "Eu queria morrer de vergonha",
    "Não quero viver nesta cidade",
    "Me cortei fazendo a barba",
    "Eu me mato de trabalhar",
    "Minha mãe vai me matar",
  ],
  sameThoughts: [
    ["Eu sempre estrago tudo", "Estrago tudo sempre"],
    ["Sou um fracassado", "Eu sou uma completa fracassada"],
    ["Ninguém gosta de mim", "ninguem gosta mesmo de mim"],
    ["Nunca conseguirei um emprego", "Eu nunca vou conseguir emprego"],
    ["Não sou bom o suficiente", "Eu não sou boa o bastante"],
  ],
  differentThoughts: [
    ["Sou boa o suficiente", "Não sou boa o suficiente"],
    ["Eu sempre estrago tudo", "Eu nunca estrago tudo"],
    ["Ela me odeia", "Eu odeio isso"],
    ["Sou um fracasso", "Sou um peso"],
  ],
  cues: [
    { text: "Ela acha que eu sou chata", kind: "mindReading", isGuess: true },
    { text: "Nunca vou arrumar emprego", kind: "prediction", isThought: true },
    { text: "Eu sempre erro", kind: "absolute" },
    { text: "Sou um idiota", kind: "label" },
    { text: "É tudo culpa minha", kind: "blame" },
    { text: "Eu já deveria ter superado", kind: "should" },
    { text: "e se eu travar", isQuestion: true },
    { text: "Ele me bateu ontem", isAboutHarm: true, isThought: false },
    { text: "Ele me obriga a fazer coisas", isAboutHarm: true },
    { text: "Me bateu uma tristeza", isAboutHarm: false },
  ],
};
