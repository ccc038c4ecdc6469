import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";

import { createDatabase, type Database } from "@/services/database/database";
import { mergeEntries } from "@/services/database/tables/transfer";
import type { Entry } from "@/types/record";

import { dumpTables, openNodeDriver } from "./databaseDriver";

// Opens a real, migrated journal: in memory, unless given a file.
export function openTestDatabase(path = ":memory:"): Promise<Database> {
  return createDatabase(openNodeDriver(path), randomUUID);
}

// Fills a journal in one transaction, far faster than saving each entry.
export async function seedEntries(
  database: Database,
  entries: Entry[],
): Promise<void> {
  const portable = entries.map((entry) => ({
    entry,
    isPinned: false,
    hiddenThoughts: [],
  }));
  await mergeEntries(database, portable, () => {});
}

// Every row of every table, to show that nothing changed.
export function dumpDatabase(
  database: Database,
): Promise<Record<string, unknown[]>> {
  return dumpTables({ rows: (statement) => rawRows(database, statement) });
}

// Runs one raw statement, and gives its rows.
export function rawRows(
  database: Database,
  statement: string,
): Promise<unknown[][]> {
  return database.run((orm) => orm.values(sql.raw(statement)));
}
