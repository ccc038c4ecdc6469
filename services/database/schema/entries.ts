import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Entry } from "@/types/record";

import { exactText, flag } from "./columns";

export const entriesTable = sqliteTable("entries", {
  id: text().primaryKey(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  utcOffsetMinutes: integer().notNull(),
  status: text().$type<Entry["status"]>().notNull(),
  source: text().$type<Entry["source"]>().notNull(),
  structuredBy: text().$type<Entry["structuredBy"]>().notNull(),
  language: text().$type<Entry["language"]>().notNull(),
  countsAgainst: text().$type<Entry["countsAgainst"]>().notNull(),
  resumeAt: text().$type<Entry["resumeAt"]>().notNull(),
  balancedBelief: integer(),
  isHotThoughtTrue: flag(),
  // Kept here because reframe rows come and go while the entry is retyped.
  isPinned: flag(),
  situation: exactText().notNull(),
  balancedThought: exactText().notNull(),
  nextStep: exactText().notNull(),
  rawText: exactText().notNull(),
});

/**
 * Complete entries whose every word was erased in the editor. If the words
 * come back, so do the status and the pin, and the trial is not charged twice.
 */
export const emptiedEntriesTable = sqliteTable("emptiedEntries", {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  countsAgainst: text().$type<Entry["countsAgainst"]>().notNull(),
  isPinned: flag(),
});

// The column that ties a row to its entry, and removes it with the entry.
export function owningEntry() {
  return text()
    .notNull()
    .references(() => entriesTable.id, { onDelete: "cascade" });
}

/** Has a row while a deleted entry may have left stray copies in the file. */
export const scrubDueTable = sqliteTable("scrubDue", { isDue: flag() });
