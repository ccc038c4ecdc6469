import { getTimezone } from "countries-and-timezones";
import helplines from "./helplines.json";

export interface CountryHelp {
  emergency: {
    kind: "emergencyNumber" | "ambulance" | "police";
    phone: string;
  }[];
  lines: {
    name: string;
    phone: string;
    display: string;
    isAllDay: boolean;
    spokenLanguage?: string;
  }[];
}

export const OTHER_COUNTRY = "other";
export const HELP_BY_COUNTRY = helplines as Record<string, CountryHelp>;

// Where the person is. The time zone knows better than the locale, which stays "US" on many phones abroad.
export function guessCountry(
  timeZone: string | null,
  region: string | null,
): string {
  const countries: string[] = getTimezone(timeZone ?? "")?.countries ?? [];
  // Neighbours can share a zone, and then the region tells them apart.
  const country =
    countries.find((code) => code === region) ?? countries[0] ?? region;
  return country && country in HELP_BY_COUNTRY ? country : OTHER_COUNTRY;
}
