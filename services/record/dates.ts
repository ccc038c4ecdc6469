import type { TFunction } from "i18next";
import type { Entry } from "@/types/record";

type Dated = Pick<Entry, "createdAt" | "utcOffsetMinutes">;

// What the clock on the wall showed where the entry was written, with no zone.
function wallClock({ createdAt, utcOffsetMinutes }: Dated): string {
  const shifted = new Date(createdAt + utcOffsetMinutes * 60_000);
  return shifted.toISOString().slice(0, -1);
}

// The entry's own day as YYYY-MM-DD, whatever zone the phone is in now.
export function entryDay(entry: Dated): string {
  return wallClock(entry).slice(0, 10);
}

// The entry's own date and time in the app's language.
export function formatEntryDate(entry: Dated, t: TFunction): string {
  return t("record.date", { date: new Date(wallClock(entry)) });
}
