export const DAY_MS = 24 * 60 * 60_000;

// Gives the instant at which the next calendar month starts in UTC.
export function startOfNextMonth(now: number): number {
  const date = new Date(now);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1);
}

// Gives the next midnight in UTC.
export function startOfNextDay(now: number): number {
  return (Math.floor(now / DAY_MS) + 1) * DAY_MS;
}
