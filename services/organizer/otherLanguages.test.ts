import { hasCrisisPhrase } from "@/services/crisis/phrases";
import { normalizeThought } from "@/services/reframes/normalize";
import { similarity } from "@/services/reframes/similarity";

import { organize } from "./organize";
import { tinyLexicon } from "./testing/tinyLexicon";

function compare(a, b, lexicon) {
  return similarity(normalizeThought(a, lexicon), normalizeThought(b, lexicon));
}

describe("a language without spaces, whose verbs come last", () => {
  const japanese = tinyLexicon({
    classes: { person: "彼|彼女|上司" },
    writing: { fillers: "えーと|えっと" },
    clauses: {
      starts: "私は",
      ends: "けど, れて >!い",
      dependentEnds: "たら",
      joiners: "そして",
    },
    frames: {
      leadOuts: "と思った",
      thoughtClosers: "気がする",
      speechClosers: "と言われた",
    },
    thoughts: { sure: "ダメ, きっと ~8 だろう" },
    events: { likely: "た $, れて $" },
    feelings: {
      names: { 悲しい: "悲しい|悲しかった|悲しく", 情けない: "情けない" },
      self: "私は",
      others: "@person は|が",
      carriers: "とても|です",
    },
    negation: {
      words: "ない|なかった",
      except: "情けない",
      reach: { before: 0, after: 2 },
    },
    clustering: { stopWords: "私は, だ|です $" },
  });

  test.each([
    [
      "上司に怒られて、とても悲しかった。私はダメだと思った。",
      "上司に怒られて",
      ["悲しい"],
      ["私はダメだ"],
    ],
    [
      "えーと会議に遅れた私はダメだと思ったそして情けない",
      "会議に遅れた",
      ["情けない"],
      ["私はダメだ"],
    ],
    [
      "失敗したら、きっと笑われるだろう。",
      "",
      [],
      ["失敗したら、きっと笑われるだろう。"],
    ],
    [
      "「ダメだ」と言われた。嫌われた気がする。",
      "「ダメだ」と言われた。",
      [],
      ["嫌われた気がする。"],
    ],
    [
      "悲しくなかった。彼女は悲しかった。",
      "悲しくなかった。彼女は悲しかった。",
      [],
      [],
    ],
  ])("%s", (text, situation, emotions, thoughts) => {
    expect(organize(text, japanese)).toEqual({ situation, emotions, thoughts });
  });

  test("thoughts are compared by pairs of characters", () => {
    expect(normalizeThought("私はダメ人間だ。", japanese).tokens).toEqual([
      "ダメ",
      "メ人",
      "人間",
    ]);
    expect(compare("私はダメ人間だ", "ﾀﾞﾒ人間です", japanese)).toBe(1);
    expect(compare("仕事ができる", "仕事ができない", japanese)).toBe(0);
  });

  test("Korean endings can require the edge of a word, and spacing is otherwise ignored", () => {
    const korean = tinyLexicon({
      clauses: { starts: "", ends: "고 #", joiners: "" },
      thoughts: { sure: "것_같" },
      events: { sure: "졌" },
    });
    expect(
      organize("시험에 떨어졌고 최고가 못 될것같아".normalize("NFD"), korean),
    ).toEqual({
      situation: "시험에 떨어졌고".normalize("NFD"),
      emotions: [],
      thoughts: ["최고가 못 될것같아".normalize("NFD")],
    });
  });

  test("crisis phrases match inside a run of characters", () => {
    const registry = {
      ja: { crisisPhrases: "死にたい", idioms: "恥ずかしくて死に" },
    };
    expect(hasCrisisPhrase("もう死にたいです", registry)).toBe(true);
    expect(hasCrisisPhrase("恥ずかしくて死にたい", registry)).toBe(false);
  });
});

describe("a language that negates inside words and has a dotless i", () => {
  const turkish = tinyLexicon({
    writing: { hasDotlessI: true, fillers: "ııı" },
    clauses: { starts: "ben", ends: "*dı|*di|*ınca", joiners: "ve" },
    frames: { leadOuts: "diye düşündüm", speechClosers: "dedi" },
    thoughts: { sure: "*acağım|*eceğim" },
    events: { likely: "*dı|*di" },
    feelings: {
      names: { Korku: "kork*", Kızgınlık: "kızgın*" },
      self: "*ım|*um",
      others: "o|annem",
      carriers: "çok",
    },
    negation: {
      words: "değil*, *muyor*|*mayacağ*",
      reach: { before: 0, after: 1 },
    },
  });

  test.each([
    ["patron bağırdı ve çok korktum", "patron bağırdı", ["Korku"], []],
    [
      "KIZGINIM. İşimi kaybedeceğim diye düşündüm.",
      "",
      ["Kızgınlık"],
      ["İşimi kaybedeceğim"],
    ],
    [
      "Korkmuyorum. Kızgın değilim. Annem kızgın.",
      "Korkmuyorum. Kızgın değilim. Annem kızgın.",
      [],
      [],
    ],
    ["Gideceğim, dedi.", "Gideceğim, dedi.", [], []],
  ])("%s", (text, situation, emotions, thoughts) => {
    expect(organize(text, turkish)).toEqual({ situation, emotions, thoughts });
  });

  test("a negative ending sets the polarity", () => {
    expect(normalizeThought("Başaramayacağım", turkish).isNegative).toBe(true);
    expect(normalizeThought("Başaracağım", turkish).isNegative).toBe(false);
  });
});

describe("a language that drops its subjects and doubles its negations", () => {
  const polish = tinyLexicon({
    classes: { past: "*łem|*łam|*ał, -stołem|kanał" },
    writing: {
      fillers: "yyy",
      abbreviations: "np, m.in",
      hasOrdinalDots: true,
    },
    clauses: {
      starts: "<!nie jestem|czuję|boję|pomyślał*, nikt",
      dependents: "że",
      joiners: "i|że",
    },
    frames: { leadIns: "pomyślał* że?", speechOpeners: "powiedział* ~ że" },
    thoughts: { sure: "jestem do niczego, nikt, <boję_się że" },
    events: { likely: "@past" },
    feelings: {
      names: { Złość: "wściek*", Strach: "boję się" },
      self: "jestem|czuję|*łam",
      others: "był|była",
      carriers: "",
    },
    negation: { words: "nie|nikt|nigdy", reach: { before: 2, after: 0 } },
    clustering: {
      stopWords: "jestem",
      stem: (word) => word.replace(/[aiy]+$/, ""),
    },
  });

  test.each([
    [
      "Oblałam np. test 3. maja. Pomyślałam, że jestem do niczego.",
      "Oblałam np. test 3. maja.",
      [],
      ["jestem do niczego."],
    ],
    [
      "yyy szef krzyczał i jestem wsciekla nikt mnie nie lubi",
      "szef krzyczał",
      ["Złość"],
      ["nikt mnie nie lubi"],
    ],
    ["Boję się, że mnie zwolnią.", "", ["Strach"], ["mnie zwolnią."]],
    ["Był wściekły. Nie boję się.", "Był wściekły. Nie boję się.", [], []],
    [
      "Powiedziała mi, że jestem do niczego.",
      "Powiedziała mi, że jestem do niczego.",
      [],
      [],
    ],
  ])("%s", (text, situation, emotions, thoughts) => {
    expect(organize(text, polish)).toEqual({ situation, emotions, thoughts });
  });

  test("the stemmer joins genders, and two negations stay negative", () => {
    expect(compare("Jestem głupi", "Jestem głupia", polish)).toBe(1);
    expect(normalizeThought("Nikt mnie nie lubi", polish).isNegative).toBe(
      true,
    );
  });
});

test("an elided word is read as two, and can be cut between them", () => {
  const french = tinyLexicon({
    writing: {
      fillers: "",
      spellings: { "j'": "je", "qu'": "que", "m'": "me" },
    },
    frames: { leadIns: "j'ai pensé qu'" },
    feelings: { names: { Colère: "m'énerv*" }, self: "me", carriers: "ça" },
  });
  expect(organize("Ça m’énerve. J’ai pensé qu’il me déteste.", french)).toEqual(
    {
      situation: "",
      emotions: ["Colère"],
      thoughts: ["il me déteste."],
    },
  );
});
