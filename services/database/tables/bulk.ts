import { getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Orm } from "../database";

// Each statement is a round trip to a worker or a native thread, and Drizzle is
// slow to bind thousands of parameters. So sets travel as one JSON parameter.

// The condition that a column holds one of any number of values.
export function isAmong(column: SQLWrapper, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

// Inserts any number of rows in one statement.
export async function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row) =>
    columns.map(([key, column]) =>
      row[key] === null ? null : column.mapToDriverValue(row[key]),
    ),
  );
  const names = sql.raw(columns.map(([, { name }]) => `"${name}"`).join());
  const values = sql.raw(columns.map((_, at) => `value->>${at}`).join());
  await orm.run(
    sql`insert into ${table} (${names}) select ${values} from json_each(${JSON.stringify(tuples)})`,
  );
}
