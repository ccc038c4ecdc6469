import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Language } from "@/types/language";

import { flag } from "./columns";

/** Holds a single row. */
export const appStateTable = sqliteTable("appState", {
  installId: text().notNull(),
  disclaimerAcceptedAt: integer(),
  cloudAiEnabled: flag(),
  languageOverride: text().$type<Language>(),
  speakingLanguage: text().$type<Language>(),
  crisisCountry: text(),
  isLockEnabled: flag(),
  lastBackupAt: integer(),
  trialEntriesUsed: integer().notNull(),
  isPremium: flag(),
  entitlementCheckedAt: integer().notNull(),
  aiUsedThisPeriod: integer().notNull(),
  aiAllowance: integer().notNull(),
  aiPeriodResetsAt: integer().notNull(),
});

/** At most one row. Apart from appState, so that it never enters the store. */
export const recoveryCodeTable = sqliteTable("recoveryCode", {
  code: text().notNull(),
});
