const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

// Gives the relay's base address, or null if text would travel unencrypted.
export function parseRelayUrl(setting: string | undefined): string | null {
  try {
    const url = new URL(setting ?? "");
    const isPrivate =
      url.protocol === "https:" ||
      (url.protocol === "http:" && LOOPBACK_HOST.test(url.hostname));
    return isPrivate ? url.origin + url.pathname.replace(/\/+$/, "") : null;
  } catch {
    return null;
  }
}

/** Null means that this build has no Cloud AI. */
export const RELAY_URL: string | null = parseRelayUrl(
  process.env.EXPO_PUBLIC_RELAY_URL,
);
