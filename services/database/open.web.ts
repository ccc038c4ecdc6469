import { connect, whileDisconnected } from "./connection";
import type { Database } from "./database";
import { deleteJournalFile, openExpoDriver } from "./expoDriver";

const LOCK_NAME = "journal";
// A reloaded page can start before the browser has freed its predecessor's lock.
const HANDOVER_MS = 300;

let isLockHeld = false;

// Waits until no other tab has the journal, then keeps it until this tab closes.
async function holdLock(onOpenElsewhere: () => void): Promise<void> {
  if (isLockHeld) return;
  const notice = setTimeout(onOpenElsewhere, HANDOVER_MS);
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  }).finally(() => clearTimeout(notice));
  isLockHeld = true;
}

// Opens the journal, which the browser's file system gives to one tab at a time.
export function openJournal(onOpenElsewhere: () => void): Promise<Database> {
  return connect(async () => {
    await holdLock(onOpenElsewhere);
    return openExpoDriver();
  });
}

// Deletes the journal for good. Call it only once the person has confirmed.
export function discardUnreadableJournal(): Promise<void> {
  return whileDisconnected(deleteJournalFile);
}
