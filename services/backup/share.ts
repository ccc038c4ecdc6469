import { lightFormat } from "date-fns/lightFormat";

import type { Database } from "@/services/database/database";
import { shareFile } from "@/services/export/shareFile";

import { createBackup, type BackupOptions } from "./create";

// Makes a backup and hands it to the share sheet. The caller records `lastBackupAt`.
export async function shareBackup(
  database: Database,
  { now, ...options }: BackupOptions & { now: number },
): Promise<void> {
  await shareFile({
    name: `journal-backup-${lightFormat(now, "yyyy-MM-dd")}.cbtjournal`,
    mimeType: "application/octet-stream",
    content: await createBackup(database, options),
  });
}
