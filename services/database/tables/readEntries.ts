import { groupBy } from "@/services/reframes/groups";
import type { Entry, Evidence } from "@/types/record";

import type { Orm } from "../database";
import { entriesTable } from "../schema/entries";
import { emotionsTable, evidenceTable, thoughtsTable } from "../schema/lists";
import { isAmong } from "./bulk";

/** An entry, with the one thing that is stored about it but not edited in it. */
export interface StoredEntry {
  entry: Entry;
  isPinned: boolean;
}

type ListTable =
  typeof emotionsTable | typeof thoughtsTable | typeof evidenceTable;

// Reads one kind of list for some entries, in order, under each entry's id.
async function readLists<Table extends ListTable>(
  orm: Orm,
  table: Table,
  ids: string[],
): Promise<Map<string, Table["$inferSelect"][]>> {
  const rows = await orm
    .select()
    .from(table as ListTable)
    .where(isAmong(table.entryId, ids))
    .orderBy(table.entryId, table.order);
  return groupBy(rows, (row) => row.entryId);
}

// Picks one side's evidence from an entry's rows.
function evidenceOn(
  side: "for" | "against",
  rows: (typeof evidenceTable.$inferSelect)[] = [],
): Evidence[] {
  return rows
    .filter((row) => row.side === side)
    .map(({ id, text }) => ({ id, text }));
}

// Reads whole entries, oldest first, in four statements however many there are.
export async function readEntries(
  orm: Orm,
  ids: string[],
): Promise<StoredEntry[]> {
  const rows = await orm
    .select()
    .from(entriesTable)
    .where(isAmong(entriesTable.id, ids))
    .orderBy(entriesTable.createdAt, entriesTable.id);
  const emotions = await readLists(orm, emotionsTable, ids);
  const thoughts = await readLists(orm, thoughtsTable, ids);
  const evidence = await readLists(orm, evidenceTable, ids);
  return rows.map(({ isPinned, ...row }) => ({
    isPinned,
    entry: {
      ...row,
      emotions: (emotions.get(row.id) ?? []).map(
        ({ entryId, order, ...emotion }) => emotion,
      ),
      thoughts: (thoughts.get(row.id) ?? []).map(
        ({ entryId, order, normalized, clusterId, ...thought }) => thought,
      ),
      evidenceFor: evidenceOn("for", evidence.get(row.id)),
      evidenceAgainst: evidenceOn("against", evidence.get(row.id)),
    },
  }));
}
