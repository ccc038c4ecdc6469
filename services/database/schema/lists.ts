import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import { clustersTable } from "./clusters";
import { exactText, flag } from "./columns";
import { owningEntry } from "./entries";

// The columns that every item of an entry's lists has.
function itemColumns() {
  return {
    entryId: owningEntry(),
    order: integer().notNull(),
    id: exactText().notNull(),
  };
}

export const emotionsTable = sqliteTable(
  "emotions",
  {
    ...itemColumns(),
    name: exactText().notNull(),
    intensityBefore: integer().notNull(),
    isRated: flag(),
    intensityAfter: integer(),
    isAddedAfterwards: flag(),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.order] })],
);

export const thoughtsTable = sqliteTable(
  "thoughts",
  {
    ...itemColumns(),
    text: exactText().notNull(),
    beliefBefore: integer().notNull(),
    isRated: flag(),
    isHot: flag(),
    /** Tokens joined by spaces. Empty in a draft. */
    normalized: exactText().notNull(),
    clusterId: integer().references(() => clustersTable.id),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.order] }),
    index("thoughtsByCluster").on(table.clusterId, table.entryId),
  ],
);

export const evidenceTable = sqliteTable(
  "evidence",
  {
    ...itemColumns(),
    side: text({ enum: ["for", "against"] }).notNull(),
    text: exactText().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.side, table.order] }),
  ],
);
