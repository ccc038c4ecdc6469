import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { AppState, Platform } from "react-native";

const FULL_BLUR = 1;

/** Hides the app's picture in the switcher. On Android this also blocks screenshots. */
export async function hideFromAppSwitcher(): Promise<void> {
  try {
    await (Platform.OS === "ios"
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : preventScreenCaptureAsync());
  } catch {
    // Android refuses while it has no window, so try again when that may have changed.
    const subscription = AppState.addEventListener("change", () => {
      subscription.remove();
      void hideFromAppSwitcher();
    });
  }
}
