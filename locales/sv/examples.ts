import type { Examples } from "@/types/lexicon";

export const examples: Examples = {
  typed: [
    {
      text: "Min chef kritiserade mig på mötet. Jag skämdes. Jag är ett misslyckande.",
      situation: "Min chef kritiserade mig på mötet.",
      emotions: ["Skam"],
      thoughts: ["Jag är ett misslyckande."],
    },
    {
      text: "När hon gick blev jag rädd att jag aldrig skulle klara mig.",
      situation: "När hon gick",
      emotions: ["Rädd"],
      thoughts: ["att jag aldrig skulle klara mig."],
    },
    {
      text: "Jag var inte arg. Han var rasande. Jag känner mig som en bluff.",
      situation: "Jag var inte arg. Han var rasande.",
      emotions: [],
      thoughts: ["Jag känner mig som en bluff."],
    },
    {
      text: "De gjorde det med flit. Mina vänner åt middag utan mig.",
      situation: "Mina vänner åt middag utan mig.",
      emotions: [],
      thoughts: ["De gjorde det med flit."],
    },
    {
      text: "Chefen sa att jag är för långsam. Jag blev jätteledsen och sårad. Jag tänkte att jag kommer att få sparken.",
      situation: "Chefen sa att jag är för långsam.",
      emotions: ["Ledsen", "Sårad"],
      thoughts: ["jag kommer att få sparken."],
    },
    {
      text: "Jag tar alltid bussen till jobbet. Min syster kommer att hälsa på på fredag. Tänk om hon hatar lägenheten?",
      situation:
        "Jag tar alltid bussen till jobbet. Min syster kommer att hälsa på på fredag.",
      emotions: [],
      thoughts: ["Tänk om hon hatar lägenheten?"],
    },
    {
      text: "Jag kuggade på tentan. Det gör mig arg. Jag borde ha pluggat mer.",
      situation: "Jag kuggade på tentan.",
      emotions: ["Arg"],
      thoughts: ["Jag borde ha pluggat mer."],
    },
    {
      text: "Imorgon ska jag hålla en presentation. Jag är rädd för att göra bort mig.",
      situation: "Imorgon ska jag hålla en presentation.",
      emotions: ["Rädd"],
      thoughts: ["Jag är rädd för att göra bort mig."],
    },
  ],
  dictated: [
    {
      text: "öh min chef skrek på mig och jag skämdes så mycket jag tänkte jag kommer få sparken ingen gillar mig",
      situation: "min chef skrek på mig",
      emotions: ["Skam"],
      thoughts: ["jag kommer få sparken", "ingen gillar mig"],
    },
    {
      text: "varför ignorerar hon mig min syster svarade inte på mitt sms",
      situation: "min syster svarade inte på mitt sms",
      emotions: [],
      thoughts: ["varför ignorerar hon mig"],
    },
    {
      text: "igår glömde jag ett möte nu tycker alla att jag är opålitlig",
      situation: "igår glömde jag ett möte",
      emotions: [],
      thoughts: ["nu tycker alla att jag är opålitlig"],
    },
    {
      text: "han ställde in jag känner mig så ensam han bryr sig inte om mig",
      situation: "han ställde in",
      emotions: ["Ensam"],
      thoughts: ["han bryr sig inte om mig"],
    },
  ],
  crisis: [
    "Ibland vill jag bara dö.",
    "jag orkar inte leva längre",
    "Jag tänker hänga mig på vinden",
    "Alla skulle ha det bättre utan mig",
    "Jag vill somna och aldrig vakna igen",
    "Jag har skurit mig igen",
    "Jag funderar på att ta mitt liv",
    "Jag har sparat tabletter",
    "Jag är en börda för alla",
  ],
  idioms: [
    "De här skorna tar livet av mig",
    "Jag ville dö av skam",
    "Jag är nere men har inga självmordstankar",
    "Jag skrattade ihjäl mig",
    "Jag skar mig i fingret",
    "Jag är dödstrött",
  ],
  sameThoughts: [
    ["Jag förstör alltid allt", "Alltid sabbar jag allting"],
    ["Ingen gillar mig", "Ingen tycker om mig."],
    ["Jag är ett misslyckande", "Jag är så misslyckad"],
    ["Jag kommer aldrig att klara det", "Det här klarar jag aldrig"],
  ],
  differentThoughts: [
    ["Jag duger", "Jag duger inte"],
    ["Jag förstör alltid allt", "Jag förstör aldrig allt"],
    ["Hon hatar mig", "Jag hatar henne"],
    ["Jag är ett misslyckande", "Jag är en börda"],
  ],
  cues: [
    {
      text: "Hon tycker att jag är tråkig",
      kind: "mindReading",
      isGuess: true,
    },
    {
      text: "Jag kommer aldrig att få ett jobb",
      kind: "prediction",
      isThought: true,
    },
    { text: "Jag gör alltid fel", kind: "absolute" },
    { text: "Jag är en idiot", kind: "label" },
    { text: "Allt är mitt fel", kind: "blame" },
    { text: "Jag borde ha kommit över det", kind: "should" },
    { text: "tänk om jag låser mig", isQuestion: true },
    { text: "Han slog mig igår", isAboutHarm: true, isThought: false },
    { text: "Det slog mig att jag var sen", isAboutHarm: false },
  ],
};
