// expo-secure-store in memory.
interface Options {
  keychainAccessible?: number;
}

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

export const fakeSecureStore = {
  items: new Map<string, { value: string } & Options>(),
  /** As on an iPhone that has not been unlocked: every call fails. */
  isLocked: false,
  reset(): void {
    this.items.clear();
    this.isLocked = false;
  },
};

function openKeychain(): typeof fakeSecureStore.items {
  if (fakeSecureStore.isLocked)
    throw new Error("User interaction is not allowed.");
  return fakeSecureStore.items;
}

export async function getItemAsync(key: string): Promise<string | null> {
  return openKeychain().get(key)?.value ?? null;
}

export async function setItemAsync(
  key: string,
  value: string,
  options?: Options,
): Promise<void> {
  openKeychain().set(key, { value, ...options });
}

export async function deleteItemAsync(key: string): Promise<void> {
  openKeychain().delete(key);
}
