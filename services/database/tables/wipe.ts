import type { AppState } from "@/types/appState";

import type { Database } from "../database";
import { appStateTable, recoveryCodeTable } from "../schema/appState";
import { clustersTable } from "../schema/clusters";
import { emptiedEntriesTable, entriesTable } from "../schema/entries";
import { ensureAppState, initialAppState } from "./appState";
import { deleteAndScrub } from "./scrub";

// Every other table cascades from these.
const WIPED_TABLES = [
  entriesTable,
  emptiedEntriesTable,
  clustersTable,
  recoveryCodeTable,
];

// Returns the database to a fresh install, except that the trial stays spent.
export function wipeJournal(database: Database): Promise<AppState> {
  return deleteAndScrub(database, async (orm) => {
    const { trialEntriesUsed } = await ensureAppState(orm, database.createId);
    const fresh = { ...initialAppState(database.createId()), trialEntriesUsed };
    for (const table of WIPED_TABLES) await orm.delete(table);
    await orm.update(appStateTable).set(fresh);
    return fresh;
  });
}
