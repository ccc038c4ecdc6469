import { sql } from "drizzle-orm";

import type { AppState } from "@/types/appState";

import type { Database } from "../database";
import { appStateTable, recoveryCodeTable } from "../schema/appState";
import { clustersTable } from "../schema/clusters";
import { emptiedEntriesTable, entriesTable } from "../schema/entries";
import { ensureAppState, initialAppState } from "./appState";

// Every other table cascades from these.
const WIPED_TABLES = [
  entriesTable,
  emptiedEntriesTable,
  clustersTable,
  recoveryCodeTable,
];

// Returns the database to a fresh install, except that the trial stays spent.
export async function wipeJournal(database: Database): Promise<AppState> {
  const state = await database.transact(async (orm) => {
    const { trialEntriesUsed } = await ensureAppState(orm, database.createId);
    const fresh = { ...initialAppState(database.createId()), trialEntriesUsed };
    for (const table of WIPED_TABLES) await orm.delete(table);
    await orm.update(appStateTable).set(fresh);
    return fresh;
  });
  await database.run((orm) => orm.run(sql`VACUUM`));
  return state;
}
