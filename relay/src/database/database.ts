import { createHmac, randomBytes } from "node:crypto";
import type { Driver } from "./driver";
import { openPostgres } from "./postgres";
import { EXPIRING_TABLES, migrate, readMeta } from "./schema";
import { openSqlite } from "./sqlite";

export interface Database extends Driver {
  /** The only form in which an id or an address is stored. */
  hash(name: string): string;
}

// Opens a file path or a postgres:// address, ready for use.
export async function openDatabase(
  url: string,
  givenSecret?: string,
): Promise<Database> {
  const driver = /^postgres(ql)?:\/\//.test(url)
    ? openPostgres(url)
    : openSqlite(url);
  try {
    // Instances that start together take turns, and so agree on the secret.
    const secret = await driver.transaction(["schema"], async (query) => {
      await migrate(query);
      return (
        givenSecret ??
        readMeta(query, "hash_secret", randomBytes(32).toString("hex"))
      );
    });
    return {
      ...driver,
      hash: (name) =>
        createHmac("sha256", secret).update(name).digest("base64url"),
    };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

// Deletes every row whose time has passed.
export async function sweepExpired(
  database: Database,
  now: number,
): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= ?`, [now]);
  }
}
