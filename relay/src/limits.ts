import type { Usage } from "../../types/relay";
import type { Limit } from "./database/counters";
import { DAY_MS, startOfNextDay, startOfNextMonth } from "./periods";
import { Refusal } from "./refusal";
import type { LimitSettings } from "./settings";
import type { Subscriber } from "./stores/subscribers";

export const MONTHLY_ALLOWANCE = 60;
/** More than the trial's two entries, so that an abandoned draft costs nothing. */
export const TRIAL_REQUESTS = 5;
const TRIAL_MEMORY_MS = 10 * 365 * DAY_MS;

/** The first limit is the client's own, and is the one reported to it. */
export type Limits = [Limit, ...Limit[]];

// Describes a count as the app shows it.
export function describeUsage(
  used: number,
  allowance: number,
  now: number,
): Usage {
  return { used, allowance, resetsAt: startOfNextMonth(now) };
}

// Builds a limit that starts again at midnight. The day is hashed in, so days cannot be linked.
function dailyLimit(name: string, max: number, now: number): Limit {
  const expiresAt = startOfNextDay(now);
  return {
    name: `${name}:${expiresAt}`,
    max,
    expiresAt,
    refuse: () => new Refusal("daily_limit"),
  };
}

// Lists the limits on a subscriber's request.
export function subscriberLimits(
  subscriber: Subscriber,
  settings: LimitSettings,
  now: number,
): Limits {
  const expiresAt = startOfNextMonth(now);
  const monthly: Limit = {
    name: `subscriber:${subscriber.id}:${expiresAt}`,
    max: MONTHLY_ALLOWANCE,
    expiresAt,
    refuse: (used) =>
      new Refusal("allowance_exhausted", {
        usage: describeUsage(used, MONTHLY_ALLOWANCE, now),
      }),
  };
  return subscriber.isSandbox
    ? [monthly, dailyLimit("sandbox", settings.SANDBOX_DAILY_LIMIT, now)]
    : [monthly];
}

// Lists the limits on a trial request. Anyone can invent an install, hence the wider two.
export function trialLimits(
  installId: string,
  network: string,
  settings: LimitSettings,
  now: number,
): Limits {
  return [
    {
      name: `install:${installId.toLowerCase()}`,
      max: TRIAL_REQUESTS,
      expiresAt: now + TRIAL_MEMORY_MS,
      refuse: () => new Refusal("trial_exhausted"),
    },
    dailyLimit(`network:${network}`, settings.TRIAL_ADDRESS_DAILY_LIMIT, now),
    dailyLimit("trials", settings.TRIAL_DAILY_LIMIT, now),
  ];
}
