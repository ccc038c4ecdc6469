// expo-screen-capture, on whichever phone Platform names.
//   jest.mock("expo-screen-capture", () => require("@/testing/fakes/expoScreenCapture"));
import { Platform } from "react-native";

function defaults() {
  return { hasWindow: true, switcherBlur: 0, isCaptureBlocked: false };
}

export const fakeScreenCapture = {
  ...defaults(),

  /** Call it before each test. */
  reset() {
    Object.assign(fakeScreenCapture, defaults());
  },
};

export async function enableAppSwitcherProtectionAsync(blurIntensity = 0.5) {
  if (Platform.OS !== "ios") throw new Error("Not available on this platform");
  fakeScreenCapture.switcherBlur = blurIntensity;
}

export async function preventScreenCaptureAsync() {
  if (!fakeScreenCapture.hasWindow) throw new Error("The activity is missing");
  fakeScreenCapture.isCaptureBlocked = true;
}
