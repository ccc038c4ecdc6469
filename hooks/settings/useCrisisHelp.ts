import { openURL } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { useAttempt } from "@/hooks/useAttempt";
import countryNames from "@/locales/countries.json";
import {
  guessCountry,
  HELP_BY_COUNTRY,
  OTHER_COUNTRY,
  type CountryHelp,
} from "@/services/crisis/helplines";
import type { Language } from "@/types/language";

interface CrisisHelp {
  country: string;
  countries: { value: string; label: string }[];
  /** Undefined for a country that we lack. */
  help: CountryHelp | undefined;
  hasCallFailed: boolean;
  call: (phone: string) => Promise<void>;
}

export function useCrisisHelp(chosenCountry: string | null): CrisisHelp {
  const { t, i18n } = useTranslation();
  const { hasFailed, attempt } = useAttempt();
  const language = i18n.language as Language;
  const country =
    chosenCountry ??
    guessCountry(getCalendars()[0].timeZone, getLocales()[0].regionCode);
  const listed = Object.entries(countryNames[language])
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => a.label.localeCompare(b.label, language));
  return {
    country,
    countries: [
      ...listed,
      { value: OTHER_COUNTRY, label: t("crisis.otherCountry") },
    ],
    help: HELP_BY_COUNTRY[country],
    hasCallFailed: hasFailed,
    call: (phone) => attempt(() => openURL(`tel:${phone}`)),
  };
}
