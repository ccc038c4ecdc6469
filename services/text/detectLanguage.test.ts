import { detectLanguage } from "./detectLanguage";

const registry = {
  en: { commonWords: "i, my, the, to, and, no" },
  pl: { commonWords: "i, nie, to, się, jestem", letters: /[łśćż]/ },
  fr: { commonWords: "je, j', le" },
  ja: { commonWords: "", letters: /[\u3040-\u30ff]/ },
};

test.each([
  ["Nie wiem, jestem zła", "en", "pl"],
  ["I lost my keys and the bus left", "pl", "en"],
  ["J’ai raté le bus", "en", "fr"],
  ["もうだめだ", "en", "ja"],
  ["I told Michał to call my mum", "en", "en"],
  ["I met my friend さくら and left", "en", "en"],
  ["i to", "pl", "pl"],
  ["no", "de", "de"],
  ["", "ko", "ko"],
])("%j on a phone set to %s is %s", (text, fallback, language) => {
  expect(detectLanguage(text, fallback, registry)).toBe(language);
});
