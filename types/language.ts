export const LANGUAGES = [
  "en",
  "pl",
  "de",
  "fr",
  "es",
  "it",
  "pt",
  "nl",
  "sv",
  "cs",
  "uk",
  "ru",
  "tr",
  "ja",
  "ko",
] as const;

export type Language = (typeof LANGUAGES)[number];
