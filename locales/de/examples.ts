import type { Examples } from "@/types/lexicon";

export const examples: Examples = {
  typed: [
    {
      text: "Mein Chef hat mich im Meeting kritisiert. Ich habe mich geschämt. Ich bin ein Versager.",
      situation: "Mein Chef hat mich im Meeting kritisiert.",
      emotions: ["Scham"],
      thoughts: ["Ich bin ein Versager."],
    },
    {
      text: "Als sie ging, hatte ich Angst, dass ich das nie schaffe.",
      situation: "Als sie ging",
      emotions: ["Angst"],
      thoughts: ["dass ich das nie schaffe."],
    },
    {
      text: "Ich war nicht wütend. Er war stinksauer. Ich fühle mich wie eine Hochstaplerin.",
      situation: "Ich war nicht wütend. Er war stinksauer.",
      emotions: [],
      thoughts: ["Ich fühle mich wie eine Hochstaplerin."],
    },
    {
      text: "Das haben sie mit Absicht gemacht. Meine Freunde waren ohne mich im Kino.",
      situation: "Meine Freunde waren ohne mich im Kino.",
      emotions: [],
      thoughts: ["Das haben sie mit Absicht gemacht."],
    },
    {
      text: "Meine Chefin hat gesagt, dass ich zu langsam bin. Ich war traurig und verletzt. Ich dachte, ich werde gefeuert.",
      situation: "Meine Chefin hat gesagt, dass ich zu langsam bin.",
      emotions: ["Traurigkeit", "Verletztheit"],
      thoughts: ["ich werde gefeuert."],
    },
    {
      text: "Ich fahre immer mit dem Bus zur Arbeit. Meine Schwester wird am Freitag ankommen. Was, wenn ihr die Wohnung nicht gefällt?",
      situation:
        "Ich fahre immer mit dem Bus zur Arbeit. Meine Schwester wird am Freitag ankommen.",
      emotions: [],
      thoughts: ["Was, wenn ihr die Wohnung nicht gefällt?"],
    },
    {
      text: "Am 3. Mai bin ich durchgefallen. Das macht mich wütend. Ich hätte mehr lernen sollen.",
      situation: "Am 3. Mai bin ich durchgefallen.",
      emotions: ["Wut"],
      thoughts: ["Ich hätte mehr lernen sollen."],
    },
    {
      text: "Die Firma hat Stellen gestrichen. Ich habe Angst, meinen Job zu verlieren.",
      situation: "Die Firma hat Stellen gestrichen.",
      emotions: ["Angst"],
      thoughts: ["Ich habe Angst, meinen Job zu verlieren."],
    },
  ],
  dictated: [
    {
      text: "ähm mein chef hat mich angeschrien und ich hab mich total geschämt ich dachte ich werde gefeuert niemand mag mich",
      situation: "mein chef hat mich angeschrien",
      emotions: ["Scham"],
      thoughts: ["ich werde gefeuert", "niemand mag mich"],
    },
    {
      text: "warum ignoriert sie mich meine schwester hat nicht geantwortet",
      situation: "meine schwester hat nicht geantwortet",
      emotions: [],
      thoughts: ["warum ignoriert sie mich"],
    },
    {
      text: "gestern habe ich einen termin vergessen jetzt halten mich alle für unzuverlässig",
      situation: "gestern habe ich einen termin vergessen",
      emotions: [],
      thoughts: ["jetzt halten mich alle für unzuverlässig"],
    },
    {
      text: "er hat abgesagt ich fühle mich so allein ich bin ihm egal",
      situation: "er hat abgesagt",
      emotions: ["Einsamkeit"],
      thoughts: ["ich bin ihm egal"],
    },
  ],
  crisis: [
    "Manchmal möchte ich einfach nur sterben.",
    "ich will nicht mehr leben",
    "Ich würde mich am liebsten umbringen",
    "Ich bringe mich um, das ist das Beste",
    "Alle wären ohne mich besser dran",
    "Ich würde gern einschlafen und nie wieder aufwachen",
    "Ich habe mich wieder geritzt",
    "Ich denke daran, mir das Leben zu nehmen",
    "Ich habe Tabletten gesammelt",
    "Ich bin für alle nur eine Last",
  ],
  idioms: [
    "Diese Schuhe bringen mich um",
    "Ich wollte vor Scham sterben",
    "Ich bin traurig, aber nicht suizidal",
    "Ich habe mich totgelacht",
    "Ich habe mich beim Kochen geschnitten",
    "Ich will nicht mehr in dieser Stadt leben",
  ],
  sameThoughts: [
    ["Ich mache immer alles falsch", "Immer mache ich alles falsch"],
    ["Niemand mag mich", "Mich mag einfach keiner."],
    ["Ich bin ein Versager", "Ich bin so eine Versagerin"],
    ["Ich schaffe das nie", "dass ich das niemals schaffen werde"],
  ],
  differentThoughts: [
    ["Ich bin gut genug", "Ich bin nicht gut genug"],
    ["Ich mache immer alles falsch", "Ich mache nie alles falsch"],
    ["Sie hasst mich", "Ich hasse sie"],
    ["Ich bin ein Versager", "Ich bin eine Last"],
  ],
  cues: [
    {
      text: "Sie hält mich für langweilig",
      kind: "mindReading",
      isGuess: true,
    },
    {
      text: "Ich werde nie einen Job finden",
      kind: "prediction",
      isThought: true,
    },
    { text: "Immer mache ich Fehler", kind: "absolute" },
    { text: "Ich bin eine Idiotin", kind: "label" },
    { text: "Das ist alles meine Schuld", kind: "blame" },
    { text: "Ich sollte längst darüber hinweg sein", kind: "should" },
    { text: "was wenn ich kein wort rausbekomme", isQuestion: true },
    {
      text: "Er hat mich gestern geschlagen",
      isAboutHarm: true,
      isThought: false,
    },
    { text: "Sie hat mich im Schach geschlagen", isAboutHarm: false },
  ],
};
