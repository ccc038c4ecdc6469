import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
  type Store,
} from "@reduxjs/toolkit";
import type { Database } from "@/services/database/database";
import type { AppState } from "@/types/appState";
import { appStateLoaded } from "./appStateLoaded";
import { draftSlice } from "./draft";
import { rightsSlice } from "./rights";
import { settingsSlice } from "./settings";

const reducer = combineSlices(settingsSlice, rightsSlice, draftSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Database, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Database,
  UnknownAction
>;
export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  database: Database;
};

export function createStore(database: Database, appState: AppState): AppStore {
  const store = configureStore({
    reducer,
    // The state holds the open draft, which no browser extension should see.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: database },
        serializableCheck: false,
      }),
  });
  store.dispatch(appStateLoaded(appState));
  return { ...store, database };
}
