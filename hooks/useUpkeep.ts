import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { AppState } from "react-native";
import { applyLanguage, i18n } from "@/locales/i18n";
import { billing } from "@/services/billing/billing";
import { scrubJournal } from "@/services/database/tables/scrub";
import { systemLanguage } from "@/services/device/language";
import { sweepExports } from "@/services/export/sweep";
import { sweepAudioFiles } from "@/services/speech/speech";
import { refreshEntitlement } from "@/store/entitlement";
import { mirrorEntitlement } from "@/store/rights";
import { useAppSelector, useAppStore } from "./useStore";

const SCRUB_DELAY_MS = 1_000;

// What the app does by itself: clears leftovers, and follows the app store and the phone's language.
export function useUpkeep(): void {
  const { dispatch, database } = useAppStore();
  const override = useAppSelector((state) => state.settings.languageOverride);
  const phoneLanguage = systemLanguage(useLocales());
  const language = override ?? phoneLanguage;

  useEffect(() => {
    if (language !== i18n.language) applyLanguage(language).catch(() => {});
  }, [language]);

  useEffect(() => {
    function catchUp(): void {
      void dispatch(refreshEntitlement());
      void sweepExports("old");
    }
    const stopWatching = billing.watch(
      (entitlement) => void dispatch(mirrorEntitlement(entitlement)),
    );
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") catchUp();
      if (state === "background") void scrubJournal(database);
    });
    // For a scrub that the last run did not live to finish.
    const scrub = setTimeout(() => scrubJournal(database), SCRUB_DELAY_MS);
    sweepAudioFiles();
    catchUp();
    return () => {
      clearTimeout(scrub);
      stopWatching();
      subscription.remove();
    };
  }, [dispatch, database]);
}
