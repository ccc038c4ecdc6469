import * as fc from "fast-check";

import { sealFrames } from "@/scripts/faults/badBackups";
import {
  readAppState,
  updateAppState,
} from "@/services/database/tables/appState";
import {
  completeEntry,
  readEntry,
  saveEntry,
} from "@/services/database/tables/entries";
import {
  listClusters,
  setClusterHidden,
  setReframePinned,
} from "@/services/database/tables/reframes";
import {
  dumpDatabase,
  openTestDatabase,
  rawRows,
  seedEntries,
} from "@/testing/database";
import {
  generateEntries,
  makeEmotion,
  makeEntry,
  makeThought,
} from "@/testing/entries";

import { packContainer, unpackContainer } from "./container";
import { createBackup } from "./create";
import { restoreBackup } from "./restore";

jest.mock("expo-crypto", () => require("@/testing/fakes/expoCrypto"));

const code = "0123-4567-89AB-CDEF-GHJK-MNPQ";
let source;
let target;

beforeEach(async () => {
  source = await openTestDatabase();
  target = await openTestDatabase();
});
afterEach(() => Promise.all([source.close(), target.close()]));

const transfer = async (options = {}) =>
  restoreBackup(target, {
    file: await createBackup(source, { code }),
    code,
    ...options,
  });

test("restores entries, clusters, pins and hidden clusters, with rising progress", async () => {
  await seedEntries(source, generateEntries(300, 1));
  const [first, second] = await listClusters(source, { isHidden: false });
  await setReframePinned(source, first.bestReframes[2].id, true);
  await setClusterHidden(source, second.id, true);

  const progress = [];
  const counts = await transfer({
    code: code.toLowerCase().replaceAll("-", " "),
    onProgress: (share) => progress.push(share),
  });
  expect(counts).toEqual({ added: 300, updated: 0, kept: 0 });
  expect(await dumpDatabase(target)).toEqual(await dumpDatabase(source));
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect([progress[0], progress.at(-1), progress.length > 4]).toEqual([
    0,
    1,
    true,
  ]);
});

test("the file holds no plain text, and grants no trial or Premium", async () => {
  await saveEntry(source, makeEntry());
  await updateAppState(source, { isPremium: true, cloudAiEnabled: true });
  await updateAppState(target, { trialEntriesUsed: 1 });
  const before = await readAppState(target);
  await transfer();
  expect(await readAppState(target)).toEqual(before);
  expect(
    Buffer.from(await createBackup(source, { code })).toString("latin1"),
  ).not.toMatch(/manager|situation/);
});

test("an empty journal makes a backup that restores", async () => {
  expect(await transfer()).toEqual({ added: 0, updated: 0, kept: 0 });
});

test("merges by id keeping the newer, and a second time changes nothing", async () => {
  const write = (database, id, updatedAt, situation) =>
    saveEntry(database, makeEntry({ id, updatedAt, situation }));
  for (const id of ["newer", "older", "same", "absent"])
    await write(source, id, 10, "backup");
  for (const [id, time] of Object.entries({
    newer: 11,
    older: 9,
    same: 10,
    extra: 1,
  }))
    await write(target, id, time, "local");

  expect(await transfer()).toEqual({ added: 1, updated: 1, kept: 2 });
  expect(
    Object.fromEntries(
      await rawRows(target, "select id, situation from entries"),
    ),
  ).toEqual({
    newer: "local",
    older: "backup",
    same: "local",
    extra: "local",
    absent: "backup",
  });
  expect(await listClusters(target, { isHidden: false })).toMatchObject([
    { count: 5 },
  ]);
  expect(await transfer()).toEqual({ added: 0, updated: 0, kept: 4 });
});

test("an edit made after the clock was moved back outlasts a restore", async () => {
  const entry = makeEntry({ updatedAt: 4e12 });
  await saveEntry(source, entry);
  await transfer();
  await saveEntry(target, { ...entry, updatedAt: 1e12, situation: "Edited" });
  await transfer();
  expect((await readEntry(target, entry.id)).situation).toBe("Edited");
});

test("a newer draft does not undo a completion", async () => {
  const draft = makeEntry({ status: "draft", updatedAt: 1 });
  await completeEntry(target, draft, 1);
  await saveEntry(source, { ...draft, updatedAt: 2, situation: "Newer" });
  await transfer();
  expect(await readEntry(target, draft.id)).toMatchObject({
    status: "complete",
    situation: "Newer",
  });
});

test("whatever can be saved can be restored", async () => {
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("\0", "\uDC00", "\uFEFFa", "é".repeat(25_000)),
  );
  await fc.assert(
    fc.asyncProperty(text, fc.double(), async (words, rating) => {
      const entry = makeEntry({
        rawText: words,
        balancedBelief: rating,
        emotions: [
          makeEmotion(words, {
            intensityBefore: rating,
            intensityAfter: rating,
          }),
        ],
        thoughts: [makeThought(words, { beliefBefore: rating })],
      });
      await saveEntry(source, entry);
      await transfer();
      expect(await readEntry(target, entry.id)).toEqual(
        await readEntry(source, entry.id),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe("a restore that fails changes nothing", () => {
  let file;
  let before;

  beforeEach(async () => {
    await seedEntries(source, generateEntries(260, 1));
    await saveEntry(target, makeEntry());
    file = await createBackup(source, { code });
    before = await dumpDatabase(target);
  });
  afterEach(async () => expect(await dumpDatabase(target)).toEqual(before));

  const withFrames = (...positions) => {
    const { salt, frames } = unpackContainer(file);
    return packContainer({ salt, frames: positions.map((at) => frames[at]) });
  };
  const twice = JSON.stringify(
    Array(2).fill({ entry: makeEntry(), isPinned: false, hiddenThoughts: [] }),
  );

  test.each([
    ["a wrong code", "wrongCode", () => ({ code: code.replace("0", "2") })],
    ["a cut-off file", "cutOff", () => ({ file: file.slice(0, -1) })],
    ["a cut-off header", "cutOff", () => ({ file: file.slice(0, 20) })],
    [
      "another kind of file",
      "notABackup",
      () => ({ file: new TextEncoder().encode("%PDF-1.7 and so on") }),
    ],
    ["an empty file", "notABackup", () => ({ file: new Uint8Array() })],
    ["a newer version", "newerVersion", () => ({ file: file.with(13, 2) })],
    [
      "a file past the limit",
      "tooLarge",
      () => ({ file: new Uint8Array(100_000_001) }),
    ],
    [
      "a changed byte",
      "damaged",
      () => ({ file: file.with(-50, file.at(-50) ^ 1) }),
    ],
    ["a dropped frame", "damaged", () => ({ file: withFrames(0, 1) })],
    ["swapped frames", "damaged", () => ({ file: withFrames(0, 2, 1) })],
    [
      "one id twice",
      "damaged",
      async () => ({
        file: await sealFrames(code, ['{"entryCount":2}', twice]),
      }),
    ],
  ])("%s", async (_name, reason, spoil) => {
    await expect(
      restoreBackup(target, { file, code, ...(await spoil()) }),
    ).rejects.toMatchObject({ name: "BackupError", reason });
  });

  test("an interruption after some entries were written", async () => {
    function onProgress(share) {
      if (share > 0.9) throw new Error("Interrupted");
    }
    await expect(
      restoreBackup(target, { file, code, onProgress }),
    ).rejects.toThrow();
  });

  test("a disk that fills partway", async () => {
    await rawRows(target, "PRAGMA max_page_count = 150");
    await expect(restoreBackup(target, { file, code })).rejects.toMatchObject({
      reason: "diskFull",
    });
  });
});

test("a backup too large to restore is never written", () => {
  const frames = Array(101).fill(new Uint8Array(1_000_000));
  expect(() => packContainer({ salt: new Uint8Array(16), frames })).toThrow(
    "tooLarge",
  );
});
