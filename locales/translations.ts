import type { Locale } from "date-fns/locale";
import type { Language } from "@/types/language";
import * as english from "./en/strings";

export interface Translation {
  strings: Record<keyof typeof english.strings, Record<string, string>>;
  dateLocale: Locale;
}

// English is built in as the fallback. Each other language loads when it is chosen.
export const TRANSLATIONS: Partial<
  Record<Language, () => Promise<Translation>>
> = {
  en: async () => english,
  tr: () => import("./tr/strings"),
  uk: () => import("./uk/strings"),
  ru: () => import("./ru/strings"),
  sv: () => import("./sv/strings"),
  nl: () => import("./nl/strings"),
  de: () => import("./de/strings"),
  pl: () => import("./pl/strings"),
  cs: () => import("./cs/strings"),
  fr: () => import("./fr/strings"),
  ko: () => import("./ko/strings"),
  ja: () => import("./ja/strings"),
  es: () => import("./es/strings"),
  pt: () => import("./pt/strings"),
  it: () => import("./it/strings"),
};
