import { fireEvent, screen } from "@testing-library/react-native";
import * as guidance from "@/services/record/guidance";
import { makeEntry } from "@/testing/entries";
import { fakeSqlite } from "@/testing/fakes/expoSqlite";
import {
  control,
  field,
  launch,
  moveApp,
  passTime,
  reflect,
  restart,
  see,
  settle,
  stopClock,
  stored,
  tap,
  write,
} from "@/testing/phone";

const REFLECTION =
  "I missed the deadline. I felt ashamed. I always mess everything up.";
const FULL_DISK = {
  statement: /^insert/i,
  message: "database or disk is full",
};

async function openEditor(appState = {}) {
  await launch(appState);
  await reflect(REFLECTION);
}

async function storedEntry() {
  const { entries } = await stored();
  expect(entries).toHaveLength(1);
  return entries[0];
}

test("saves every two seconds while the typing never pauses", async () => {
  await openEditor();
  stopClock();
  for (const text of ["a", "ab", "abc", "abcd"]) {
    expect((await storedEntry()).balancedThought).toBe("");
    await write("Balanced thought", text);
    await passTime(500);
  }
  expect(await storedEntry()).toMatchObject({
    status: "draft",
    balancedThought: "abcd",
  });
  expect((await stored()).trialEntriesUsed).toBe(0);
});

test("saves at once on leaving the app, a half-typed feeling included", async () => {
  await openEditor();
  stopClock();
  await tap("Add a feeling");
  await write("Another feeling, in your own word", "deflat");
  await moveApp("inactive");

  expect((await storedEntry()).emotions.map(({ name }) => name)).toEqual([
    "Ashamed",
    "deflat",
  ]);
});

test("a failed save says so, keeps the text, holds the screen and retries", async () => {
  await openEditor();
  stopClock();
  fakeSqlite.failure = FULL_DISK;
  await write("Evidence for 1", "It was a day late");
  await passTime(2_000);
  expect(await see(/Not saved yet/)).toBeVisible();

  await tap("Save and mark complete");
  await tap("Back");
  expect(await see("Leave without saving?")).toBeVisible();
  await tap("Cancel");
  expect(await field("Evidence for 1")).toHaveDisplayValue("It was a day late");

  fakeSqlite.failure = null;
  await passTime(2_000);
  expect(screen.queryByText(/Not saved yet/)).toBeNull();
  expect(await stored()).toMatchObject({
    trialEntriesUsed: 0,
    entries: [
      { status: "draft", evidenceFor: [{ text: "It was a day late" }] },
    ],
  });
});

test("double taps make one entry and use one trial entry", async () => {
  async function doubleTap(name) {
    const button = await control(name);
    fireEvent.press(button);
    fireEvent.press(button);
    await settle();
  }
  await launch();
  await doubleTap("New entry");
  await tap("Write instead");
  await write("Your reflection", REFLECTION);
  await doubleTap("Continue");
  await doubleTap("Save and mark complete");

  expect(await storedEntry()).toMatchObject({
    status: "complete",
    thoughts: [{ isHot: true }],
  });
  expect((await stored()).trialEntriesUsed).toBe(1);
});

test("a screen that throws keeps the draft, and Retry brings it back", async () => {
  await openEditor();
  stopClock();
  await write("Balanced thought", "One late report");
  jest.spyOn(console, "error").mockImplementation(() => {});
  const fault = jest.spyOn(guidance, "ending").mockImplementation(() => {
    throw new Error("A fault in a screen");
  });
  await write("Balanced thought", "One late report is not everything");

  expect(await see(/Something went wrong on this screen/)).toBeVisible();
  expect((await storedEntry()).balancedThought).toBe(
    "One late report is not everything",
  );
  fault.mockRestore();
  await tap("Retry");
  expect(await field("Balanced thought")).toHaveDisplayValue(
    "One late report is not everything",
  );
});

test("a screen reader works the sliders, and zero is a rating", async () => {
  await openEditor();
  const after = await control("Ashamed, after", "slider");
  expect(after).toHaveAccessibilityValue({ text: "Not rated" });
  expect(await control("Ashamed, before", "slider")).toHaveAccessibilityValue({
    text: "Suggested: 50",
  });

  for (let step = 0; step < 11; step++)
    fireEvent(after, "accessibilityAction", {
      nativeEvent: { actionName: "decrement" },
    });
  expect(after).toHaveAccessibilityValue({ text: "0" });
  await tap("Save and mark complete");
  expect(await storedEntry()).toMatchObject({
    balancedBelief: null,
    emotions: [{ intensityBefore: 50, isRated: false, intensityAfter: 0 }],
  });
});

test("a blank record needs a situation or a thought, and nothing else", async () => {
  await launch();
  await tap("New entry");
  await tap("Start from a blank record");
  await tap("Save and mark complete");
  expect(await see("Add a situation or a thought first.")).toBeVisible();

  await write("Thought 1", "Nigdy sobie z tym nie poradzę, jestem do niczego");
  expect(
    await see(/^Still empty: Situation, Emotions, Evidence for,/),
  ).toBeVisible();
  await tap("Save and mark complete");
  expect(await storedEntry()).toMatchObject({
    status: "complete",
    structuredBy: "manual",
    language: "pl",
  });
});

test("a complete entry stays complete while edited, and Discard changes brings it back", async () => {
  const entry = makeEntry();
  await launch({ entries: [entry], trialEntriesUsed: 2 });
  await tap(/My manager/);
  await tap("Edit");
  await write("Situation", "Something else");
  await tap("Erase original words");
  await tap("Erase original words");
  await moveApp("inactive");
  expect(await storedEntry()).toMatchObject({
    status: "complete",
    situation: "Something else",
    rawText: "",
  });

  await tap("Discard changes");
  await tap("Discard changes");
  await tap("Back");
  expect(await storedEntry()).toEqual({
    ...entry,
    updatedAt: expect.any(Number),
  });
});

test("a trial draft left over when the trial is spent can be edited, and completing it leads to the paywall", async () => {
  await launch({
    entries: [makeEntry({ status: "draft" })],
    trialEntriesUsed: 2,
  });
  await tap(/My manager/);
  await write("Situation", "Edited");
  await tap("Save and mark complete");
  expect(await storedEntry()).toMatchObject({
    status: "draft",
    situation: "Edited",
  });

  await tap("Subscribe");
  await tap("Save and mark complete");
  expect(await storedEntry()).toMatchObject({
    status: "complete",
    countsAgainst: "premium",
  });
});

test("deleting a draft from the editor does not let autosave bring it back", async () => {
  await openEditor();
  await write("Situation", "Not yet saved");
  await tap("Delete");
  await tap("Delete");
  await restart();

  expect(await see("No entries yet")).toBeVisible();
});
