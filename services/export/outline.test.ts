import * as fc from "fast-check";

import { i18n } from "@/locales/i18n";

import { renderHtml } from "./html";
import { outlineEntry } from "./outline";
import { renderPlainText } from "./plainText";
import { blankEntry, sampleEntry } from "./testing/sampleEntry";

const HEADINGS = [
  "Situation",
  "Emotions",
  "Thoughts",
  "Evidence for",
  "Evidence against",
  "Balanced thought",
  "Feelings afterwards",
];

const outline = (entry) => outlineEntry(entry, i18n.t, "en");
const asText = (entry) => renderPlainText(outline(entry));
const asHtml = (entry) => renderHtml(outline(entry), { hasPageMargins: true });
const headingsIn = (html) =>
  [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map((match) => match[1]);

test("the text holds the whole record in order", () => {
  expect(asText(sampleEntry)).toBe(`Thought record
March 5th, 2027 · 12:30 AM

Situation
My manager asked about the late report.

Emotions
- Anxious — 80/100
- Ashamed

Thoughts
- I let the team down — Hot thought · Belief: 90/100 · This thought is true
- They will fire me

Evidence for
- It was two days late.
  She had to ask.

Evidence against
- The last five were on time.

Balanced thought
I was late once, and I am usually reliable. — Belief: 70/100

One next step
Agree on a new date.

Feelings afterwards
- Anxious — Before 80/100 · After 0/100
- Relieved — New feeling · After 30/100

${i18n.t("record.notTherapy")}
`);
});

test("the page says every word that the text does", () => {
  const words = (text) =>
    text.split(/\s+/).filter((word) => word && word !== "-");
  const body = asHtml(sampleEntry).split("<body>")[1]!;
  expect(words(body.replace(/<.*?>/g, " "))).toEqual(
    words(asText(sampleEntry)),
  );
});

test("an empty record still has its seven headings", () => {
  expect(headingsIn(asHtml(blankEntry))).toEqual(HEADINGS);
  for (const heading of HEADINGS) {
    expect(asText(blankEntry)).toContain(`\n${heading}\nNot filled in\n`);
  }
});

test("the original words go out only when they are all there is", () => {
  const draft = { ...blankEntry, rawText: "Only this so far." };
  expect(asText(draft)).toContain("Original words\nOnly this so far.");
  expect(headingsIn(asHtml(draft))).toEqual(["Original words", ...HEADINGS]);
  expect(asText({ ...draft, situation: "At work" })).not.toContain("Only this");
});

test("the next step goes once the thought is no longer marked true", () => {
  expect(asText({ ...sampleEntry, isHotThoughtTrue: false })).not.toMatch(
    /is true|next step|new date/,
  );
});

test("markup in any field stays text", () => {
  const tags = (html) => html.match(/<[^>]*>/g);
  const filledWith = (text) => ({
    ...sampleEntry,
    situation: text,
    emotions: sampleEntry.emotions.map((emotion) => ({
      ...emotion,
      name: text,
    })),
    thoughts: sampleEntry.thoughts.map((thought) => ({ ...thought, text })),
    evidenceFor: [{ id: "f", text }],
    evidenceAgainst: [{ id: "a", text }],
    balancedThought: text,
    nextStep: text,
  });
  const piece = fc.oneof(
    fc.constantFrom(
      "<b>",
      "</p>",
      "<!--",
      "&amp;",
      '"',
      "<img src=x>",
      "{{value}}",
      "$t(record.title)",
      "$&",
    ),
    fc.string({ unit: "grapheme" }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = `a${pieces.join("")}z`;
      const html = asHtml(filledWith(text));
      expect(tags(html)).toEqual(tags(asHtml(filledWith("plain"))));
      const decoded = html.replace(/&#(\d+);/g, (_, code) =>
        String.fromCharCode(Number(code)),
      );
      expect(decoded).toContain(`<p>${text}</p>`);
      expect(asText(filledWith(text))).toContain(`Situation\n${text}\n`);
    }),
    { seed: 1, numRuns: 100 },
  );
});
