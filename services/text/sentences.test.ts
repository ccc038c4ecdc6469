import * as fc from "fast-check";

import { lexicon } from "@/locales/en/lexicon";

import { splitSentences } from "./sentences";

function split(text) {
  return splitSentences(text, lexicon).map(({ start, end }) =>
    text.slice(start, end),
  );
}

test.each([
  [
    " I left.  Why?! No idea… \r\nfine ",
    ["I left.", "Why?!", "No idea…", "fine"],
  ],
  [
    "Dr. Lee paid 3.50, e.g. in coins.She left",
    ["Dr. Lee paid 3.50, e.g. in coins.", "She left"],
  ],
  ['He said "no." "Why?" ¿Y yo?', ['He said "no."', '"Why?"', "¿Y yo?"]],
  ["遅れた。「ダメだ」", ["遅れた。", "「ダメだ」"]],
  [" … ", []],
])("splits %j", (text, sentences) => {
  expect(split(text)).toEqual(sentences);
});

test("sentences hold every character but the spaces between them", () => {
  const piece = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom(". ", "\n", '"', "I'm"),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = `a ${pieces.join("")}`;
      expect(split(text).join("").replace(/\s/g, "")).toBe(
        text.replace(/\s/g, ""),
      );
    }),
    { seed: 2, numRuns: 200 },
  );
});
