import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { loadFonts } from "@/services/device/fonts";
import { hideFromAppSwitcher } from "@/services/lock/screenPrivacy";
import { launch, type Launch } from "@/store/launch";

void preventAutoHideAsync();

// Opens the journal behind the splash screen.
export function useLaunch(): { state: Launch; relaunch: () => Promise<void> } {
  const [state, setState] = useState<Launch>({ phase: "opening" });
  const isOpening = state.phase === "opening";

  useEffect(() => {
    void launch(setState);
    void hideFromAppSwitcher();
  }, []);

  useEffect(() => {
    if (isOpening) return;
    hide();
    loadFonts();
  }, [isOpening]);

  return { state, relaunch: () => launch(setState) };
}
