import {
  initConnection,
  purchaseUpdatedListener,
  type Purchase,
} from "expo-iap";

import { withTimeout } from "@/services/withTimeout";

export const STORE_TIMEOUT_MS = 10_000;

/** Runs a query once the store is connected, within the time limit. */
export type AskStore = <T>(query: () => Promise<T>) => Promise<T>;

// Makes the one connection to the store, opened on first use and again after a failure.
export function createConnection(
  onPurchase: (purchase: Purchase) => void,
): AskStore {
  let listener: { remove(): void } | null = null;
  let connection: Promise<void> | null = null;

  // Listens first, because the store replays unfinished purchases as it connects.
  async function connect(): Promise<void> {
    listener ??= purchaseUpdatedListener(onPurchase);
    if (!(await initConnection())) throw new Error("The store is unavailable");
  }

  return async function askStore(query) {
    try {
      connection ??= connect();
      return await withTimeout(connection.then(query), STORE_TIMEOUT_MS);
    } catch (error) {
      // Google Play drops its connection when it updates itself.
      connection = null;
      throw error;
    }
  };
}
