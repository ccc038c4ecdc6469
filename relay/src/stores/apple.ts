import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  type LastTransactionsItem,
} from "@apple/app-store-server-library";
import type { AppleSettings } from "../settings";
import type { Store, Subscriber } from "./subscribers";

// Xcode and LocalTesting must never join these: the library skips their signatures.
// Sandbox stays, because App Review and TestFlight buy there.
const HOSTS = [
  [Environment.PRODUCTION, "https://api.storekit.apple.com"],
  [Environment.SANDBOX, "https://api.storekit-sandbox.apple.com"],
] as const;
const ENTITLED: unknown[] = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];

type Get = (path: string, headers: Record<string, string>) => Promise<Response>;

/** Apple's client, sending through our fetch: its own cannot be cancelled. */
class CancellableClient extends AppStoreServerAPIClient {
  private readonly get: Get;

  constructor(settings: AppleSettings, environment: Environment, get: Get) {
    super(
      settings.APPLE_KEY_FILE,
      settings.APPLE_KEY_ID,
      settings.APPLE_ISSUER_ID,
      settings.APPLE_BUNDLE_ID,
      environment,
    );
    this.get = get;
  }

  protected override makeFetchRequest(
    ...[path, , , , headers]: Parameters<
      AppStoreServerAPIClient["makeFetchRequest"]
    >
  ): ReturnType<AppStoreServerAPIClient["makeFetchRequest"]> {
    // The library reads only what both kinds of Response have.
    return this.get(path, headers) as never;
  }
}

// Lists a customer's subscriptions as Apple sees them now.
async function listSubscriptions(
  client: AppStoreServerAPIClient,
  transactionId: string,
): Promise<LastTransactionsItem[]> {
  try {
    const { data = [] } =
      await client.getAllSubscriptionStatuses(transactionId);
    return data.flatMap((group) => group.lastTransactions ?? []);
  } catch (error) {
    if (error instanceof APIException && error.httpStatusCode === 404)
      return [];
    throw error;
  }
}

// Verifies signed transactions with the App Store.
export function createAppleStore(
  settings: AppleSettings,
  productId: string,
  send: typeof fetch,
): Store {
  // No revocation look-ups: the signature only names a subscription, and Apple is then asked.
  const hasOnlineChecks = false;
  const environments = HOSTS.map(([environment, host]) => ({
    environment,
    host,
    verifier: new SignedDataVerifier(
      settings.APPLE_ROOT_FILES,
      hasOnlineChecks,
      environment,
      settings.APPLE_BUNDLE_ID,
      settings.APPLE_APP_ID,
    ),
  }));

  return async (proof, signal): Promise<Subscriber | null> => {
    for (const { environment, host, verifier } of environments) {
      const transaction = await verifier
        .verifyAndDecodeTransaction(proof)
        .catch(() => null);
      const id = transaction?.originalTransactionId;
      if (!id) continue;

      // A signed transaction stays valid after expiry, a refund or a change of plan.
      const client = new CancellableClient(
        settings,
        environment,
        (path, headers) => send(host + path, { headers, signal }),
      );
      const current = (await listSubscriptions(client, id)).find(
        (item) =>
          item.originalTransactionId === id && ENTITLED.includes(item.status),
      );
      if (!current?.signedTransactionInfo) return null;
      const latest = await verifier.verifyAndDecodeTransaction(
        current.signedTransactionInfo,
      );
      if (latest.productId !== productId) return null;
      return {
        id: `${environment}:${id}`,
        isSandbox: environment === Environment.SANDBOX,
      };
    }
    return null;
  };
}
