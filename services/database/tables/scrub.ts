import { sql } from "drizzle-orm";

import type { Database, Orm } from "../database";
import { scrubDueTable } from "../schema/entries";

// secure_delete zeroes a row where it lies, but not the copies that SQLite left
// behind when it moved the row between pages. Only rewriting the file does that.

// A file up to this size is rewritten too quickly to be noticed.
const QUICK_SCRUB_BYTES = 4_000_000;

// Reads one of SQLite's figures about the file.
async function readPragma(orm: Orm, name: string): Promise<number> {
  const [row] = await orm.values(sql.raw(`PRAGMA ${name}`));
  return Number(row?.[0]);
}

// Measures what a rewritten file would hold.
async function usedBytes(orm: Orm): Promise<number> {
  const pages = await readPragma(orm, "page_count");
  const freePages = await readPragma(orm, "freelist_count");
  return (pages - freePages) * (await readPragma(orm, "page_size"));
}

// Rewrites the file if that is due and it is small enough.
async function scrubUpTo(database: Database, maxBytes: number): Promise<void> {
  await database
    .run(async (orm) => {
      const isDue = await orm.select().from(scrubDueTable).get();
      if (!isDue || (await usedBytes(orm)) > maxBytes) return;
      await orm.run(sql`VACUUM`);
      await orm.delete(scrubDueTable);
    })
    // The deletion stands, and the scrub stays due, even on a full disk.
    .catch(() => {});
}

// Notes that words have been taken out, for the next scrub.
export async function markScrubDue(orm: Orm): Promise<void> {
  await orm.delete(scrubDueTable);
  await orm.insert(scrubDueTable).values({ isDue: true });
}

// Runs a deletion as one transaction, then scrubs, unless that would keep the person waiting.
export async function deleteAndScrub<Result>(
  database: Database,
  deletion: (orm: Orm) => Promise<Result>,
): Promise<Result> {
  const result = await database.transact(async (orm) => {
    await markScrubDue(orm);
    return deletion(orm);
  });
  await scrubUpTo(database, QUICK_SCRUB_BYTES);
  return result;
}

// Does any scrub that was put off. Call it when the app leaves the screen. It never rejects.
export function scrubJournal(database: Database): Promise<void> {
  return scrubUpTo(database, Infinity);
}
