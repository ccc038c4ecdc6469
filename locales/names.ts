import { LANGUAGES, type Language } from "@/types/language";

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  pl: "Polski",
  de: "Deutsch",
  fr: "Français",
  es: "Español",
  it: "Italiano",
  pt: "Português (Brasil)",
  nl: "Nederlands",
  sv: "Svenska",
  cs: "Čeština",
  uk: "Українська",
  ru: "Русский",
  tr: "Türkçe",
  ja: "日本語",
  ko: "한국어",
};

export const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
