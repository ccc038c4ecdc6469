import fc from "fast-check";
import { entryTexts } from "@/services/record/record";
import { makeEntry, makeThought } from "@/testing/entries";
import { draftActions as actions, draftSlice } from "./draft";

function after(entry, ...steps) {
  return [actions.draftOpened(entry), ...steps].reduce(
    draftSlice.reducer,
    undefined,
  );
}

function letters(entry) {
  return [...entryTexts(entry).join("").replace(/\s/g, "")].sort().join("");
}

const THOUGHTS = ["a", "b", "c"].map((id) =>
  makeThought(`Thought ${id}`, { id, isHot: id === "b" }),
);
const FACTS = ["a", "b", "c"].map((id) => ({ id, text: `Fact ${id}` }));
const ENTRY = makeEntry({ thoughts: THOUGHTS, evidenceFor: FACTS });

test("a removed thought comes back in its place, still hot and rated", () => {
  const removals = ["b", "a"].map((id) =>
    actions.itemRemoved({ list: "thoughts", id }),
  );
  expect(after(ENTRY, ...removals).entry.thoughts).toMatchObject([
    { id: "c", isHot: true },
  ]);
  expect(
    after(ENTRY, ...removals, actions.removalUndone(), actions.removalUndone())
      .entry,
  ).toEqual(ENTRY);
});

test("the first thought is hot by default, and a second does not take that away", () => {
  const write = (id) => actions.itemWritten({ list: "thoughts", id, text: id });
  const { thoughts } = after(
    makeEntry({ thoughts: [] }),
    write("x"),
    write("y"),
  ).entry;
  expect(thoughts.map(({ isHot }) => isHot)).toEqual([true, false]);
});

test("a save that an edit overtook leaves the draft unsaved", () => {
  const edited = after(ENTRY, actions.entryChanged({ situation: "One" }));
  const steps = [
    actions.entryChanged({ situation: "One two" }),
    actions.draftSaved(edited.entry),
  ];
  const { entry, saved } = steps.reduce(draftSlice.reducer, edited);
  expect([entry.situation, saved.situation]).toEqual(["One two", "One"]);
});

test("moving, removing and undoing lose no letter, and leave at most one hot thought", () => {
  const id = fc.constantFrom("a", "b", "c", ENTRY.emotions[0].id);
  const step = fc.oneof(
    id.map(actions.hotThoughtToggled),
    id.map(actions.thoughtMovedToSituation),
    id.map(actions.emotionMovedToThoughts),
    fc
      .record({
        id: fc.uuid(),
        start: fc.nat(5),
        end: fc.integer({ min: 5, max: 12 }),
      })
      .map(actions.sentenceMovedToThoughts),
    fc
      .record({
        id,
        list: fc.constant("evidenceFor"),
        to: fc.integer({ min: -1, max: 4 }),
      })
      .map(actions.evidenceMoved),
    fc
      .record({
        id,
        list: fc.constantFrom("thoughts", "evidenceFor", "emotions"),
      })
      .map(actions.itemRemoved),
    fc.constant(actions.removalUndone()),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      const { entry } = after(
        ENTRY,
        ...steps,
        ...steps.map(() => actions.removalUndone()),
      );
      expect(letters(entry)).toBe(letters(ENTRY));
      expect(entry.thoughts.filter(({ isHot }) => isHot).length).toBeLessThan(
        2,
      );
    }),
    { seed: 2, numRuns: 300 },
  );
});
