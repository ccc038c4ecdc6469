import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Entitlement } from "@/services/billing/types";
import { updateAppState } from "@/services/database/tables/appState";
import type { Rights } from "@/types/appState";
import { appStateLoaded } from "./appStateLoaded";
import type { AppThunk } from "./store";

export const rightsSlice = createSlice({
  name: "rights",
  // Replaced by the stored rights as the store is made.
  initialState: {} as Rights,
  reducers: {
    rightsChanged: (rights, { payload }: PayloadAction<Partial<Rights>>) => ({
      ...rights,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(appStateLoaded, (_, { payload }) => ({
      trialEntriesUsed: payload.trialEntriesUsed,
      isPremium: payload.isPremium,
      entitlementCheckedAt: payload.entitlementCheckedAt,
      aiUsedThisPeriod: payload.aiUsedThisPeriod,
      aiAllowance: payload.aiAllowance,
      aiPeriodResetsAt: payload.aiPeriodResetsAt,
    })),
});

export const { rightsChanged } = rightsSlice.actions;

// Mirrors what the app store or the relay said. They will say it again, so a failed write can pass.
export function mirrorRights(changes: Partial<Rights>): AppThunk {
  return async (dispatch, _, database) => {
    dispatch(rightsChanged(changes));
    await updateAppState(database, changes).catch(() => {});
  };
}

export function mirrorEntitlement({
  isPremium,
  checkedAt,
}: Entitlement): AppThunk {
  return mirrorRights({ isPremium, entitlementCheckedAt: checkedAt });
}
