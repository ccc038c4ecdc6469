export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 under Node. */
export interface Driver {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives each row as an array of its columns. */
  rows(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

// Runs the work as one transaction: all of it is stored, or none.
export async function inTransaction<Result>(
  driver: Driver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await driver.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do it again.
    await driver.exec("ROLLBACK").catch(() => {});
    throw error;
  }
}

// Runs a driver's set-up, and closes the driver if that fails, so Retry starts clean.
export async function closeOnFailure(
  driver: Driver,
  setUp: () => Promise<void>,
): Promise<void> {
  try {
    await setUp();
  } catch (error) {
    await driver.close().catch(() => {});
    throw error;
  }
}
