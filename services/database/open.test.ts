import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { inspect } from "node:util";

import { rawRows, seedEntries } from "@/testing/database";
import { bytesIn } from "@/testing/databaseFiles";
import { generateEntries, makeEntry } from "@/testing/entries";
import {
  fakeSecureStore,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "@/testing/fakes/expoSecureStore";
import { fakeSqlite } from "@/testing/fakes/expoSqlite";

import { StorageError } from "./errors";
import { discardUnreadableJournal, openJournal } from "./open";
import { readAppState, updateAppState } from "./tables/appState";
import { deleteEntry, readEntry, saveEntry } from "./tables/entries";
import { listEntries } from "./tables/list";
import { scrubJournal } from "./tables/scrub";

jest.mock("expo-crypto", () => require("@/testing/fakes/expoCrypto"));
jest.mock("expo-secure-store", () =>
  require("@/testing/fakes/expoSecureStore"),
);
jest.mock("expo-sqlite", () => require("@/testing/fakes/expoSqlite"));
jest.mock("@/modules/private-storage", () => ({
  prepareJournalDirectory: () => "file:///Journal/",
}));

const entry = makeEntry({ situation: "A secret \0\uD83D afternoon" });
const open = () => openJournal(() => {});
const disk = () => bytesIn(fakeSqlite.folder());

beforeEach(async () => saveEntry(await open(), entry));
afterEach(() => {
  fakeSqlite.reset();
  fakeSecureStore.reset();
});

async function expectRefusal(reason) {
  const before = [disk(), [...fakeSecureStore.items]];
  await expect(open()).rejects.toMatchObject({ name: "StorageError", reason });
  expect([disk(), [...fakeSecureStore.items]]).toEqual(before);
}

test("the file holds no plain text, and its key stays on this device", async () => {
  expect(disk()).not.toMatch(/secret|manager|SQLite format|CREATE TABLE/);
  expect([...fakeSecureStore.items.values()]).toEqual([
    {
      value: expect.stringMatching(/^[0-9a-f]{64}$/),
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    },
  ]);
  expect(await readEntry(await open(), entry.id)).toEqual(entry);
});

test("settings and the install id outlast a restart", async () => {
  const database = await open();
  const fresh = await readAppState(database);
  expect(fresh).toMatchObject({
    cloudAiEnabled: false,
    trialEntriesUsed: 0,
    aiAllowance: 60,
  });
  await updateAppState(database, {
    languageOverride: "pl",
    lastBackupAt: 1.8e12,
  });
  await updateAppState(database, {});
  expect(await readAppState(await open())).toEqual({
    ...fresh,
    languageOverride: "pl",
    lastBackupAt: 1.8e12,
  });
});

test("a locked keychain changes nothing, and Retry works", async () => {
  fakeSecureStore.isLocked = true;
  await expectRefusal("keyUnreadable");
  fakeSecureStore.isLocked = false;
  expect(await readEntry(await open(), entry.id)).toEqual(entry);
});

test("a wrong key is refused", async () => {
  for (const item of fakeSecureStore.items.values())
    item.value = "ab".repeat(32);
  await expectRefusal("keyUnreadable");
});

test("a lost key is replaced only by a confirmed fresh start", async () => {
  fakeSecureStore.items.clear();
  await expectRefusal("keyUnreadable");
  await discardUnreadableJournal();
  await discardUnreadableJournal();
  expect(await listEntries(await open(), { search: "" })).toEqual([]);
});

test("a build without the cipher writes nothing", async () => {
  await discardUnreadableJournal();
  fakeSqlite.hasCipher = false;
  await expectRefusal("cipherMissing");
  expect(disk()).toBe("");
});

test("a journal from a newer version is left alone", async () => {
  await rawRows(await open(), "PRAGMA user_version = 999");
  await expectRefusal("newerVersion");
});

test("a damaged file is an error, never an empty journal", async () => {
  const database = await open();
  await seedEntries(database, generateEntries(50, 1));
  await database.close();
  const path = join(fakeSqlite.folder(), "journal.db");
  writeFileSync(path, readFileSync(path).fill(7, 4096));
  await expect(
    open().then((opened) => listEntries(opened, { search: "" })),
  ).rejects.toMatchObject({ reason: "damaged" });
});

test("a full disk keeps the last save, names no word, and passes once there is room", async () => {
  const database = await open();
  const longer = {
    ...entry,
    updatedAt: entry.updatedAt + 1,
    situation: "secret ".repeat(20_000),
  };
  await rawRows(database, "PRAGMA max_page_count = 1");
  const error = await saveEntry(database, longer).catch((failure) => failure);
  expect(error).toBeInstanceOf(StorageError);
  expect(error.reason).toBe("diskFull");
  expect(inspect(error, { showHidden: true })).not.toContain("secret");
  expect(await readEntry(database, entry.id)).toEqual(entry);

  await rawRows(database, "PRAGMA max_page_count = 100000");
  await saveEntry(database, longer);
  expect(await readEntry(database, entry.id)).toEqual(longer);
});

test("what a person wrote does not decide the reason", async () => {
  const database = await open();
  fakeSqlite.failure = {
    statement: /insert into "entries"/,
    message: "disk I/O error",
  };
  await expect(
    saveEntry(database, makeEntry({ situation: "My disk is full" })),
  ).rejects.toMatchObject({ reason: "unknown" });
});

test("a delete stands when there is no room to scrub, and the scrub is done later, once", async () => {
  fakeSqlite.failure = {
    statement: /VACUUM/,
    message: "database or disk is full",
  };
  await deleteEntry(await open(), entry.id);
  fakeSqlite.failure = null;
  const database = await open();
  expect(await readEntry(database, entry.id)).toBeNull();

  const unscrubbed = disk();
  await scrubJournal(database);
  const scrubbed = disk();
  await scrubJournal(database);
  expect([scrubbed === unscrubbed, scrubbed === disk()]).toEqual([false, true]);
});
