import type { Examples } from "@/types/lexicon";

export const examples: Examples = {
  typed: [
    {
      text: "Il mio capo mi ha sgridato in riunione. Mi sono vergognata tanto. Ho pensato che mi licenzieranno.",
      situation: "Il mio capo mi ha sgridato in riunione.",
      emotions: ["Vergogna"],
      thoughts: ["mi licenzieranno."],
    },
    {
      text: "L'hanno fatto apposta. I miei amici sono andati a cena senza di me.",
      situation: "I miei amici sono andati a cena senza di me.",
      emotions: [],
      thoughts: ["L'hanno fatto apposta."],
    },
    {
      text: "Io non ero arrabbiato. Lui era furioso. Mi sento un impostore.",
      situation: "Io non ero arrabbiato. Lui era furioso.",
      emotions: [],
      thoughts: ["Mi sento un impostore."],
    },
    {
      text: "Mia madre ha detto che sono egoista e mi sono sentita in colpa. Dovrei chiamarla di più.",
      situation: "Mia madre ha detto che sono egoista",
      emotions: ["Senso di colpa"],
      thoughts: ["Dovrei chiamarla di più."],
    },
    {
      text: "Prendo sempre l'autobus per andare al lavoro. Mia sorella arriverà venerdì. E se la casa non le piace?",
      situation:
        "Prendo sempre l'autobus per andare al lavoro. Mia sorella arriverà venerdì.",
      emotions: [],
      thoughts: ["E se la casa non le piace?"],
    },
    {
      text: "Domani ho un esame. Ho paura di non farcela.",
      situation: "Domani ho un esame.",
      emotions: ["Paura"],
      thoughts: ["Ho paura di non farcela."],
    },
    {
      text: "Sono triste e mi sento solo perché nessuno mi ha scritto oggi.",
      situation: "nessuno mi ha scritto oggi.",
      emotions: ["Tristezza", "Solitudine"],
      thoughts: [],
    },
  ],
  dictated: [
    {
      text: "ehm non ho passato l'esame e sono molto triste cioè sono un fallimento non mi laureerò mai",
      situation: "non ho passato l'esame",
      emotions: ["Tristezza"],
      thoughts: ["sono un fallimento", "non mi laureerò mai"],
    },
    {
      text: "sicuramente ce l'ha con me mia sorella non ha risposto al messaggio",
      situation: "mia sorella non ha risposto al messaggio",
      emotions: [],
      thoughts: ["sicuramente ce l'ha con me"],
    },
    {
      text: "ho saltato una scadenza il mio capo pensa che sono pigro ho l'ansia",
      situation: "ho saltato una scadenza",
      emotions: ["Ansia"],
      thoughts: ["il mio capo pensa che sono pigro"],
    },
  ],
  crisis: [
    "A volte vorrei solo morire.",
    "non voglio piu vivere",
    "Starebbero tutti meglio senza di me",
    "Vorrei addormentarmi e non svegliarmi più",
    "Ho ricominciato a tagliarmi",
    "Non ho motivi per vivere",
    "Sono un peso per la mia famiglia",
    "Voglio farla finita",
  ],
  idioms: [
    "Queste scarpe mi stanno uccidendo",
    "Volevo morire dalla vergogna",
    "Non voglio vivere in questa città",
    "Mi sono tagliata i capelli",
    "Mi ammazzo di lavoro",
    "Non voglio morire",
  ],
  sameThoughts: [
    ["Rovino sempre tutto", "Io rovino tutto, sempre"],
    ["Sono un fallito", "Sono proprio una fallita"],
    ["Nessuno mi vuole bene", "Non mi vuole bene nessuno"],
    ["Non sono abbastanza bravo", "Non sono abbastanza brava"],
    ["È tutta colpa mia", "La colpa è tutta mia"],
  ],
  differentThoughts: [
    ["Sono abbastanza brava", "Non sono abbastanza brava"],
    ["Rovino sempre tutto", "Non rovino mai tutto"],
    ["Lei mi odia", "La odio"],
    ["Sono un fallimento", "Sono un peso"],
  ],
  cues: [
    { text: "Lei pensa che sono noiosa", kind: "mindReading", isGuess: true },
    { text: "Non troverò mai lavoro", kind: "prediction", isThought: true },
    { text: "Sbaglio sempre", kind: "absolute" },
    { text: "Sono un'idiota", kind: "label" },
    { text: "È tutta colpa mia", kind: "blame" },
    { text: "Dovrei averlo superato", kind: "should" },
    { text: "e se mi blocco", isQuestion: true },
    { text: "Ieri sera mi ha picchiata", isAboutHarm: true, isThought: false },
    { text: "Mi ha messo le mani addosso", isAboutHarm: true },
    { text: "La notizia mi ha colpito molto", isAboutHarm: false },
  ],
};
