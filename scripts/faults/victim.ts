import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { restoreBackup } from "@/services/backup/restore";
import { createDatabase } from "@/services/database/database";
import type { Driver } from "@/services/database/driver";
import { migrate, MIGRATIONS } from "@/services/database/migrate";
import { saveEntry } from "@/services/database/tables/entries";
import { openNodeDriver } from "@/testing/databaseDriver";
import { generateEntries } from "@/testing/entries";
import type { Entry } from "@/types/record";

export const SCENARIOS = ["save", "migration", "restore"] as const;
export type Scenario = (typeof SCENARIOS)[number];

export const CODE = "0123-4567-89AB-CDEF-GHJK-MNPQ";
export const KEY = "ab".repeat(32);
export const STARTING_ENTRIES = generateEntries(100, 1);

// A later release's migration, slow enough to be interrupted.
const NEXT_MIGRATION = `
  CREATE TABLE migrated AS SELECT a.id, a.rawText FROM entries a, (SELECT 1 FROM entries LIMIT 20);
  UPDATE entries SET utcOffsetMinutes = 0;`;

// The saves in order: edits of the first starting entries, each to wholly new words.
const EDITS: Entry[] = generateEntries(20, 2).map((entry, at) => ({
  ...entry,
  id: STARTING_ENTRIES[at]!.id,
}));

// Opens a keyed file, as on a phone.
export async function openKeyedDriver(path: string): Promise<Driver> {
  const driver = openNodeDriver(path);
  await driver.exec(`PRAGMA key = "x'${KEY}'"`);
  return driver;
}

// Does one scenario's work, calling back before the first step and after each.
export async function runSteps(
  scenario: Scenario,
  path: string,
  backupPath: string,
  acknowledge: () => unknown,
): Promise<void> {
  const driver = await openKeyedDriver(path);
  const database = await createDatabase(driver, randomUUID);
  // A small cache makes a transaction write to the file long before it commits.
  await driver.exec("PRAGMA cache_size = 20");
  const steps: Record<Scenario, (() => Promise<unknown>)[]> = {
    save: EDITS.map((entry) => () => saveEntry(database, entry)),
    migration: [() => migrate(driver, [...MIGRATIONS, NEXT_MIGRATION])],
    restore: [
      () =>
        restoreBackup(database, {
          file: new Uint8Array(readFileSync(backupPath)),
          code: CODE,
        }),
    ],
  };
  await acknowledge();
  for (const step of steps[scenario]) {
    await step();
    await acknowledge();
  }
  await database.close();
}
