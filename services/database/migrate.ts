import { inTransaction, type Driver } from "./driver";
import { StorageError } from "./errors";
import generated from "./migrations/migrations";

/** drizzle-kit's scripts, oldest first. A file's version is how many it has had. */
export const MIGRATIONS: string[] = Object.values(generated.migrations);

// Brings the file up to date, one transaction per migration.
export async function migrate(
  driver: Driver,
  migrations: string[],
): Promise<void> {
  const [row] = await driver.rows("PRAGMA user_version", []);
  const version = Number(row?.[0]);
  if (version > migrations.length) throw new StorageError("newerVersion");
  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(driver, () =>
      driver.exec(`${script}\n; PRAGMA user_version = ${index + 1}`),
    );
  }
}
