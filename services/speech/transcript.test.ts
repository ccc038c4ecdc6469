import { joinSpeech } from "./joinSpeech";
import { createTranscript } from "./transcript";

// "…" is a two-second pause, and a leading "=" marks a final result.
function hearOnIos(results: string[]) {
  const transcript = createTranscript("en", true);
  let now = 0;
  for (const result of results) {
    now += result === "…" ? 2_000 : 200;
    if (result !== "…")
      transcript.add(result.replace(/^=/, ""), result.startsWith("="), now);
  }
  return transcript.read();
}

test.each([
  [
    "a misheard word is corrected",
    ["Eye", "I felt", "I felt sad"],
    "I felt sad",
  ],
  [
    "a late correction replaces",
    ["I felt bad today", "…", "I felt sad today."],
    "I felt sad today.",
  ],
  [
    "a late, shorter correction replaces",
    ["I was there for twenty five minutes", "…", "I was there for 25 minutes"],
    "I was there for 25 minutes",
  ],
  ["a reformatted final replaces", ["twenty five dollars", "…", "=$25"], "$25"],
  [
    "late punctuation does not hide a pause",
    ["I failed", "…", "I failed.", "She"],
    "I failed. She",
  ],
  [
    "a new phrase may open like the last",
    ["I am sad", "…", "I am", "I am alone"],
    "I am sad I am alone",
  ],
  [
    "a restart needs no pause if the text collapses",
    ["my boss shouted at me today", "Then"],
    "my boss shouted at me today Then",
  ],
  [
    "a final of the last phrase alone keeps the rest",
    ["my boss shouted at me today", "=I left"],
    "my boss shouted at me today I left",
  ],
  ["a number in digits replaces", ["one hundred and twenty", "120"], "120"],
  ["an empty final keeps the words", ["I left", "="], "I left"],
  ["a repeated final is not doubled", ["No", "=No.", "= No."], "No."],
  [
    "a word said twice is kept twice",
    ["No", "=No.", "…", " No", "= No."],
    "No. No.",
  ],
  [
    "a last final may restate everything",
    ["=I left.", " She", "= She cried.", "=I left. She cried."],
    "I left. She cried.",
  ],
])("%s", (_name, results, expected) => {
  expect(hearOnIos(results)).toBe(expected);
});

test.each([
  ["", " Hello ", "en", "Hello"],
  ["Typed.", "Spoken.", "en", "Typed. Spoken."],
  ["Typed.\n", " Spoken.", "en", "Typed.\nSpoken."],
  ["Typed", " ", "en", "Typed"],
  ["悲しい。", " 疲れた。", "ja", "悲しい。疲れた。"],
  ["슬프다.", "지쳤다.", "ko", "슬프다. 지쳤다."],
] as const)("joins %j and %j in %s", (earlier, spoken, language, expected) => {
  expect(joinSpeech(earlier, spoken, language)).toBe(expected);
});
