import { and, eq, sql } from "drizzle-orm";

import { hasContent } from "@/services/record/record";
import { groupBy } from "@/services/reframes/groups";

import type { Database, Orm } from "../database";
import { clustersTable } from "../schema/clusters";
import { entriesTable } from "../schema/entries";
import { thoughtsTable } from "../schema/lists";
import { summariesTable } from "../schema/summaries";
import { isAmong } from "./bulk";
import { readEntries, type StoredEntry } from "./readEntries";
import { tidyEntry } from "./tidy";
import { writeEntries } from "./writeEntries";

/** An entry with all that a person has chosen about it. Clusters are rebuilt from these. */
export interface PortableEntry extends StoredEntry {
  /** The positions of its thoughts that are in hidden clusters. */
  hiddenThoughts: number[];
}

export interface MergeCounts {
  added: number;
  updated: number;
  /** Entries that the journal already had, as new or newer. */
  kept: number;
}

/** Told the share of the work that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

// Few round trips, yet little enough work between them for the screen to draw.
const BATCH_SIZE = 250;

// Works through a list in batches, one after another.
async function inBatches<Item>(
  items: Item[],
  onProgress: OnProgress,
  work: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    onProgress(start / items.length);
    await work(items.slice(start, start + BATCH_SIZE));
  }
  onProgress(1);
}

// Hands over the journal as it is at one moment, oldest first, a batch at a time.
export function exportEntries(
  database: Database,
  onBatch: (batch: PortableEntry[]) => Promise<void>,
  onProgress: OnProgress,
): Promise<void> {
  const { entryId, order, clusterId } = thoughtsTable;
  return database.run(async (orm) => {
    const rows = await orm
      .select({ id: summariesTable.id })
      .from(summariesTable)
      .orderBy(summariesTable.createdAt, summariesTable.id);
    const hidden = groupBy(
      await orm
        .select({ entryId, order })
        .from(clustersTable)
        .innerJoin(thoughtsTable, eq(clusterId, clustersTable.id))
        .where(eq(clustersTable.isHidden, true)),
      (thought) => thought.entryId,
    );
    await inBatches(rows, onProgress, async (batch) => {
      const stored = await readEntries(
        orm,
        batch.map(({ id }) => id),
      );
      await onBatch(
        stored.map((one) => ({
          ...one,
          hiddenThoughts: (hidden.get(one.entry.id) ?? []).map(
            (thought) => thought.order,
          ),
        })),
      );
    });
  });
}

// Hides the clusters in which once-hidden thoughts have landed.
async function hideClusters(orm: Orm, entries: PortableEntry[]): Promise<void> {
  const { entryId, order, clusterId } = thoughtsTable;
  const places = entries.flatMap(({ entry, hiddenThoughts }) =>
    hiddenThoughts.map((position) => [entry.id, position]),
  );
  const landed = sql`${clustersTable.id} in (
    select ${clusterId} from json_each(${JSON.stringify(places)})
    cross join ${thoughtsTable} on ${and(eq(entryId, sql`value->>0`), eq(order, sql`value->>1`))})`;
  await orm.update(clustersTable).set({ isHidden: true }).where(landed);
}

// Writes those of a batch that the journal lacks or has older, and adds to the counts.
async function mergeBatch(
  orm: Orm,
  batch: PortableEntry[],
  counts: MergeCounts,
): Promise<void> {
  const { id, updatedAt, status, isPinned } = entriesTable;
  const rows = await orm
    .select({ id, updatedAt, status, isPinned })
    .from(entriesTable)
    .where(
      isAmong(
        id,
        batch.map(({ entry }) => entry.id),
      ),
    );
  const present = new Map(rows.map((row) => [row.id, row]));
  const winners: PortableEntry[] = [];
  for (const incoming of batch) {
    const entry = tidyEntry(incoming.entry);
    const local = present.get(entry.id);
    if (!hasContent(entry)) continue;
    if (local && local.updatedAt >= entry.updatedAt) {
      counts.kept++;
      continue;
    }
    counts[local ? "updated" : "added"]++;
    winners.push({
      ...incoming,
      // Completing it again would be charged to the trial.
      entry:
        local?.status === "complete" ? { ...entry, status: "complete" } : entry,
      isPinned: incoming.isPinned || Boolean(local?.isPinned),
    });
  }
  await writeEntries(orm, winners);
  await hideClusters(orm, winners);
}

// Merges entries with distinct ids into the journal, keeping the newer of each: all or nothing.
export function mergeEntries(
  database: Database,
  entries: PortableEntry[],
  onProgress: OnProgress,
): Promise<MergeCounts> {
  return database.transact(async (orm) => {
    const counts = { added: 0, updated: 0, kept: 0 };
    await inBatches(entries, onProgress, (batch) =>
      mergeBatch(orm, batch, counts),
    );
    return counts;
  });
}
