import type { Locale } from "date-fns/locale";
import type { Language } from "@/types/language";
import * as english from "./en/strings";

interface Translation {
  strings: Record<string, Record<string, string>>;
  dateLocale: Locale;
}

export async function loadTranslation(
  _language: Language,
): Promise<Translation> {
  return english;
}
