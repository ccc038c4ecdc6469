import * as fc from "fast-check";

import { lexicon } from "@/locales/en/lexicon";
import { lexicon as korean } from "@/locales/ko/lexicon";

import { normalizeThought } from "./normalize";
import { similarity } from "./similarity";

test.each([
  ["I always mess everything up!", ["alwai", "everyth", "mess", "up"], false],
  ["I’m NOT good enough", ["enough", "good", "not"], true],
  ["Um, I thought no one really cared", ["care", "nobodi"], true],
  ["I am…", [], false],
])("normalizes %s", (text, tokens, isNegative) => {
  expect(normalizeThought(text, lexicon)).toEqual({ tokens, isNegative });
});

test("similarity is Jaccard's, and 0 across polarity or for nothing", () => {
  const thought = (tokens, isNegative = false) => ({ tokens, isNegative });
  expect(
    similarity(thought(["a", "b", "c", "d"]), thought(["a", "c", "d", "e"])),
  ).toBe(0.6);
  expect(similarity(thought(["a"]), thought(["a"], true))).toBe(0);
  expect(similarity(thought([]), thought([]))).toBe(0);
});

test("any text gives sorted, unique tokens without spaces, and a symmetric similarity", () => {
  const piece = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("I'm", "not", "bad", "ﷺ"),
  );
  const thought = fc
    .array(piece)
    .map((pieces) => normalizeThought(pieces.join(" "), lexicon));
  fc.assert(
    fc.property(thought, thought, (a, b) => {
      expect(a.tokens).toEqual([...new Set(a.tokens)].sort());
      expect(a.tokens.filter((token) => !/^\S+$/.test(token))).toEqual([]);
      expect(similarity(a, b)).toBe(similarity(b, a));
      expect(similarity(a, a)).toBe(a.tokens.length > 0 ? 1 : 0);
    }),
    { seed: 4, numRuns: 200 },
  );
});

test("Korean gives the same tokens with and without spaces", () => {
  expect(normalizeThought("요리 실력 최악", korean)).toEqual(
    normalizeThought("요리실력최악", korean),
  );
});
