export const MAX_TEXT_LENGTH = 20_000;
export const MAX_RECORDING_MS = 5 * 60_000;
export const AUTOSAVE_MS = 2_000;
export const SUGGESTED_RATING = 50;
export const PAGE_SIZE = 30;

export const TRIAL_ENTRIES = 2;
export const MONTHLY_AI_ALLOWANCE = 60;
export const ENTITLEMENT_CACHE_MS = 7 * 24 * 60 * 60_000;
export const CLOUD_TIMEOUT_MS = 20_000;
