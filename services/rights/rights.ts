import { ENTITLEMENT_CACHE_MS, TRIAL_ENTRIES } from "@/constants/limits";
import type { Rights } from "@/types/appState";

// Enough for a clock that was corrected after travel.
const CLOCK_TOLERANCE_MS = 24 * 60 * 60_000;

export type Structuring =
  "cloud" | "device" | "deviceForCrisis" | "deviceForAllowance";

interface StructuringFacts {
  rights: Rights;
  cloudAiEnabled: boolean;
  hasRelay: boolean;
  hasCrisisPhrase: boolean;
  now: number;
}

// Tells whether the store's last word was Premium, and is recent enough to trust.
export function hasPremium(rights: Rights, now: number): boolean {
  const age = now - rights.entitlementCheckedAt;
  // A check dated in the future means that the clock was moved back.
  return (
    rights.isPremium &&
    age >= -CLOCK_TOLERANCE_MS &&
    age <= ENTITLEMENT_CACHE_MS
  );
}

// Counts the free entries that are still to be had.
export function trialEntriesLeft(rights: Rights): number {
  return Math.max(0, TRIAL_ENTRIES - rights.trialEntriesUsed);
}

// Tells whether a new entry may be started.
export function canCreateEntry(rights: Rights, now: number): boolean {
  return hasPremium(rights, now) || trialEntriesLeft(rights) > 0;
}

// Counts this period's cloud structurings, as the relay last reported them.
export function aiUsed(rights: Rights, now: number): number {
  return now >= rights.aiPeriodResetsAt ? 0 : rights.aiUsedThisPeriod;
}

// Decides whether a reflection may leave the device, and if it unexpectedly stays, why.
export function chooseStructuring({
  rights,
  cloudAiEnabled,
  hasRelay,
  hasCrisisPhrase,
  now,
}: StructuringFacts): Structuring {
  if (!cloudAiEnabled || !hasRelay || !canCreateEntry(rights, now)) {
    return "device";
  }
  // Comes first: someone in crisis should not be reading about an allowance.
  if (hasCrisisPhrase) return "deviceForCrisis";

  const isAllowanceSpent =
    hasPremium(rights, now) && aiUsed(rights, now) >= rights.aiAllowance;
  return isAllowanceSpent ? "deviceForAllowance" : "cloud";
}
