// expo-sqlite's async API over a real cipher build of SQLite, on real files.
import { existsSync, rmSync } from "node:fs";
import { join } from "node:path";

import type { Driver, SqlValue } from "@/services/database/driver";

import { openNodeDriver } from "../databaseDriver";
import { makeFolder, removeFolder } from "../databaseFiles";

let folder: string | null = null;
const connections = new Set<Driver>();

export const fakeSqlite = {
  /** False for a build without SQLCipher, which ignores the key. */
  hasCipher: true,
  /** While set, a statement that matches fails with SQLite's wording. */
  failure: null as { statement: RegExp; message: string } | null,
  /** The folder that stands for every directory on the phone. */
  folder(): string {
    return (folder ??= makeFolder());
  },
  /** Uninstalls: closes every connection and removes every file. */
  reset(): void {
    for (const driver of connections) void driver.close();
    connections.clear();
    if (folder) removeFolder(folder);
    folder = null;
    this.hasCipher = true;
    this.failure = null;
  },
};

function failIfAsked(sql: string): void {
  const { failure } = fakeSqlite;
  if (failure?.statement.test(sql)) throw new Error(failure.message);
}

// The phones bind text as C strings in UTF-8.
function bind(value: SqlValue): SqlValue {
  return typeof value === "string"
    ? value.toWellFormed().replace(/\0.*/s, "")
    : value;
}

async function query(
  driver: Driver,
  sql: string,
  params: SqlValue[],
): Promise<unknown[][]> {
  failIfAsked(sql);
  // The Node build has the cipher but not this pragma.
  if (sql === "PRAGMA cipher_version")
    return fakeSqlite.hasCipher ? [["4.7.0 community"]] : [];
  return driver.rows(sql, params.map(bind));
}

export async function openDatabaseAsync(name: string) {
  const driver = openNodeDriver(join(fakeSqlite.folder(), name));
  connections.add(driver);
  return {
    async execAsync(sql: string) {
      failIfAsked(sql);
      if (fakeSqlite.hasCipher || !sql.startsWith("PRAGMA key"))
        await driver.exec(sql);
    },
    async prepareAsync(sql: string) {
      return {
        async executeForRawResultAsync(params: SqlValue[]) {
          const rows = await query(driver, sql, params);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      };
    },
    closeAsync() {
      connections.delete(driver);
      return driver.close();
    },
  };
}

export async function deleteDatabaseAsync(name: string): Promise<void> {
  const path = join(fakeSqlite.folder(), name);
  if (connections.size > 0) {
    throw new Error(
      `Unable to delete database '${name}' that is currently open.`,
    );
  }
  if (!existsSync(path)) throw new Error(`Database '${name}' not found`);
  rmSync(path);
}
