import type { Language } from "@/types/language";
import type { Lexicon } from "@/types/lexicon";

type Loader = () => Promise<{ lexicon: Lexicon }>;

// One line per language. Each is evaluated when first needed, so start-up pays for none.
const LOADERS: Partial<Record<Language, Loader>> & { en: Loader } = {
  en: () => import("./en/lexicon"),
  tr: () => import("./tr/lexicon"),
  uk: () => import("./uk/lexicon"),
  ru: () => import("./ru/lexicon"),
  ko: () => import("./ko/lexicon"),
  ja: () => import("./ja/lexicon"),
  sv: () => import("./sv/lexicon"),
  fr: () => import("./fr/lexicon"),
  nl: () => import("./nl/lexicon"),
  cs: () => import("./cs/lexicon"),
  de: () => import("./de/lexicon"),
  pl: () => import("./pl/lexicon"),
  es: () => import("./es/lexicon"),
  pt: () => import("./pt/lexicon"),
  it: () => import("./it/lexicon"),
};

// Loads what the organizer knows about a language.
export async function loadLexicon(language: Language): Promise<Lexicon> {
  const { lexicon } = await (LOADERS[language] ?? LOADERS.en)();
  return lexicon;
}
