import { join } from "node:path";

import {
  dumpDatabase,
  openTestDatabase,
  rawRows,
  seedEntries,
} from "@/testing/database";
import { bytesIn, makeFolder, removeFolder } from "@/testing/databaseFiles";
import {
  generateEntries,
  makeEmotion,
  makeEntry,
  makeThought,
  seededRandom,
} from "@/testing/entries";

import { readAppState, updateAppState } from "./tables/appState";
import { deleteEntry, saveEntry } from "./tables/entries";
import { readRecoveryCode, saveRecoveryCode } from "./tables/recoveryCode";
import { scrubJournal } from "./tables/scrub";
import { wipeJournal } from "./tables/wipe";

// The file is not keyed here, as in a browser, so that a scan can see into it.
let folder;
let database;

beforeEach(async () => {
  folder = makeFolder();
  database = await openTestDatabase(join(folder, "journal.db"));
  await rawRows(database, "PRAGMA synchronous = OFF");
});
afterEach(async () => {
  await database.close();
  removeFolder(folder);
});

const marksOnDisk = () =>
  [...new Set(bytesIn(folder).match(/zq\d+qz/g))].sort();

function markedEntry(mark, overrides = {}) {
  return makeEntry({
    rawText: `${mark} `.repeat(1500),
    situation: mark,
    emotions: [makeEmotion(mark)],
    thoughts: [makeThought(`I always fail the big exam ${mark}`)],
    evidenceFor: [{ id: "a", text: mark }],
    evidenceAgainst: [{ id: "b", text: mark }],
    balancedThought: mark,
    nextStep: mark,
    ...overrides,
  });
}

test("a deleted entry leaves no word, though it stood for a cluster that remains", async () => {
  const entry = markedEntry("zq1qz");
  await saveEntry(database, entry);
  await saveEntry(database, markedEntry("zq2qz"));
  expect(marksOnDisk()).toEqual(["zq1qz", "zq2qz"]);
  await deleteEntry(database, entry.id);
  expect(marksOnDisk()).toEqual(["zq2qz"]);
});

test("words erased in the editor leave the file", async () => {
  await saveEntry(database, markedEntry("zq1qz", { id: "a" }));
  await saveEntry(database, markedEntry("zq2qz", { id: "a" }));
  expect(marksOnDisk()).toEqual(["zq2qz"]);
});

// With secure_delete alone, these seeds leave words in the unused parts of pages.
test.each([
  [1, "small", 0],
  [2, "large", 5_000_000],
])(
  "no deleted word stays after pages have been split and merged (seed %i, %s journal)",
  async (seed, _size, ballast) => {
    const random = seededRandom(seed);
    const padded = (mark) => `${mark} `.repeat(1 + random() * 40);
    const entries = new Map();
    for (let step = 0; step < 900; step++) {
      const mark = `zq${Math.floor(random() * 300)}qz`;
      const entry = markedEntry(mark, {
        id: mark.slice(1),
        rawText: padded(mark),
        balancedThought: padded(mark),
        evidenceFor: [{ id: "a", text: padded(mark) }],
      });
      entries.set(mark, entry);
      await saveEntry(database, entry);
    }
    await rawRows(
      database,
      `create table ballast as select zeroblob(${ballast})`,
    );
    for (const [mark, { id }] of entries) {
      if (random() < 0.3) continue;
      await deleteEntry(database, id);
      entries.delete(mark);
    }
    if (ballast > 0) await scrubJournal(database);
    expect(marksOnDisk()).toEqual([...entries.keys()].sort());
  },
);

test("deleting all data leaves a fresh install with the trial still spent", async () => {
  const fresh = await readAppState(database);
  await seedEntries(database, [
    markedEntry("zq1qz"),
    ...generateEntries(50, 1),
  ]);
  await saveRecoveryCode(database, "zq2qz");
  await updateAppState(database, {
    trialEntriesUsed: 2,
    isPremium: true,
    cloudAiEnabled: true,
    isLockEnabled: true,
    disclaimerAcceptedAt: 5,
  });
  const state = await wipeJournal(database);
  expect(state).toEqual({
    ...fresh,
    trialEntriesUsed: 2,
    installId: state.installId,
  });
  expect(await readAppState(database)).toEqual(state);
  expect(await readRecoveryCode(database)).toBeNull();
  expect(Object.values(await dumpDatabase(database)).flat()).toHaveLength(1);
  expect(marksOnDisk()).toEqual([]);
  expect(bytesIn(folder)).not.toContain(fresh.installId);
});
