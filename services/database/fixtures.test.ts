import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { restoreBackup } from "@/services/backup/restore";
import { openTestDatabase } from "@/testing/database";
import { fakeSecureStore, setItemAsync } from "@/testing/fakes/expoSecureStore";
import { fakeSqlite } from "@/testing/fakes/expoSqlite";

import { openJournal } from "./open";
import { readAppState } from "./tables/appState";
import { readEntry } from "./tables/entries";
import { listEntries } from "./tables/list";
import { readRecoveryCode } from "./tables/recoveryCode";
import { findPastReframes, listClusters } from "./tables/reframes";

jest.mock("expo-crypto", () => require("@/testing/fakes/expoCrypto"));
jest.mock("expo-secure-store", () =>
  require("@/testing/fakes/expoSecureStore"),
);
jest.mock("expo-sqlite", () => require("@/testing/fakes/expoSqlite"));
jest.mock("@/modules/private-storage", () => ({
  prepareJournalDirectory: () => "file:///Journal/",
}));

const FIXTURES = join(__dirname, "../../testing/fixtures");

afterEach(() => {
  fakeSqlite.reset();
  fakeSecureStore.reset();
});

// A restore numbers clusters afresh.
const withoutIds = (clusters) =>
  clusters
    .map(({ id, ...cluster }) => cluster)
    .sort((a, b) => a.representative.localeCompare(b.representative));

describe.each(
  readdirSync(FIXTURES).filter((name) => name.startsWith("version")),
)("%s", (version) => {
  const path = (name) => join(FIXTURES, version, name);
  const expected = JSON.parse(readFileSync(path("expected.json"), "utf8"));

  async function expectWhole(database) {
    expect(await listEntries(database, { search: "" })).toHaveLength(
      expected.entries.length,
    );
    expect(await listEntries(database, { search: "zolc" })).toHaveLength(1);
    for (const entry of expected.entries)
      expect(await readEntry(database, entry.id)).toMatchObject(entry);
    const shown = await listClusters(database, { isHidden: false });
    expect(withoutIds(shown)).toMatchObject(withoutIds(expected.shownClusters));
    expect(
      withoutIds(await listClusters(database, { isHidden: true })),
    ).toMatchObject(withoutIds(expected.hiddenClusters));
    // Fails if today's signatures no longer find the stored ones.
    const query = {
      thoughts: shown.map(({ representative }) => representative),
      language: "en",
      exceptEntryId: "",
    };
    expect((await findPastReframes(database, query))[0]).toMatchObject({
      isPinned: true,
    });
  }

  test("its journal opens whole", async () => {
    copyFileSync(path("journal.db"), join(fakeSqlite.folder(), "journal.db"));
    await setItemAsync("journalKey", expected.key);
    const database = await openJournal(() => {});
    await expectWhole(database);
    expect(await readAppState(database)).toMatchObject(expected.appState);
    expect(await readRecoveryCode(database)).toBe(expected.code);
  });

  test("its backup restores whole", async () => {
    const database = await openTestDatabase();
    const file = new Uint8Array(readFileSync(path("backup.cbtjournal")));
    await restoreBackup(database, { file, code: expected.code });
    await expectWhole(database);
    await database.close();
  });
});
