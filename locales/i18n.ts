// Hermes has no Intl.PluralRules, and i18next gets plurals wrong without it.
import "intl-pluralrules";
import { format } from "date-fns/format";
import type { Locale } from "date-fns/locale";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Language } from "@/types/language";
import * as english from "./en/strings";
import { TRANSLATIONS } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english.strings };
    interpolationFormatTypeMap: { day: Date | number; time: Date | number };
  }
}

const dateLocales = new Map<string | undefined, Locale>();

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: english.strings } },
  initAsync: false,
  // Values are shown as text; the PDF export escapes its own.
  interpolation: { escapeValue: false },
});

for (const [name, pattern] of Object.entries({ day: "PPP", time: "p" })) {
  i18n.services.formatter?.add(name, (date: Date | number, language) =>
    format(date, pattern, { locale: dateLocales.get(language) }),
  );
}

// Loads a language's strings and shows the app in it.
export async function applyLanguage(language: Language): Promise<void> {
  const { strings, dateLocale } = await (
    TRANSLATIONS[language] ?? TRANSLATIONS.en!
  )();
  dateLocales.set(language, dateLocale);
  i18n.addResourceBundle(language, "translation", strings);
  await i18n.changeLanguage(language);
  // A browser picks its screen reader's voice and its fonts by this.
  globalThis.document?.documentElement.setAttribute("lang", language);
}
