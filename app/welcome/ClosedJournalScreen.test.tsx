import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { createBackup } from "@/services/backup/create";
import { openTestDatabase, seedEntries } from "@/testing/database";
import { makeEntry } from "@/testing/entries";
import { fakeDocumentPicker } from "@/testing/fakes/expoDocumentPicker";
import { fakeSecureStore } from "@/testing/fakes/expoSecureStore";
import { fakeSqlite } from "@/testing/fakes/expoSqlite";
import {
  control,
  launch,
  quit,
  see,
  start,
  stored,
  tap,
  write,
} from "@/testing/phone";

const CODE = "ABCD-EFGH-JKMN-PQRS-TVWX-YZ01";

function journalFile() {
  return join(fakeSqlite.folder(), readdirSync(fakeSqlite.folder())[0]);
}

// Starts the app on a journal that `harm` has got at.
async function startAfter(harm) {
  await launch({ entries: [makeEntry()] });
  await quit();
  harm();
  await start();
}

test("a key that cannot be read yet gives a message, and Retry opens the journal whole", async () => {
  await startAfter(() => (fakeSecureStore.isLocked = true));
  expect(await see(/The key to your journal could not be read/)).toBeVisible();

  fakeSecureStore.isLocked = false;
  await tap("Retry");
  expect(await see(/My manager/)).toBeVisible();
});

test("a lost key changes nothing until a fresh start is confirmed", async () => {
  await startAfter(() => fakeSecureStore.items.clear());
  const bytes = readFileSync(journalFile());
  await tap("Retry");
  await tap("Start a new journal");
  await tap("Cancel");
  expect(readFileSync(journalFile()).equals(bytes)).toBe(true);

  await tap("Start a new journal");
  await tap("Start a new journal");
  expect(await control("Next")).toBeVisible();
  expect((await stored()).entries).toEqual([]);
});

test("a backup replaces an unreadable journal only once its code has proved right", async () => {
  const elsewhere = await openTestDatabase();
  await seedEntries(elsewhere, [makeEntry({ situation: "From the backup" })]);
  fakeDocumentPicker.choice = {
    bytes: await createBackup(elsewhere, { code: CODE }),
  };
  await startAfter(() => fakeSecureStore.items.clear());
  const bytes = readFileSync(journalFile());

  await tap("Restore journal from backup");
  await tap("Restore journal from backup");
  await tap("Choose backup file");
  await write("Recovery code", "wrong");
  await tap("Restore entries");
  expect(await see(/That code does not open this file/)).toBeVisible();
  expect(readFileSync(journalFile()).equals(bytes)).toBe(true);

  await write("Recovery code", CODE);
  await tap("Restore entries");
  await control("Next");
  expect((await stored()).entries).toMatchObject([
    { situation: "From the backup" },
  ]);
});

test("a damaged file is reported, never shown as an empty journal", async () => {
  await startAfter(() =>
    writeFileSync(journalFile(), readFileSync(journalFile()).fill(7, 4096)),
  );

  expect(await see("Your journal could not be opened")).toBeVisible();
  await tap("Crisis help");
  expect(await control("Call 911")).toBeVisible();
});

test("a list that cannot be read offers Retry", async () => {
  await startAfter(
    () =>
      (fakeSqlite.failure = {
        statement: /^select.*summar/is,
        message: "disk I/O error",
      }),
  );
  expect(await see(/Your journal could not be read/)).toBeVisible();
  expect(screen.queryByText("No entries yet")).toBeNull();

  fakeSqlite.failure = null;
  await tap("Retry");
  expect(await see(/My manager/)).toBeVisible();
});
