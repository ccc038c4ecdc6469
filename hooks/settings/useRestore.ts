import { useState } from "react";
import { BackupError, type BackupFailure } from "@/services/backup/errors";
import { pickBackupFile } from "@/services/backup/pickFile";
import type { restoreBackup } from "@/services/backup/restore";
import { StorageError } from "@/services/database/errors";

type Request = Parameters<typeof restoreBackup>[1];

/** Puts a backup into whichever journal the caller has. */
export type Restorer = (request: Request) => ReturnType<typeof restoreBackup>;

const MESSAGES = {
  wrongCode: "restore.wrongCode",
  cutOff: "restore.damaged",
  damaged: "restore.damaged",
  notABackup: "restore.notABackup",
  newerVersion: "restore.newerVersion",
  tooLarge: "restore.tooLarge",
  unreadable: "restore.unreadable",
} as const satisfies Record<BackupFailure, string>;

type Failure =
  (typeof MESSAGES)[BackupFailure] | "startup.diskFull" | "common.changeFailed";

interface Restore {
  hasFile: boolean;
  code: string;
  percent: number | null;
  failure: Failure | null;
  restoredCount: number | null;
  setCode: (code: string) => void;
  choose: () => Promise<void>;
  start: () => Promise<void>;
}

function explain(error: unknown): Failure {
  if (error instanceof BackupError) return MESSAGES[error.reason];
  return error instanceof StorageError && error.reason === "diskFull"
    ? "startup.diskFull"
    : "common.changeFailed";
}

export function useRestore(restore: Restorer): Restore {
  const [file, setFile] = useState<Uint8Array | null>(null);
  const [code, setCode] = useState("");
  const [percent, setPercent] = useState<number | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [restoredCount, setRestoredCount] = useState<number | null>(null);

  async function run(step: () => Promise<void>): Promise<void> {
    setFailure(null);
    setRestoredCount(null);
    await step().catch((error) => setFailure(explain(error)));
    setPercent(null);
  }

  async function choose(): Promise<void> {
    setFile(null);
    setFile(await pickBackupFile());
  }

  async function start(): Promise<void> {
    if (!file) return;
    const { added, updated } = await restore({
      file,
      code,
      onProgress: (part) => setPercent(Math.round(part * 100)),
    });
    setRestoredCount(added + updated);
    setFile(null);
  }

  return {
    hasFile: file !== null,
    code,
    percent,
    failure,
    restoredCount,
    setCode,
    choose: () => run(choose),
    start: () => run(start),
  };
}
