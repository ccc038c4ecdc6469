import type { LockAvailability } from "./types";

/** A browser has no device passcode to ask for. */
export async function checkLock(): Promise<LockAvailability> {
  return "unsupported";
}

/** The lock cannot be turned on in a browser, so nothing is ever locked. */
export async function unlock(_prompt: string): Promise<boolean> {
  return true;
}
