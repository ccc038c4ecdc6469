import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { AppState } from "react-native";
import { applyLanguage, i18n } from "@/locales/i18n";
import { billing } from "@/services/billing/billing";
import { systemLanguage } from "@/services/device/language";
import { sweepExports } from "@/services/export/sweep";
import { sweepAudioFiles } from "@/services/speech/speech";
import { refreshEntitlement } from "@/store/entitlement";
import { mirrorEntitlement } from "@/store/rights";
import { useAppDispatch, useAppSelector } from "./useStore";

// What the app does by itself: clears leftovers, and follows the app store and the phone's language.
export function useUpkeep(): void {
  const dispatch = useAppDispatch();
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
    });
    sweepAudioFiles();
    catchUp();
    return () => {
      stopWatching();
      subscription.remove();
    };
  }, [dispatch]);
}
