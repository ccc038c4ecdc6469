import * as fc from "fast-check";

import { signaturesOf } from "./signatures";
import { similarity, SIMILARITY_THRESHOLD } from "./similarity";

const thoughtOf = (tokens, overrides = {}) => ({
  tokens: [...tokens].sort(),
  isNegative: false,
  language: "en",
  ...overrides,
});
const haveCommonSignature = (a, b) =>
  signaturesOf(a).some((signature) => signaturesOf(b).includes(signature));

test("similar thoughts share a signature, even when the words they differ in come first", () => {
  const words = (stem, count) =>
    Array.from({ length: count }, (_, at) => `${stem}${at}`);
  const missed = [];
  for (let shared = 1; shared <= 30; shared++) {
    for (let left = 0; left <= shared; left++) {
      for (let right = 0; right <= left; right++) {
        const a = thoughtOf([
          ...words("s", shared),
          ...words("onlyleft", left),
        ]);
        const b = thoughtOf([
          ...words("s", shared),
          ...words("onlyright", right),
        ]);
        if (
          similarity(a, b) >= SIMILARITY_THRESHOLD &&
          !haveCommonSignature(a, b)
        )
          missed.push([shared, left, right]);
      }
    }
  }
  expect(missed).toEqual([]);
});

test("similar thoughts share a signature, whatever their words", () => {
  const words = fc.uniqueArray(fc.string({ minLength: 1 }), {
    minLength: 1,
    maxLength: 30,
    size: "max",
  });
  fc.assert(
    fc.property(words, fc.nat(6), fc.nat(6), (tokens, left, right) => {
      const a = thoughtOf(tokens.slice(left));
      const b = thoughtOf(tokens.slice(0, tokens.length - right));
      return (
        similarity(a, b) < SIMILARITY_THRESHOLD || haveCommonSignature(a, b)
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("one common word, another language or the opposite polarity is not a candidate", () => {
  const tokens = ["always", "mess", "up"];
  expect(
    haveCommonSignature(thoughtOf(tokens), thoughtOf(["always", "late", "in"])),
  ).toBe(false);
  expect(
    haveCommonSignature(
      thoughtOf(tokens),
      thoughtOf(tokens, { language: "de" }),
    ),
  ).toBe(false);
  expect(
    haveCommonSignature(
      thoughtOf(tokens),
      thoughtOf(tokens, { isNegative: true }),
    ),
  ).toBe(false);
  expect(signaturesOf(thoughtOf([]))).toEqual([]);
});
