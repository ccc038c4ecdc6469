import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type { Language } from "@/types/language";

import { exactText, flag } from "./columns";
import { owningEntry } from "./entries";

export const clustersTable = sqliteTable(
  "clusters",
  {
    id: integer().primaryKey(),
    count: integer().notNull(),
    isHidden: flag(),
    language: text().$type<Language>().notNull(),
    isNegative: flag(),
    representative: exactText().notNull(),
    /** The representative's tokens, joined by spaces. */
    normalized: exactText().notNull(),
  },
  (table) => [index("clustersByCount").on(table.isHidden, table.count)],
);

// The column that ties a row to its cluster, and removes it with the cluster.
function owningCluster() {
  return integer()
    .notNull()
    .references(() => clustersTable.id, { onDelete: "cascade" });
}

/** Finds the few clusters that a thought could join. Holds hashes, no words. */
export const signaturesTable = sqliteTable(
  "signatures",
  { signature: integer().notNull(), clusterId: owningCluster() },
  (table) => [
    primaryKey({ columns: [table.signature, table.clusterId] }),
    index("signaturesByCluster").on(table.clusterId),
  ],
);

export const reframesTable = sqliteTable(
  "reframes",
  {
    id: text().primaryKey(),
    clusterId: owningCluster(),
    entryId: owningEntry(),
    createdAt: integer().notNull(),
    score: integer().notNull(),
    isPinned: flag(),
    belief: integer(),
    feelingDrop: integer(),
    text: exactText().notNull(),
  },
  (table) => [
    index("reframesByEntry").on(table.entryId),
    index("reframesByScore").on(
      table.clusterId,
      table.isPinned,
      table.score,
      table.createdAt,
    ),
  ],
);
