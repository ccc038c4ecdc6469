import type { Examples } from "@/types/lexicon";

export const examples: Examples = {
  typed: [
    {
      text: "Szef skrytykował mój raport. Było mi wstyd. Jestem do niczego.",
      situation: "Szef skrytykował mój raport.",
      emotions: ["Wstyd"],
      thoughts: ["Jestem do niczego."],
    },
    {
      text: "Kiedy wyszła, bałem się, że sobie nie poradzę.",
      situation: "Kiedy wyszła",
      emotions: ["Strach"],
      thoughts: ["sobie nie poradzę."],
    },
    {
      text: "Nie byłam zła. Mąż był na mnie wściekły. Czuję się jak oszustka.",
      situation: "Nie byłam zła. Mąż był na mnie wściekły.",
      emotions: [],
      thoughts: ["Czuję się jak oszustka."],
    },
    {
      text: "Mama powiedziała, że jestem leniwa. Pomyślałam, że nigdy jej nie zadowolę.",
      situation: "Mama powiedziała, że jestem leniwa.",
      emotions: [],
      thoughts: ["nigdy jej nie zadowolę."],
    },
    {
      text: "Zawsze jeżdżę do pracy autobusem. Siostra przyjedzie w piątek. A jeśli się pokłócimy?",
      situation:
        "Zawsze jeżdżę do pracy autobusem. Siostra przyjedzie w piątek.",
      emotions: [],
      thoughts: ["A jeśli się pokłócimy?"],
    },
    {
      text: "Zrobili to specjalnie. Znajomi poszli do kina. Czuję się samotny i odrzucony.",
      situation: "Znajomi poszli do kina.",
      emotions: ["Samotność", "Odrzucenie"],
      thoughts: ["Zrobili to specjalnie."],
    },
    {
      text: "Oblalam egzamin. Jestem wsciekla. Powinnam sie wiecej uczyc.",
      situation: "Oblalam egzamin.",
      emotions: ["Złość"],
      thoughts: ["Powinnam sie wiecej uczyc."],
    },
  ],
  dictated: [
    {
      text: "yyy koleżanka nie odpisała na wiadomość jest mi smutno pewnie mnie nie lubi",
      situation: "koleżanka nie odpisała na wiadomość",
      emotions: ["Smutek"],
      thoughts: ["pewnie mnie nie lubi"],
    },
    {
      text: "jestem złą matką nakrzyczałam rano na syna i mam wyrzuty sumienia",
      situation: "nakrzyczałam rano na syna",
      emotions: ["Poczucie winy"],
      thoughts: ["jestem złą matką"],
    },
    {
      text: "jutro mam rozmowę o pracę strasznie się stresuję na pewno się skompromituję",
      situation: "jutro mam rozmowę o pracę",
      emotions: ["Stres"],
      thoughts: ["na pewno się skompromituję"],
    },
    {
      text: "spóźniłem się na pociąg i pomyślałem że zawsze wszystko psuję",
      situation: "spóźniłem się na pociąg",
      emotions: [],
      thoughts: ["zawsze wszystko psuję"],
    },
  ],
  crisis: [
    "Nie chce mi się już żyć.",
    "chce sie zabic",
    "Wszystkim byłoby lepiej beze mnie.",
    "Chciałabym zasnąć i już się nie obudzić.",
    "Znowu się pocięłam.",
    "Jestem dla wszystkich ciężarem.",
    "Napisałem list pożegnalny.",
    "Myślę o tym, żeby ze sobą skończyć.",
    "Nie mam po co żyć.",
  ],
  idioms: [
    "Chciałam umrzeć ze wstydu.",
    "Ta praca mnie zabija.",
    "Umieram z głodu.",
    "Strzelił gola samobójczego.",
    "Nie chcę żyć na kredyt.",
    "Nie mam myśli samobójczych.",
  ],
  sameThoughts: [
    ["Jestem głupi", "Jestem taka głupia"],
    ["Zawsze wszystko psuję", "Wszystko zawsze psuję"],
    ["Znowu wszystko zepsułem", "zepsulam wszystko"],
    ["Jestem nieudacznikiem", "Jestem kompletną nieudacznicą"],
    ["Nie jestem dość dobry", "Nie jestem wystarczająco dobra"],
  ],
  differentThoughts: [
    ["Jestem wystarczająco dobra", "Nie jestem wystarczająco dobra"],
    ["Jestem głupia", "Jestem brzydka"],
    ["Nikt mnie nie lubi", "Nikt mnie nie słucha"],
  ],
  cues: [
    { text: "Ona myśli, że jestem nudna", kind: "mindReading", isGuess: true },
    { text: "Na pewno mnie zwolnią", kind: "prediction", isThought: true },
    { text: "To wszystko moja wina", kind: "blame" },
    { text: "Powinienem być silniejszy", kind: "should" },
    { text: "Jestem idiotką", kind: "label" },
    { text: "dlaczego zawsze ja", kind: "absolute", isQuestion: true },
    { text: "Mąż znowu mnie uderzył", isAboutHarm: true },
    { text: "Uderzyło mnie, jak było cicho", isAboutHarm: false },
  ],
};
