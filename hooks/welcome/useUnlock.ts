import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState, BackHandler } from "react-native";
import { unlock } from "@/services/lock/lock";

// Asks once by itself when the lock screen is first in view; after that, on request.
export function useUnlock(onUnlocked: () => void): () => Promise<void> {
  const { t } = useTranslation();

  async function ask(): Promise<void> {
    if (await unlock(t("lock.unlock"))) onUnlocked();
  }
  const askByItself = useEffectEvent(ask);

  useEffect(() => {
    function askIfInView(state: string): void {
      if (state !== "active") return;
      appState.remove();
      void askByItself();
    }
    const appState = AppState.addEventListener("change", askIfInView);
    // Android's Back would otherwise work the screens below the lock.
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    askIfInView(AppState.currentState);
    return () => {
      appState.remove();
      back.remove();
    };
  }, []);

  return ask;
}
