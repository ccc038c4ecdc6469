import { eq, sql } from "drizzle-orm";

import { hasContent } from "@/services/record/record";
import { hasPremium, trialEntriesLeft } from "@/services/rights/rights";
import type { Entry } from "@/types/record";

import type { Database, Orm } from "../database";
import { appStateTable } from "../schema/appState";
import { emptiedEntriesTable, entriesTable } from "../schema/entries";
import { ensureAppState } from "./appState";
import { readEntries } from "./readEntries";
import { deleteAndScrub, markScrubDue } from "./scrub";
import { tidyEntry } from "./tidy";
import { removeEntry, writeEntries } from "./writeEntries";

/** What the database, and not the editor, decides about an entry. */
interface Standing extends Pick<
  Entry,
  "status" | "countsAgainst" | "updatedAt"
> {
  isPinned: boolean;
  hasRawText: number;
}

export interface Completion {
  isCompleted: boolean;
  trialEntriesUsed: number;
}

// Reads the standing of an entry that has been saved before.
async function readStanding(
  orm: Orm,
  id: string,
): Promise<Standing | undefined> {
  const { status, countsAgainst, updatedAt, isPinned } = entriesTable;
  const emptied = emptiedEntriesTable;
  return orm
    .select({
      status,
      countsAgainst,
      updatedAt,
      isPinned,
      hasRawText: sql<number>`${entriesTable.rawText} <> ''`,
    })
    .from(entriesTable)
    .where(eq(entriesTable.id, id))
    .unionAll(
      orm
        .select({
          status: sql<Entry["status"]>`'complete'`,
          countsAgainst: emptied.countsAgainst,
          updatedAt: emptied.updatedAt,
          isPinned: emptied.isPinned,
          hasRawText: sql<number>`0`,
        })
        .from(emptied)
        .where(eq(emptied.id, id)),
    )
    .get();
}

// Stores an entry as the successor of what was saved before.
async function store(
  orm: Orm,
  entry: Entry,
  earlier?: Standing,
): Promise<void> {
  const isPinned = earlier?.isPinned ?? false;
  // A restore keeps the newer entry, so an edit must be newer whatever the clock says.
  const updatedAt = earlier
    ? Math.max(entry.updatedAt, earlier.updatedAt + 1)
    : entry.updatedAt;
  const { status, countsAgainst } =
    earlier?.status === "complete" ? earlier : entry;
  const next = tidyEntry({ ...entry, status, countsAgainst, updatedAt });
  const isErased = earlier?.hasRawText
    ? next.rawText === ""
    : earlier && !hasContent(next);
  if (isErased) await markScrubDue(orm);
  if (hasContent(next)) return writeEntries(orm, [{ entry: next, isPinned }]);

  await removeEntry(orm, entry.id);
  if (earlier?.status === "complete") {
    await orm
      .insert(emptiedEntriesTable)
      .values({ id: entry.id, countsAgainst, updatedAt, isPinned });
  }
}

// Reads one whole entry.
export async function readEntry(
  database: Database,
  id: string,
): Promise<Entry | null> {
  const [stored] = await database.run((orm) => readEntries(orm, [id]));
  return stored?.entry ?? null;
}

// Saves an entry without changing its status. One with no content leaves no row.
export function saveEntry(database: Database, entry: Entry): Promise<void> {
  return database.transact(async (orm) => {
    const earlier = await readStanding(orm, entry.id);
    await store(
      orm,
      { ...entry, status: earlier?.status ?? entry.status },
      earlier,
    );
  });
}

// Saves an entry and marks it complete, charging the trial the first time.
export function completeEntry(
  database: Database,
  entry: Entry,
  now: number,
): Promise<Completion> {
  return database.transact(async (orm) => {
    const earlier = await readStanding(orm, entry.id);
    const rights = await ensureAppState(orm, database.createId);
    const isCharged =
      earlier?.status !== "complete" &&
      entry.countsAgainst === "trial" &&
      !hasPremium(rights, now);
    if (!hasContent(entry) || (isCharged && trialEntriesLeft(rights) === 0)) {
      await store(orm, { ...entry, status: "draft" }, earlier);
      return { isCompleted: false, trialEntriesUsed: rights.trialEntriesUsed };
    }

    const countsAgainst = isCharged ? "trial" : "premium";
    await store(orm, { ...entry, status: "complete", countsAgainst }, earlier);
    const trialEntriesUsed = rights.trialEntriesUsed + (isCharged ? 1 : 0);
    await orm.update(appStateTable).set({ trialEntriesUsed });
    return { isCompleted: true, trialEntriesUsed };
  });
}

// Deletes an entry, its part in any cluster, and its words from the file.
export function deleteEntry(database: Database, id: string): Promise<void> {
  return deleteAndScrub(database, (orm) => removeEntry(orm, id));
}
