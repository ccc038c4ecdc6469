import { randomUUID } from "expo-crypto";
import { newEntry } from "@/services/record/newEntry";
import { hasPremium } from "@/services/rights/rights";
import { draftActions } from "./draft";
import { selectLanguage } from "./settings";
import type { AppThunk } from "./store";

export function startDraft(): AppThunk<void> {
  return (dispatch, getState) => {
    const createdAt = Date.now();
    const isPremium = hasPremium(getState().rights, createdAt);
    dispatch(
      draftActions.draftOpened(
        newEntry({
          id: randomUUID(),
          createdAt,
          language: selectLanguage(getState()),
          countsAgainst: isPremium ? "premium" : "trial",
        }),
      ),
    );
  };
}
