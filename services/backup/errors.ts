export type BackupFailure =
  | "wrongCode"
  | "cutOff"
  | "notABackup"
  | "newerVersion"
  | "tooLarge"
  | "damaged"
  | "unreadable";

/** Carries a reason and nothing else: no cause and no journal text. */
export class BackupError extends Error {
  readonly reason: BackupFailure;

  constructor(reason: BackupFailure) {
    super(`Backup failed: ${reason}`);
    this.name = "BackupError";
    this.reason = reason;
  }
}
