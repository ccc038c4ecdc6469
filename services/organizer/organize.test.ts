import * as fc from "fast-check";

import { MAX_TEXT_LENGTH } from "@/constants/limits";
import { lexicon } from "@/locales/en/lexicon";

import { readCues } from "./cues";
import { organize } from "./organize";

const RUNS = { seed: 5, numRuns: 300 };

test.each([
  ["Honestly, I was terrified.", "", ["Scared"], []],
  [
    "I was worried. I keep worrying, I worry.",
    "I keep worrying",
    ["Worried"],
    [],
  ],
  [
    "Sam got angry. My mum is worried about me.",
    "Sam got angry. My mum is worried about me.",
    [],
    [],
  ],
  ["He was tired, angry.", "He was tired, angry.", [], []],
  ["I hurt my knee and felt hurt.", "I hurt my knee", ["Hurt"], []],
  ["I'll never be happy.", "", [], ["I'll never be happy."]],
  [
    "I was, um, late, you know, and I, uh, felt anxious.",
    "I was late",
    ["Anxious"],
    [],
  ],
  ["I thought about him all night.", "I thought about him all night.", [], []],
  ["I thought that's the end of it", "", [], ["that's the end of it"]],
  [
    'He said "You are useless. Nobody wants you."',
    'He said "You are useless. Nobody wants you."',
    [],
    [],
  ],
  [
    'I thought, "It broke. I did that." We left.',
    "We left.",
    [],
    ['"It broke. I did that."'],
  ],
  [
    "The train will leave at 5.30 p.m. tomorrow.",
    "The train will leave at 5.30 p.m. tomorrow.",
    [],
    [],
  ],
  [
    "She always brings lunch. He always ruins everything.",
    "She always brings lunch.",
    [],
    ["He always ruins everything."],
  ],
  [
    "I always mess up when I talk to people",
    "",
    [],
    ["I always mess up when I talk to people"],
  ],
  [
    "She left, I'm an idiot, I went home",
    "She left\nI went home",
    [],
    ["I'm an idiot"],
  ],
  [
    "My neighbour walked past. She has a grudge.",
    "My neighbour walked past.",
    [],
    ["She has a grudge."],
  ],
  [
    "I live in Leeds. I moved here last year.",
    "I live in Leeds. I moved here last year.",
    [],
    [],
  ],
  [" 😞 ", "😞", [], []],
  ["", "", [], []],
])("organizes %j", (text, situation, emotions, thoughts) => {
  expect(organize(text, lexicon)).toEqual({ situation, emotions, thoughts });
});

test("curly apostrophes, case, spaces and line ends change nothing but themselves", () => {
  const text =
    "She didn't call.\nI was sad and I thought I'm too dull for her. It's my fault.";
  const plain = JSON.stringify(organize(text, lexicon));
  function read(variant) {
    return JSON.stringify(organize(variant, lexicon));
  }
  expect(read(text.replaceAll("'", "’")).replaceAll("’", "'")).toBe(plain);
  expect(read(text.toUpperCase()).toLowerCase()).toBe(plain.toLowerCase());
  expect(read(text.replaceAll(" ", " \u00a0").replace("\n", "\r\n"))).toBe(
    plain,
  );
});

describe("for any text", () => {
  const english = fc.constantFrom(
    ..."I I'm that's she and but so um felt sad not thought said if when will never why left".split(
      " ",
    ),
    ...[
      "I thought",
      "you know",
      "she said",
      ",",
      ".",
      "?",
      '"',
      "\n",
      "(",
      "-",
    ],
  );
  const unicode = fc.string({ unit: "binary", maxLength: 6 });
  const mixture = fc.array(fc.oneof(english, english, unicode), {
    size: "medium",
  });

  function columnsOf(text) {
    const { situation, thoughts } = organize(text, lexicon);
    return [situation, thoughts.join(" ")];
  }

  function isInOrderIn(part, whole) {
    let at = 0;
    return part
      .replace(/\s/g, "")
      .split("")
      .every((unit) => (at = whole.indexOf(unit, at) + 1) > 0);
  }

  test("nothing is invented or reordered, and no thought is blank", () => {
    fc.assert(
      fc.property(mixture, fc.constantFrom(" ", ""), (pieces, space) => {
        const text = pieces.join(space);
        const { situation, emotions, thoughts } = organize(text, lexicon);
        expect(isInOrderIn(situation, text)).toBe(true);
        expect(isInOrderIn(thoughts.join(""), text)).toBe(true);
        expect(thoughts.filter((thought) => !thought.trim())).toEqual([]);
        expect(emotions).toEqual([...new Set(emotions)]);
        expect(() => readCues(text, lexicon)).not.toThrow();
      }),
      RUNS,
    );
  });

  test("every word that is no filler, link, lead-in or feeling lands in exactly one column", () => {
    fc.assert(
      fc.property(
        fc.array(fc.option(english, { freq: 3 }), { size: "medium" }),
        (pieces) => {
          const text = pieces
            .map((piece, index) => piece ?? `word${index}`)
            .join(" ");
          const wordsOf = (column) => (column.match(/word\d+/g) ?? []).sort();
          expect(wordsOf(columnsOf(text).join(" "))).toEqual(wordsOf(text));
        },
      ),
      RUNS,
    );
  });

  test("every letter of another script is kept", () => {
    // Hangul's combining letters are marks: with nothing to attach to, they count as punctuation.
    const lettersOf = (text) =>
      (
        text.match(
          /[^\P{L}\p{Script=Latin}\p{Script=Common}\u1160-\u11ff]/gu,
        ) ?? []
      ).sort();
    fc.assert(
      fc.property(mixture, (pieces) => {
        const text = pieces.join(" ");
        expect(lettersOf(columnsOf(text).join(" "))).toEqual(lettersOf(text));
      }),
      RUNS,
    );
  });
});

test.each(["a", "word ", "I always fail ", "あ", "!"])(
  "the longest text of %j is kept whole",
  (unit) => {
    const text = unit.repeat(MAX_TEXT_LENGTH / unit.length).trim();
    const { situation, thoughts } = organize(text, lexicon);
    expect([situation, ...thoughts].join(" ").trim()).toBe(text);
  },
);
