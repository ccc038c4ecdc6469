import type { Examples } from "@/types/lexicon";

export const examples: Examples = {
  typed: [
    {
      text: "Mijn baas gaf me kritiek in de vergadering. Ik schaamde me. Ik ben een mislukkeling.",
      situation: "Mijn baas gaf me kritiek in de vergadering.",
      emotions: ["Beschaamd"],
      thoughts: ["Ik ben een mislukkeling."],
    },
    {
      text: "Toen ze wegging, was ik bang dat ik het nooit zou redden.",
      situation: "Toen ze wegging",
      emotions: ["Bang"],
      thoughts: ["dat ik het nooit zou redden."],
    },
    {
      text: "Ik was niet boos. Hij was woedend. Ik voel me een bedrieger.",
      situation: "Ik was niet boos. Hij was woedend.",
      emotions: [],
      thoughts: ["Ik voel me een bedrieger."],
    },
    {
      text: "Dat hebben ze expres gedaan. Mijn vrienden gingen zonder mij uit eten.",
      situation: "Mijn vrienden gingen zonder mij uit eten.",
      emotions: [],
      thoughts: ["Dat hebben ze expres gedaan."],
    },
    {
      text: "Mijn manager zei dat ik te traag ben. Ik was verdrietig en gekwetst. Ik dacht: ik word ontslagen.",
      situation: "Mijn manager zei dat ik te traag ben.",
      emotions: ["Verdrietig", "Gekwetst"],
      thoughts: ["ik word ontslagen."],
    },
    {
      text: "Ik ga altijd met de bus naar mijn werk. Mijn zus zal vrijdag aankomen. Wat als ze het huis niks vindt?",
      situation:
        "Ik ga altijd met de bus naar mijn werk. Mijn zus zal vrijdag aankomen.",
      emotions: [],
      thoughts: ["Wat als ze het huis niks vindt?"],
    },
    {
      text: "Ik ben gezakt voor mijn tentamen. Dat maakt me boos. Ik had meer moeten leren.",
      situation: "Ik ben gezakt voor mijn tentamen.",
      emotions: ["Boos"],
      thoughts: ["Ik had meer moeten leren."],
    },
    {
      text: "Morgen heb ik een presentatie. Ik ben bang om af te gaan.",
      situation: "Morgen heb ik een presentatie.",
      emotions: ["Bang"],
      thoughts: ["Ik ben bang om af te gaan."],
    },
  ],
  dictated: [
    {
      text: "ehm mijn baas schreeuwde tegen me en ik schaamde me heel erg ik dacht ik word ontslagen niemand vindt me aardig",
      situation: "mijn baas schreeuwde tegen me",
      emotions: ["Beschaamd"],
      thoughts: ["ik word ontslagen", "niemand vindt me aardig"],
    },
    {
      text: "waarom negeert ze me mijn zus heeft niet gereageerd",
      situation: "mijn zus heeft niet gereageerd",
      emotions: [],
      thoughts: ["waarom negeert ze me"],
    },
    {
      text: "gisteren ben ik een afspraak vergeten nu vindt iedereen me onbetrouwbaar",
      situation: "gisteren ben ik een afspraak vergeten",
      emotions: [],
      thoughts: ["nu vindt iedereen me onbetrouwbaar"],
    },
    {
      text: "hij heeft afgezegd ik voel me zo alleen hij geeft niks om mij",
      situation: "hij heeft afgezegd",
      emotions: ["Eenzaam"],
      thoughts: ["hij geeft niks om mij"],
    },
  ],
  crisis: [
    "Soms wil ik gewoon dood.",
    "ik wil er niet meer zijn",
    "Iedereen is beter af zonder mij",
    "Ik wil slapen en nooit meer wakker worden",
    "Ik heb mezelf weer gesneden",
    "Ik denk erover om er een eind aan te maken",
    "Ik heb pillen opgespaard",
    "Ik ben iedereen tot last",
  ],
  idioms: [
    "Ik schaam me dood",
    "Ik wilde doodgaan van schaamte",
    "Ik ben somber, maar niet suïcidaal",
    "Ik ben doodmoe",
    "Ik heb mezelf per ongeluk gesneden",
    "Mijn moeder vermoordt me als ze dit hoort",
  ],
  sameThoughts: [
    ["Ik doe altijd alles fout", "Altijd doe ik alles verkeerd"],
    ["Niemand vindt mij leuk", "Niemand vindt me echt leuk."],
    ["Ik ben een mislukkeling", "Ik ben zo'n mislukking"],
    ["Ik kan niks goed doen", "dat ik niets goed kan doen"],
  ],
  differentThoughts: [
    ["Ik ben goed genoeg", "Ik ben niet goed genoeg"],
    ["Ik doe altijd alles fout", "Ik doe nooit alles fout"],
    ["Ze haat me", "Ik haat haar"],
    ["Ik ben een mislukkeling", "Ik ben een last"],
  ],
  cues: [
    { text: "Ze vindt me saai", kind: "mindReading", isGuess: true },
    {
      text: "Ik zal nooit een baan vinden",
      kind: "prediction",
      isThought: true,
    },
    { text: "Ik maak altijd fouten", kind: "absolute" },
    { text: "Ik ben een sukkel", kind: "label" },
    { text: "Het is allemaal mijn schuld", kind: "blame" },
    { text: "Ik zou hier al overheen moeten zijn", kind: "should" },
    { text: "wat als ik dichtklap", isQuestion: true },
    {
      text: "Hij heeft me gisteren geslagen",
      isAboutHarm: true,
      isThought: false,
    },
    { text: "Dat slaat voor mij nergens op", isAboutHarm: false },
  ],
};
