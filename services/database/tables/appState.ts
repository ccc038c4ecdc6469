import { MONTHLY_AI_ALLOWANCE } from "@/constants/limits";
import type { AppState } from "@/types/appState";

import type { Database, Orm } from "../database";
import { appStateTable } from "../schema/appState";

// The state of a fresh install.
export function initialAppState(installId: string): AppState {
  return {
    installId,
    disclaimerAcceptedAt: null,
    cloudAiEnabled: false,
    languageOverride: null,
    speakingLanguage: null,
    crisisCountry: null,
    isLockEnabled: false,
    lastBackupAt: null,
    trialEntriesUsed: 0,
    isPremium: false,
    entitlementCheckedAt: 0,
    aiUsedThisPeriod: 0,
    aiAllowance: MONTHLY_AI_ALLOWANCE,
    aiPeriodResetsAt: 0,
  };
}

// Reads the single row, creating it on first use.
export async function ensureAppState(
  orm: Orm,
  createId: () => string,
): Promise<AppState> {
  const stored = await orm.select().from(appStateTable).get();
  if (stored) return stored;
  const state = initialAppState(createId());
  await orm.insert(appStateTable).values(state);
  return state;
}

// Reads the settings and rights.
export function readAppState(database: Database): Promise<AppState> {
  return database.run((orm) => ensureAppState(orm, database.createId));
}

// Changes the given fields and leaves the others.
export function updateAppState(
  database: Database,
  changes: Partial<AppState>,
): Promise<void> {
  return database.run(async (orm) => {
    const { installId } = await ensureAppState(orm, database.createId);
    // Drizzle refuses an update with no field, and `changes` may have none.
    await orm
      .update(appStateTable)
      .set({ ...changes, installId: changes.installId ?? installId });
  });
}
