import { completeEntry, saveEntry } from "@/services/database/tables/entries";
import { canComplete } from "@/services/record/record";
import { detectLanguage } from "@/services/text/detectLanguage";
import type { Entry } from "@/types/record";
import { draftActions, selectEntry, selectIsUnsaved } from "./draft";
import { rightsChanged } from "./rights";
import type { AppThunk } from "./store";

export type Completion = "completed" | "needsContent" | "trialSpent" | "failed";

// The draft as it should be stored: in the language that it turns out to be written in.
function settleDraft(): AppThunk<Entry> {
  return (dispatch, getState) => {
    const { rawText, situation, thoughts, language } = selectEntry(getState());
    const written = [rawText, situation, ...thoughts.map(({ text }) => text)];
    dispatch(
      draftActions.entryChanged({
        language: detectLanguage(written.join("\n"), language),
      }),
    );
    return selectEntry(getState());
  };
}

// Stores the draft if it has changed, and tells whether it is now safe.
export function saveDraft(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, database) => {
    if (!selectIsUnsaved(getState())) return true;
    const entry = dispatch(settleDraft());
    try {
      await saveEntry(database, { ...entry, updatedAt: Date.now() });
      dispatch(draftActions.draftSaved(entry));
      return true;
    } catch {
      dispatch(draftActions.saveFailed());
      return false;
    }
  };
}

export function completeDraft(): AppThunk<Promise<Completion>> {
  return async (dispatch, getState, database) => {
    const entry = dispatch(settleDraft());
    if (!canComplete(entry)) return "needsContent";
    try {
      const now = Date.now();
      const { isCompleted, trialEntriesUsed } = await completeEntry(
        database,
        { ...entry, updatedAt: now },
        now,
      );
      dispatch(draftActions.draftSaved(entry));
      dispatch(rightsChanged({ trialEntriesUsed }));
      return isCompleted ? "completed" : "trialSpent";
    } catch {
      dispatch(draftActions.saveFailed());
      return "failed";
    }
  };
}
