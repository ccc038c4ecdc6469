import * as fc from "fast-check";

import { openTestDatabase } from "@/testing/database";
import { makeEmotion, makeEntry, makeThought } from "@/testing/entries";

import { readAppState, updateAppState } from "./appState";
import { completeEntry, deleteEntry, readEntry, saveEntry } from "./entries";
import { listEntries } from "./list";

const NOW = Date.UTC(2026, 5, 1);
const BLANK = {
  rawText: " ",
  situation: "",
  emotions: [],
  thoughts: [],
  evidenceFor: [],
  evidenceAgainst: [],
  balancedThought: "",
};
let database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

const makeDraft = (overrides = {}) =>
  makeEntry({ status: "draft", ...overrides });

describe("saveEntry", () => {
  test("keeps every value, and the order of every list", async () => {
    const entry = makeEntry({
      emotions: [
        makeEmotion("Sad", { intensityAfter: 0 }),
        makeEmotion("Angry", { intensityAfter: null, isRated: false }),
        makeEmotion("Relief", { isAddedAfterwards: true }),
      ],
      thoughts: [makeThought("Zebra", { isHot: false }), makeThought("Ant")],
      evidenceFor: ["c", "a", "b"].map((id) => ({ id, text: `for ${id}` })),
      evidenceAgainst: ["z", "y"].map((id) => ({ id, text: `against ${id}` })),
      balancedBelief: 0,
      isHotThoughtTrue: true,
      nextStep: "Ask",
      utcOffsetMinutes: -210,
    });
    await saveEntry(database, entry);
    expect(await readEntry(database, entry.id)).toEqual(entry);
    expect(await readEntry(database, "other")).toBeNull();
  });

  test("gives back any text exactly", async () => {
    const unit = fc.oneof(
      fc.constantFrom(
        "\0",
        "\u0001",
        "0000",
        "\uFEFF",
        "\uD83D",
        "\uDE00",
        '"',
        "\\",
        "'",
        "\n",
      ),
      fc.string({ unit: "binary", maxLength: 3 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(unit), async (units) => {
        const text = `${units.join("")}x`;
        const entry = makeEntry({
          rawText: text,
          situation: text,
          balancedThought: text,
          nextStep: text,
          emotions: [makeEmotion(text)],
          thoughts: [makeThought(text)],
          evidenceFor: [{ id: "a", text }],
        });
        await saveEntry(database, entry);
        expect(await readEntry(database, entry.id)).toEqual(entry);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test("stores very long text and lists whole", async () => {
    const entry = makeEntry({
      situation: "ż".repeat(300_000),
      thoughts: [
        makeThought(
          Array.from({ length: 4000 }, (_, at) => `w${at}`).join(" "),
        ),
      ],
      evidenceFor: Array.from({ length: 8000 }, (_, at) => ({
        id: `${at}`,
        text: "x",
      })),
    });
    await saveEntry(database, entry);
    expect(await readEntry(database, entry.id)).toEqual(entry);
  });

  test("drops blank items and brings ratings into range", async () => {
    const entry = makeEntry({
      emotions: [
        makeEmotion(" "),
        makeEmotion("Sad", { intensityBefore: 140, intensityAfter: 29.6 }),
      ],
      thoughts: [makeThought("\n")],
      evidenceFor: [{ id: "a", text: "" }],
      balancedBelief: -3,
    });
    await saveEntry(database, entry);
    expect(await readEntry(database, entry.id)).toMatchObject({
      emotions: [{ name: "Sad", intensityBefore: 100, intensityAfter: 30 }],
      thoughts: [],
      evidenceFor: [],
      balancedBelief: 0,
    });
  });

  test("leaves no row for an entry with no content", async () => {
    const draft = makeDraft();
    await saveEntry(database, draft);
    await saveEntry(database, { ...draft, ...BLANK });
    expect(await readEntry(database, draft.id)).toBeNull();
    expect(await listEntries(database, { search: "" })).toEqual([]);
  });

  test("never changes the status", async () => {
    const draft = makeDraft();
    await saveEntry(database, draft);
    await saveEntry(database, { ...draft, status: "complete" });
    expect((await readEntry(database, draft.id)).status).toBe("draft");

    // An autosave that was already on its way when Save was tapped.
    await Promise.all([
      completeEntry(database, draft, NOW),
      saveEntry(database, draft),
    ]);
    expect((await readEntry(database, draft.id)).status).toBe("complete");
  });

  test("an edit is newer whichever way the clock has moved", async () => {
    const entry = makeEntry({ updatedAt: NOW });
    const times = [];
    for (const updatedAt of [NOW, NOW - 1e9, NOW + 1e9, NOW]) {
      await saveEntry(database, { ...entry, updatedAt });
      times.push((await readEntry(database, entry.id)).updatedAt - NOW);
    }
    expect(times).toEqual([0, 1, 1e9, 1e9 + 1]);
  });
});

describe("completeEntry", () => {
  test("counts a trial entry once, and autosave never", async () => {
    const draft = makeDraft();
    await saveEntry(database, draft);
    expect((await readAppState(database)).trialEntriesUsed).toBe(0);
    const taps = await Promise.all(
      [1, 2].map(() => completeEntry(database, draft, NOW)),
    );
    expect(taps).toEqual(
      Array(2).fill({ isCompleted: true, trialEntriesUsed: 1 }),
    );
  });

  test("keeps the draft when the trial is spent, and deleting gives nothing back", async () => {
    const [first, second, third] = [makeDraft(), makeDraft(), makeEntry()];
    await completeEntry(database, first, NOW);
    await completeEntry(database, second, NOW);
    await deleteEntry(database, first.id);
    expect(await completeEntry(database, third, NOW)).toEqual({
      isCompleted: false,
      trialEntriesUsed: 2,
    });
    expect(await readEntry(database, third.id)).toEqual({
      ...third,
      status: "draft",
    });
    expect((await completeEntry(database, second, NOW)).isCompleted).toBe(true);
  });

  test("a trial draft completed under Premium counts as premium, and stays so", async () => {
    await updateAppState(database, {
      isPremium: true,
      entitlementCheckedAt: NOW,
    });
    const draft = makeDraft();
    expect(await completeEntry(database, draft, NOW)).toEqual({
      isCompleted: true,
      trialEntriesUsed: 0,
    });
    await saveEntry(database, draft);
    expect((await readEntry(database, draft.id)).countsAgainst).toBe("premium");
  });

  test("a draft begun under Premium completes after it lapses", async () => {
    await updateAppState(database, { trialEntriesUsed: 2 });
    expect(
      await completeEntry(
        database,
        makeDraft({ countsAgainst: "premium" }),
        NOW,
      ),
    ).toEqual({ isCompleted: true, trialEntriesUsed: 2 });
  });

  test("an empty entry is not completed or counted", async () => {
    expect(await completeEntry(database, makeDraft(BLANK), NOW)).toEqual({
      isCompleted: false,
      trialEntriesUsed: 0,
    });
  });

  test("erasing a complete entry and writing it again is not counted twice", async () => {
    const draft = makeDraft();
    await completeEntry(database, draft, NOW);
    await saveEntry(database, { ...draft, ...BLANK });
    expect(await readEntry(database, draft.id)).toBeNull();
    expect(await completeEntry(database, draft, NOW)).toEqual({
      isCompleted: true,
      trialEntriesUsed: 1,
    });
  });
});
