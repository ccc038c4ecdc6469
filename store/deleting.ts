import { deleteEntry } from "@/services/database/tables/entries";
import { wipeJournal } from "@/services/database/tables/wipe";
import { sweepExports } from "@/services/export/sweep";
import { sweepAudioFiles } from "@/services/speech/speech";
import { appStateLoaded } from "./appStateLoaded";
import { draftActions } from "./draft";
import { refreshEntitlement } from "./entitlement";
import type { AppThunk } from "./store";

// Deletes an entry, and the exports in which its words may linger.
export function removeEntry(id: string): AppThunk {
  return async (dispatch, _, database) => {
    await deleteEntry(database, id);
    dispatch(draftActions.draftClosed());
    await sweepExports("all");
  };
}

export function deleteAllData(): AppThunk {
  return async (dispatch, _, database) => {
    await sweepExports("all");
    sweepAudioFiles();
    dispatch(appStateLoaded(await wipeJournal(database)));
    void dispatch(refreshEntitlement());
  };
}
