import fc from "fast-check";
import { i18n } from "@/locales/i18n";
import { makeEmotion, makeEntry, makeThought } from "@/testing/entries";
import { entryDay, formatEntryDate } from "./dates";
import { appendText, cutSpan, indexAfterDrag } from "./editing";
import { ending, questionsFor, thoughtsInFocus } from "./guidance";
import { newEntry } from "./newEntry";
import { canComplete, emptySections, hasContent } from "./record";

const blank = newEntry({
  id: "a",
  createdAt: 0,
  language: "en",
  countsAgainst: "trial",
});
const letters = (text) => text.replace(/\s/g, "");

test("white space is not content", () => {
  const spaced = {
    ...blank,
    rawText: " \n",
    thoughts: [makeThought("\u00a0")],
  };
  expect([hasContent(spaced), canComplete(spaced)]).toEqual([false, false]);
  expect(hasContent({ ...blank, nextStep: "Ask" })).toBe(true);
});

test("a feeling added afterwards fills the last section, not the second", () => {
  const emotions = [
    makeEmotion("Relieved", { isAddedAfterwards: true, intensityAfter: 0 }),
  ];
  expect(emptySections(makeEntry({ emotions }))).toEqual(["emotions"]);
});

test.each([
  [-300, "2026-12-31", "December 31st, 2026 · 7:30 PM"],
  [345, "2027-01-01", "January 1st, 2027 · 6:15 AM"],
])(
  "an entry written %i minutes from UTC keeps its own date",
  (utcOffsetMinutes, day, shown) => {
    const entry = { createdAt: Date.UTC(2027, 0, 1, 0, 30), utcOffsetMinutes };
    expect([entryDay(entry), formatEntryDate(entry, i18n.t)]).toEqual([
      day,
      shown,
    ]);
  },
);

test.each([
  ["One. Two. Three.", 5, 9, "One. Three."],
  ["One. Two.\nThree.", 5, 9, "One.\nThree."],
  ["One. Two.", 0, 4, "Two."],
  ["雨だ。最悪だ。帰った。", 3, 7, "雨だ。帰った。"],
])("cutting a sentence from %j closes the gap", (text, start, end, left) => {
  expect(cutSpan(text, start, end)).toBe(left);
});

test("cutting and appending lose no other character", () => {
  const text = fc.string({ unit: "grapheme" });
  fc.assert(
    fc.property(text, text, text, (a, b, c) => {
      expect(letters(cutSpan(a + b + c, a.length, a.length + b.length))).toBe(
        letters(a + c),
      );
      expect(letters(appendText(a, b))).toBe(letters(a + b));
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 39, 0],
  [0, 41, 1],
  [0, 107, 2],
  [0, 999, 2],
  [2, -41, 1],
  [1, -999, 0],
  [1, 0, 1],
])("row %i dragged %i points lands at %i", (from, distance, to) => {
  expect(indexAfterDrag([52, 80, 52], from, distance)).toBe(to);
});

test("every thought is in focus until one is hot", () => {
  const [a, b] = ["A", "B"].map((text) => makeThought(text, { isHot: false }));
  expect(thoughtsInFocus({ thoughts: [a, b] })).toEqual([a, b]);
  expect(
    thoughtsInFocus({ thoughts: [a, { ...b, isHot: true }] }),
  ).toMatchObject([{ text: "B" }]);
});

test("questions that fit come first, and none comes twice", () => {
  expect(questionsFor(["absolute", "label"])).toEqual([
    "absolute",
    "label",
    "overlooked",
    "friend",
    "later",
  ]);
});

test.each([
  [null, null],
  [69, "eased"],
  [70, "noBetter"],
  [90, "noBetter"],
])("70 before and %s after ends as %s", (intensityAfter, expected) => {
  expect(ending([makeEmotion("Sad", { intensityAfter })])).toBe(expected);
});
