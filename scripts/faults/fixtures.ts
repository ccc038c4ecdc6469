import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { createBackup } from "@/services/backup/create";
import { createDatabase } from "@/services/database/database";
import { MIGRATIONS } from "@/services/database/migrate";
import {
  readAppState,
  updateAppState,
} from "@/services/database/tables/appState";
import { saveRecoveryCode } from "@/services/database/tables/recoveryCode";
import {
  listClusters,
  setClusterHidden,
  setReframePinned,
} from "@/services/database/tables/reframes";
import { seedEntries } from "@/testing/database";
import {
  generateEntries,
  makeEmotion,
  makeEntry,
  makeThought,
} from "@/testing/entries";

import { CODE, KEY, openKeyedDriver } from "./victim";

const ENTRIES = [
  ...generateEntries(4, 1),
  ...[
    "I always mess everything up",
    "I mess everything up always",
    "Nobody likes me",
    "Nobody likes me",
  ].map((text, at) =>
    makeEntry({
      createdAt: at,
      thoughts: [makeThought(text)],
      balancedThought: `Reframe ${at}`,
    }),
  ),
  makeEntry({
    status: "draft",
    source: "voice",
    language: "pl",
    resumeAt: "evidenceAgainst",
    rawText: "\uFEFFŻółć, 会議, 😀, \0, \u0001 and \uD83D",
    emotions: [
      makeEmotion("Ulga", {
        isRated: false,
        intensityAfter: null,
        isAddedAfterwards: true,
      }),
    ],
    balancedBelief: null,
    isHotThoughtTrue: true,
    nextStep: "Zadzwonić",
  }),
];

// Writes this version's journal and backup, and what they hold. It never overwrites.
export async function writeFixtures(): Promise<void> {
  const folder = `testing/fixtures/version${MIGRATIONS.length}`;
  mkdirSync(folder);
  const database = await createDatabase(
    await openKeyedDriver(join(folder, "journal.db")),
    randomUUID,
  );
  await seedEntries(database, ENTRIES);
  await saveRecoveryCode(database, CODE);
  await updateAppState(database, {
    trialEntriesUsed: 2,
    languageOverride: "pl",
  });
  const [first, second] = await listClusters(database, { isHidden: false });
  await setReframePinned(database, first!.bestReframes.at(-1)!.id, true);
  await setClusterHidden(database, second!.id, true);

  writeFileSync(
    join(folder, "backup.cbtjournal"),
    await createBackup(database, { code: CODE }),
  );
  const expected = {
    key: KEY,
    code: CODE,
    appState: await readAppState(database),
    entries: ENTRIES,
    shownClusters: await listClusters(database, { isHidden: false }),
    hiddenClusters: await listClusters(database, { isHidden: true }),
  };
  writeFileSync(
    join(folder, "expected.json"),
    JSON.stringify(expected, null, 2),
  );
  await database.close();
}
