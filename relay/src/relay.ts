import { createAliases } from "./database/aliases";
import { openDatabase, type Database } from "./database/database";
import type { Service } from "./http/listen";
import { createModel } from "./model";
import { nameError } from "./refusal";
import { startService } from "./service";
import type { Settings } from "./settings";
import { createAppleStore } from "./stores/apple";
import { createGoogleStore } from "./stores/google";
import { createVerifier, trustProof, type Store } from "./stores/subscribers";
import { createStructuring } from "./structuring";

export interface RelayDependencies {
  /** Carries every call to Apple and Google. */
  sendToStore: typeof fetch;
  now(): number;
  log(line: string): void;
}

// Gives the stores whose subscribers are accepted, by the prefix of their ids.
function createStores(
  { apple, google, PRODUCT_ID, DEVELOPMENT_MODE }: Settings,
  database: Database,
  { sendToStore: send, now }: RelayDependencies,
): Map<string, Store> {
  const stores = new Map<string, Store>();
  if (apple) stores.set("apple", createAppleStore(apple, PRODUCT_ID, send));
  if (google) {
    const aliases = createAliases(database, now);
    stores.set(
      "google",
      createGoogleStore(google, PRODUCT_ID, { aliases, send, now }),
    );
  }
  if (DEVELOPMENT_MODE) stores.set("test", trustProof);
  return stores;
}

// Puts the relay together and starts it.
export async function startRelay(
  settings: Settings,
  dependencies: RelayDependencies,
): Promise<Service> {
  const { now, log } = dependencies;
  const database = await openDatabase(
    settings.DATABASE_URL,
    settings.HASH_SECRET,
  ).catch((error: Error) => {
    throw new Error(
      `DATABASE_URL cannot be used: ${error.message || nameError(error)}`,
    );
  });
  const stores = createStores(settings, database, dependencies);
  log(
    `Subscribers accepted from: ${[...stores.keys()].join(", ") || "no store"}`,
  );
  if (settings.DEVELOPMENT_MODE)
    log("Development mode: anyone can pass as a subscriber.");

  const structure = createStructuring(settings, {
    database,
    model: createModel(settings),
    verifySubscriber: createVerifier(stores),
    now,
  });
  return startService(settings, { database, structure, now, log });
}
