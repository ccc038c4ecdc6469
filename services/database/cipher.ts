import { getRandomValues } from "expo-crypto";
import * as SecureStore from "expo-secure-store";

import type { Driver } from "./driver";
import { StorageError, toStorageError } from "./errors";
import { toHex } from "./hex";

const KEY_NAME = "journalKey";
const KEY_BYTES = 32;
const KEY_OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

// Reports a key that the phone would not give, take or accept.
function failOnKey(): never {
  throw new StorageError("keyUnreadable");
}

// Keys a new connection, and proves that the cipher is on and the key fits.
export async function unlock(driver: Driver): Promise<void> {
  const storedKey = await SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS).catch(
    failOnKey,
  );
  // Not getRandomBytes, which uses Math.random in development builds.
  const key = storedKey ?? toHex(getRandomValues(new Uint8Array(KEY_BYTES)));
  await driver.exec(`PRAGMA key = "x'${key}'"`);

  // Plain SQLite ignores the key without a word, and would write plain text.
  const [cipherVersion] = await driver.rows("PRAGMA cipher_version", []);
  if (!cipherVersion?.[0]) throw new StorageError("cipherMissing");

  try {
    await driver.rows("SELECT count(*) FROM sqlite_master", []);
  } catch (error) {
    if (/not a database/i.test(String(error))) failOnKey();
    throw toStorageError(error);
  }

  // Only an empty file accepts a new key, so this never replaces one in use.
  if (storedKey === null) {
    await SecureStore.setItemAsync(KEY_NAME, key, KEY_OPTIONS).catch(failOnKey);
  }
}

// Removes the key, so that the next open makes a new one.
export function forgetKey(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY_NAME, KEY_OPTIONS);
}
