import { prepareJournalDirectory } from "@/modules/private-storage";

import { forgetKey, unlock } from "./cipher";
import { connect, whileDisconnected } from "./connection";
import type { Database } from "./database";
import { closeOnFailure } from "./driver";
import { deleteJournalFile, openExpoDriver } from "./expoDriver";

// Opens the encrypted journal. Only a browser can have it open elsewhere.
export function openJournal(_onOpenElsewhere: () => void): Promise<Database> {
  return connect(async () => {
    const driver = await openExpoDriver(prepareJournalDirectory());
    await closeOnFailure(driver, () => unlock(driver));
    return driver;
  });
}

// Deletes the journal and its key for good. Call it only once the person has confirmed.
export function discardUnreadableJournal(): Promise<void> {
  return whileDisconnected(async () => {
    await deleteJournalFile(prepareJournalDirectory());
    await forgetKey();
  });
}
