import SQLite from "better-sqlite3-multiple-ciphers";

import type { Driver } from "@/services/database/driver";

// The addon's errors come from another realm, where Jest's matchers miss them.
async function attempt<Result>(work: () => Result): Promise<Result> {
  try {
    return work();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

// Opens SQLite under Node. Once given a key, it writes SQLCipher 4's format.
export function openNodeDriver(path: string): Driver {
  const connection = new SQLite(path);
  connection.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  return {
    exec: (sql) => attempt(() => void connection.exec(sql)),
    rows: (sql, params) =>
      attempt(() => {
        const statement = connection.prepare(sql);
        if (statement.reader) return statement.raw().all(params) as unknown[][];
        statement.run(params);
        return [];
      }),
    close: () => attempt(() => void connection.close()),
  };
}

// Every row of every table, under the table's name.
export async function dumpTables(
  driver: Pick<Driver, "rows">,
): Promise<Record<string, unknown[]>> {
  const dump: Record<string, unknown[]> = {};
  const tables = await driver.rows(
    "select name from sqlite_master where type = 'table'",
    [],
  );
  for (const [name] of tables)
    dump[String(name)] = await driver.rows(`select * from "${name}"`, []);
  return dump;
}
