import { getRandomValues } from "expo-crypto";

import type { Database } from "@/services/database/database";
import {
  exportEntries,
  type OnProgress,
} from "@/services/database/tables/transfer";

import { packContainer, SALT_BYTES } from "./container";
import { createSealer } from "./seal";

export interface BackupOptions {
  code: string;
  onProgress?: OnProgress;
}

// Makes the bytes of an encrypted backup. It holds entries only: no settings or rights.
export async function createBackup(
  database: Database,
  { code, onProgress = () => {} }: BackupOptions,
): Promise<Uint8Array> {
  const salt = getRandomValues(new Uint8Array(SALT_BYTES));
  const { seal } = await createSealer(code, salt);
  const batches: Uint8Array[] = [];
  let entryCount = 0;
  await exportEntries(
    database,
    async (batch) => {
      entryCount += batch.length;
      batches.push(await seal(JSON.stringify(batch), batches.length + 1));
    },
    onProgress,
  );
  const manifest = await seal(JSON.stringify({ entryCount }), 0);
  return packContainer({ salt, frames: [manifest, ...batches] });
}
