import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Entry } from "@/types/record";

import { exactText } from "./columns";
import { owningEntry } from "./entries";

/** One row per entry, so that the Journal lists and searches without a join. */
export const summariesTable = sqliteTable(
  "summaries",
  {
    id: owningEntry().primaryKey(),
    createdAt: integer().notNull(),
    utcOffsetMinutes: integer().notNull(),
    status: text().$type<Entry["status"]>().notNull(),
    snippet: exactText().notNull(),
    topEmotionName: exactText(),
    topEmotionIntensity: integer(),
    /** Each distinct word of the entry, folded for search. */
    words: exactText().notNull(),
  },
  (table) => [index("summariesByDate").on(table.createdAt, table.id)],
);
