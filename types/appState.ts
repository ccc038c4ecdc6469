import type { Language } from "./language";

export interface Settings {
  disclaimerAcceptedAt: number | null;
  cloudAiEnabled: boolean;
  languageOverride: Language | null;
  speakingLanguage: Language | null;
  /** ISO 3166 code chosen in the crisis help picker, or "other". */
  crisisCountry: string | null;
  isLockEnabled: boolean;
  lastBackupAt: number | null;
  installId: string;
}

export interface Rights {
  trialEntriesUsed: number;
  isPremium: boolean;
  entitlementCheckedAt: number;
  aiUsedThisPeriod: number;
  aiAllowance: number;
  aiPeriodResetsAt: number;
}

export type AppState = Settings & Rights;
