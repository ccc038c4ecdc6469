import Database from "better-sqlite3";
import type { Driver } from "./driver";

// Opens a SQLite file, creating it if need be.
export function openSqlite(path: string): Driver {
  const database = new Database(path);
  // A power cut may then forget the last few charges, but no request waits for the disk.
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = NORMAL");
  const statements = new Map<string, Database.Statement>();
  let tail: Promise<unknown> = Promise.resolve();

  // Runs one statement, prepared only the first time.
  async function run<Row>(
    sql: string,
    parameters: unknown[] = [],
  ): Promise<Row[]> {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    if (statement.reader) return statement.all(parameters) as Row[];
    statement.run(parameters);
    return [];
  }

  // There is one connection, so nothing may slip into another's transaction.
  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = tail.then(work);
    tail = result.catch(() => {});
    return result;
  }

  return {
    query: (sql, parameters) => enqueue(() => run(sql, parameters)),
    // An immediate transaction locks the whole file, which covers any named lock.
    transaction: (_locks, work) =>
      enqueue(async () => {
        await run("BEGIN IMMEDIATE");
        try {
          const result = await work(run);
          await run("COMMIT");
          return result;
        } finally {
          if (database.inTransaction) await run("ROLLBACK");
        }
      }),
    close: () => enqueue(async () => void database.close()),
  };
}
