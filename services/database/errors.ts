export type StorageFailure =
  | "keyUnreadable"
  | "damaged"
  | "newerVersion"
  | "diskFull"
  | "cipherMissing"
  | "unknown";

/** Carries a reason and nothing else: no cause, query or journal text. */
export class StorageError extends Error {
  readonly reason: StorageFailure;

  constructor(reason: StorageFailure) {
    super(`Storage failed: ${reason}`);
    this.name = "StorageError";
    this.reason = reason;
  }
}

// Reduces any failure to its reason. SQLite's wording is the same on every platform.
export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const { cause, message = "" } = Object(error) as Partial<Error>;
  // Drizzle's own message quotes the parameters, so only its cause is read.
  if (cause && message.startsWith("Failed query")) return toStorageError(cause);
  if (/disk is full|no space left|quota/i.test(message)) {
    return new StorageError("diskFull");
  }
  const isDamaged =
    /malformed|not a database|corrupt|no such (table|column)/i.test(message);
  return new StorageError(isDamaged ? "damaged" : "unknown");
}
