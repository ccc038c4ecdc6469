import { getLocales } from "expo-localization";

import type { Language } from "@/types/language";

const USUAL_TAGS: Record<Language, string> = {
  en: "en-US",
  pl: "pl-PL",
  de: "de-DE",
  fr: "fr-FR",
  es: "es-ES",
  it: "it-IT",
  pt: "pt-BR",
  nl: "nl-NL",
  sv: "sv-SE",
  cs: "cs-CZ",
  uk: "uk-UA",
  ru: "ru-RU",
  tr: "tr-TR",
  ja: "ja-JP",
  ko: "ko-KR",
};

/** Lists a language's likely tags: the device's own regional variants, then the usual one. */
export function preferredTags(language: Language): string[] {
  const locales = getLocales();
  const regions = [
    ...locales
      .filter((locale) => locale.languageCode === language)
      .map((locale) => locale.languageRegionCode),
    ...locales.map((locale) => locale.regionCode),
  ];
  const ownTags = regions
    .filter(Boolean)
    .map((region) => `${language}-${region}`);
  return [...new Set([...ownTags, USUAL_TAGS[language]])];
}

/** Picks a language's tags out of those a recognizer offers, best first. */
export function rankTags(language: Language, offered: string[]): string[] {
  const preferred = preferredTags(language).filter((tag) =>
    offered.includes(tag),
  );
  const variants = offered.filter((tag) => tag.split("-")[0] === language);
  return [...new Set([...preferred, ...variants])];
}
