import { useCallback, useState } from "react";
import { useRead, type Read } from "@/hooks/useRead";
import { useAppStore } from "@/hooks/useStore";
import { BackupError } from "@/services/backup/errors";
import { shareBackup } from "@/services/backup/share";
import {
  readRecoveryCode,
  saveRecoveryCode,
} from "@/services/database/tables/recoveryCode";
import { changeSettings } from "@/store/settings";

interface Backup {
  /** Null until a code has been confirmed. */
  code: Read<string | null>;
  isReplacing: boolean;
  /** From 0 to 100 while a file is being made. */
  percent: number | null;
  outcome: "created" | "failed" | "tooLarge" | null;
  replaceCode: () => void;
  keepCode: (code: string) => Promise<void>;
  create: (code: string) => Promise<void>;
}

export function useBackup(): Backup {
  const { database, dispatch } = useAppStore();
  const code = useRead(
    useCallback(() => readRecoveryCode(database), [database]),
  );
  const [isReplacing, setIsReplacing] = useState(false);
  const [percent, setPercent] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<Backup["outcome"]>(null);

  async function keepCode(newCode: string): Promise<void> {
    await saveRecoveryCode(database, newCode);
    await code.refresh();
    setIsReplacing(false);
  }

  async function create(currentCode: string): Promise<void> {
    const now = Date.now();
    setOutcome(null);
    try {
      await shareBackup(database, {
        code: currentCode,
        now,
        onProgress: (part) => setPercent(Math.round(part * 100)),
      });
      await dispatch(changeSettings({ lastBackupAt: now }));
      setOutcome("created");
    } catch (error) {
      setOutcome(
        error instanceof BackupError && error.reason === "tooLarge"
          ? "tooLarge"
          : "failed",
      );
    }
    setPercent(null);
  }

  return {
    code,
    isReplacing,
    percent,
    outcome,
    replaceCode: () => setIsReplacing(true),
    keepCode,
    create,
  };
}
