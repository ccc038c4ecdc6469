import { getLocales } from "expo-localization";
import { LANGUAGES, type Language } from "@/types/language";

// The first of the phone's languages that we have, else English.
export function systemLanguage(locales = getLocales()): Language {
  const known = locales.map(({ languageCode }) =>
    LANGUAGES.find((language) => language === languageCode),
  );
  return known.find(Boolean) ?? "en";
}
