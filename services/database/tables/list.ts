import { and, desc, getTableColumns, sql, type SQL } from "drizzle-orm";

import { PAGE_SIZE } from "@/constants/limits";
import type { EntrySummary } from "@/types/record";

import type { Database } from "../database";
import { escapeText } from "../schema/columns";
import { summariesTable } from "../schema/summaries";
import { searchWords } from "./summary";

const { words, ...cardColumns } = getTableColumns(summariesTable);
const { createdAt, id } = cardColumns;

// The condition that every searched word occurs. Unlike LIKE, instr has no wildcards.
function hasEveryWord(search: string): SQL | undefined {
  const [longest, ...others] = searchWords(search)
    .map(escapeText)
    .sort((a, b) => b.length - a.length);
  if (longest === undefined) return undefined;
  // The longest word rules out most rows before the slower test of the others.
  return sql`instr(${words}, ${longest}) and not exists (
    select 1 from json_each(${JSON.stringify(others)}) where not instr(${words}, value))`;
}

// Reads one page of the Journal, newest first, starting below `after`.
export async function listEntries(
  database: Database,
  { search, after }: { search: string; after?: EntrySummary },
): Promise<EntrySummary[]> {
  const isOlder =
    after && sql`(${createdAt}, ${id}) < (${after.createdAt}, ${after.id})`;
  const rows = await database.run((orm) =>
    orm
      .select(cardColumns)
      .from(summariesTable)
      .where(and(isOlder, hasEveryWord(search)))
      .orderBy(desc(createdAt), desc(id))
      .limit(PAGE_SIZE),
  );
  return rows.map(
    ({ topEmotionName: name, topEmotionIntensity: intensity, ...card }) => ({
      ...card,
      topEmotion:
        name === null || intensity === null ? null : { name, intensity },
    }),
  );
}
