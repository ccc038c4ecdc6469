import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { updateAppState } from "@/services/database/tables/appState";
import { systemLanguage } from "@/services/device/language";
import type { Settings } from "@/types/appState";
import type { Language } from "@/types/language";
import { appStateLoaded } from "./appStateLoaded";
import type { AppThunk, RootState } from "./store";

export const settingsSlice = createSlice({
  name: "settings",
  // Replaced by the stored settings as the store is made.
  initialState: {} as Settings,
  reducers: {
    settingsChanged: (
      settings,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...settings, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(appStateLoaded, (_, { payload }) => ({
      disclaimerAcceptedAt: payload.disclaimerAcceptedAt,
      cloudAiEnabled: payload.cloudAiEnabled,
      languageOverride: payload.languageOverride,
      speakingLanguage: payload.speakingLanguage,
      crisisCountry: payload.crisisCountry,
      isLockEnabled: payload.isLockEnabled,
      lastBackupAt: payload.lastBackupAt,
      installId: payload.installId,
    })),
});

export const { settingsChanged } = settingsSlice.actions;

export function selectLanguage({ settings }: RootState): Language {
  return settings.languageOverride ?? systemLanguage();
}

// Stores first, so that a switch never shows a choice that a restart would forget.
export function changeSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _, database) => {
    await updateAppState(database, changes);
    dispatch(settingsChanged(changes));
  };
}
