import { and, eq, isNotNull } from "drizzle-orm";

import { groupBy } from "@/services/reframes/groups";
import type { Language } from "@/types/language";

import type { Orm } from "../database";
import { reframesTable } from "../schema/clusters";
import { emptiedEntriesTable, entriesTable } from "../schema/entries";
import { emotionsTable, evidenceTable, thoughtsTable } from "../schema/lists";
import { summariesTable } from "../schema/summaries";
import { insertRows, isAmong } from "./bulk";
import {
  clusterIdsOf,
  joinClusters,
  settleClusters,
  type Newcomer,
  type ThoughtRow,
} from "./clusters";
import type { StoredEntry } from "./readEntries";
import { emotionRows, evidenceRows, reframeRows, thoughtRows } from "./rows";
import { summarize } from "./summary";

/** The place in a cluster that a stored thought had. */
interface Membership extends Pick<
  ThoughtRow,
  "entryId" | "text" | "normalized" | "clusterId"
> {
  language: Language;
}

// Deletes entries with all their rows, and gives the places their thoughts had.
async function clearEntries(orm: Orm, ids: string[]): Promise<Membership[]> {
  const { entryId, text, normalized, clusterId } = thoughtsTable;
  const memberships = await orm
    .select({
      entryId,
      text,
      normalized,
      clusterId,
      language: entriesTable.language,
    })
    .from(thoughtsTable)
    .innerJoin(entriesTable, eq(entriesTable.id, entryId))
    .where(and(isAmong(entryId, ids), isNotNull(clusterId)));
  await orm.delete(entriesTable).where(isAmong(entriesTable.id, ids));
  await orm
    .delete(emptiedEntriesTable)
    .where(isAmong(emptiedEntriesTable.id, ids));
  return memberships;
}

// Stores thoughts. An unchanged one keeps its cluster; only the rest cost cluster work.
async function writeThoughts(
  orm: Orm,
  stored: StoredEntry[],
  memberships: Membership[],
): Promise<ThoughtRow[]> {
  const earlier = groupBy(memberships, ({ entryId }) => entryId);
  const vacated = new Set(memberships);
  const settled: ThoughtRow[] = [];
  const newcomers: Newcomer[] = [];
  for (const { entry } of stored) {
    const { language } = entry;
    for (const row of thoughtRows(entry)) {
      const kept = earlier
        .get(entry.id)
        ?.find((old) => old.text === row.text && old.language === language);
      if (entry.status === "draft") {
        settled.push(row);
      } else if (kept) {
        vacated.delete(kept);
        settled.push({
          ...row,
          normalized: kept.normalized,
          clusterId: kept.clusterId,
        });
      } else {
        newcomers.push({ row, language });
      }
    }
  }
  await insertRows(orm, thoughtsTable, settled);
  // Before joining, so that an edited thought is not compared with its old self.
  await settleClusters(orm, clusterIdsOf([...vacated]));
  return [...settled, ...(await joinClusters(orm, newcomers))];
}

// Replaces or adds tidy entries, in the same few statements however many there are.
export async function writeEntries(
  orm: Orm,
  stored: StoredEntry[],
): Promise<void> {
  const entries = stored.map(({ entry }) => entry);
  const memberships = await clearEntries(
    orm,
    entries.map(({ id }) => id),
  );
  await insertRows(
    orm,
    entriesTable,
    stored.map(({ entry, isPinned }) => ({ ...entry, isPinned })),
  );
  await insertRows(orm, summariesTable, entries.map(summarize));
  await insertRows(orm, emotionsTable, entries.flatMap(emotionRows));
  await insertRows(orm, evidenceTable, entries.flatMap(evidenceRows));
  const thoughts = groupBy(
    await writeThoughts(orm, stored, memberships),
    ({ entryId }) => entryId,
  );
  await insertRows(
    orm,
    reframesTable,
    stored.flatMap((one) => reframeRows(one, thoughts.get(one.entry.id) ?? [])),
  );
}

// Removes an entry, and its part in any cluster.
export async function removeEntry(orm: Orm, id: string): Promise<void> {
  await settleClusters(orm, clusterIdsOf(await clearEntries(orm, [id])));
}
