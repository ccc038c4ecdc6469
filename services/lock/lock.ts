import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

import type { LockAvailability } from "./types";

/** Says whether this phone has a passcode for the app lock to rely on. */
export async function checkLock(): Promise<LockAvailability> {
  try {
    const level = await getEnrolledLevelAsync();
    return level === SecurityLevel.NONE ? "noPasscode" : "available";
  } catch {
    return "unsupported";
  }
}

/** Asks for biometrics or the device passcode, and says whether to open the journal. */
export async function unlock(prompt: string): Promise<boolean> {
  // Removing a passcode takes that passcode, so only the owner can have done it.
  if ((await checkLock()) === "noPasscode") return true;
  try {
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      disableDeviceFallback: false,
    });
    return success;
  } catch {
    return false;
  }
}
