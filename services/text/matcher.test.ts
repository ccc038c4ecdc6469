import { createMatcher } from "./matcher";
import { createReader } from "./reader";

function find(patterns, text, classes = {}) {
  const { builder, tokenize } = createReader({
    classes,
    writing: { spellings: { "can't": "can not" } },
  });
  const match = createMatcher(builder, [["found", patterns]]);
  const tokens = tokenize(text);
  return match(tokens, { from: 0, to: tokens.length }).map(({ from, to }) =>
    tokens
      .slice(from, to)
      .map(({ word }) => word.text)
      .join(" "),
  );
}

test.each([
  [
    "sad, so tired // a comment, ignored",
    "Sad and SO tired, ignored",
    ["sad", "so tired"],
  ],
  [
    "zł*, *łam, nie*am, *mıyor*",
    "zły byłam łam niemam yapamıyorum",
    ["zły", "byłam", "niemam", "yapamıyorum"],
  ],
  [
    "nobody|no_one really? cares",
    "no one cares; nobody really cares",
    ["no one cares", "nobody really cares"],
  ],
  [
    "let ~2 down",
    "let the team down, let my whole team down",
    ["let the team down"],
  ],
  [
    "can't cope",
    "I can not cope, I CAN’T cope",
    ["can not cope", "can not cope"],
  ],
  ["^ why, so $", "why so sad and why, why so", ["why", "why", "so"]],
  [
    "<felt|feel_so low",
    "low, felt low, feel so low, felt. Low",
    ["low", "low"],
  ],
  ["<!a while >!ago", "a while, while ago, while", ["while"]],
  ["self-harm", "self harm and self-harm", ["self harm", "self harm"]],
  ["złość, è", "zlosc e", ["zlosc"]],
  ["würde nie, wurde alt", "wurde nie", []],
  ["死にたい", "もう死に たい", ["死 に た い"]],
])("%s in: %s", (patterns, text, found) => {
  expect(find(patterns, text)).toEqual(found);
});

test("classes nest, hold phrases and leave words out", () => {
  const classes = { past: "*ed, -need, gave up", verb: "@past, go" };
  expect(find("i @verb", "I failed, I need, I gave up, I go", classes)).toEqual(
    ["i failed", "i gave up", "i go"],
  );
});

test("a malformed pattern is named", () => {
  expect(() => find("i @missing", "")).toThrow("Unknown class @missing");
  expect(() => find("i ^ am", "")).toThrow(
    'Misplaced sign in the pattern element "^"',
  );
});

test("a bare * is any word, however short", () => {
  expect(find("@any", "a 3 cats", { any: "*" })).toEqual(["a", "3", "cats"]);
});
