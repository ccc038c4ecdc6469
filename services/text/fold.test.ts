import * as fc from "fast-check";

import { fold, foldForSearch } from "./fold";

test.each([
  ["Żółć ZŁOŚĆ", "zolc zlosc"],
  ["Straße", "strasse"],
  ["I’m ＯＫ", "i'm ok"],
  ["İSTANBUL ışık", "istanbul isik"],
  ["Ёлка, мой", "елка, мой"],
  ["がんばる 괜찮아", "がんばる 괜찮아"],
])("search reads %s as %s, composed or not", (text, folded) => {
  expect(foldForSearch(text)).toBe(folded);
  expect(foldForSearch(text.normalize("NFD"))).toBe(folded);
});

test("the organizer's folding keeps accents, and knows Turkish capitals", () => {
  expect(fold("ZŁOŚĆ")).toBe("złość");
  expect(fold("KIZGIN İYİ", true)).toBe("kızgın iyi");
});

test("a word is found in any text that holds it", () => {
  const text = fc.string({ unit: "grapheme" });
  fc.assert(
    fc.property(text, text, text, (before, word, after) => {
      expect(foldForSearch(`${before} ${word} ${after}`)).toContain(
        foldForSearch(word),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
