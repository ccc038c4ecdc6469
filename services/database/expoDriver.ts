import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { Driver } from "./driver";

const FILE_NAME = "journal.db";

// Opens the journal's file through expo-sqlite's async API, the only one that works on web.
export async function openExpoDriver(directory?: string): Promise<Driver> {
  // A cached connection would keep the key of an earlier attempt.
  const options = { useNewConnection: true };
  const connection = await openDatabaseAsync(FILE_NAME, options, directory);
  return {
    exec: (sql) => connection.execAsync(sql),
    async rows(sql, params) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return (await result.getAllAsync()) as unknown[][];
      } finally {
        // Finalizing repeats a failed statement's error, and would hide its message.
        await statement.finalizeAsync().catch(() => {});
      }
    },
    close: () => connection.closeAsync(),
  };
}

// Deletes the journal's file, if there is one.
export async function deleteJournalFile(directory?: string): Promise<void> {
  try {
    await deleteDatabaseAsync(FILE_NAME, directory);
  } catch (error) {
    if (!/not found/i.test(String(error))) throw error;
  }
}
