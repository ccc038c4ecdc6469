import { createAction } from "@reduxjs/toolkit";
import type { AppState } from "@/types/appState";

/** The stored state was read at launch, or reset by "Delete all data". */
export const appStateLoaded = createAction<AppState>("appStateLoaded");
