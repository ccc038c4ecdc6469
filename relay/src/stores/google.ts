import {
  androidpublisher,
  auth,
  type androidpublisher_v3,
} from "@googleapis/androidpublisher";
import type { Aliases } from "../database/aliases";
import { MAX_DEADLINE_MS, type GoogleSettings } from "../settings";
import type { Store } from "./subscribers";

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

// A cancelled subscription runs to the end of what was paid for.
const ENTITLED: unknown[] = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];
/** Google's answers for a token that is malformed, unknown or long expired. */
const NO_SUCH_TOKEN = [400, 404, 410];
const MAX_CHAIN_LENGTH = 10;

interface GoogleDependencies {
  aliases: Aliases;
  send: typeof fetch;
  now(): number;
}

// Tells whether a purchase gives our product at this moment.
function isEntitled(
  purchase: Purchase,
  productId: string,
  now: number,
): boolean {
  return (
    ENTITLED.includes(purchase.subscriptionState) &&
    (purchase.lineItems ?? []).some(
      (item) =>
        item.productId === productId && Date.parse(item.expiryTime ?? "") > now,
    )
  );
}

// Verifies purchase tokens with Google Play.
export function createGoogleStore(
  settings: GoogleSettings,
  productId: string,
  { aliases, send, now }: GoogleDependencies,
): Store {
  const { subscriptionsv2 } = androidpublisher({
    version: "v3",
    // An explicit key, so that the library never looks for the host's own credentials.
    auth: new auth.JWT({
      ...settings.GOOGLE_KEY_FILE,
      scopes: ["https://www.googleapis.com/auth/androidpublisher"],
      // Its proxy agents do not work with Node's fetch.
      transporterOptions: {
        fetchImplementation: send,
        timeout: MAX_DEADLINE_MS,
        noProxy: [/./],
      },
    }),
  }).purchases;

  // Asks Google about a token. Null means that it knows no such purchase.
  async function findPurchase(
    token: string,
    signal: AbortSignal,
  ): Promise<Purchase | null> {
    try {
      const parameters = { packageName: settings.GOOGLE_PACKAGE_NAME, token };
      return (await subscriptionsv2.get(parameters, { signal, retry: false }))
        .data;
    } catch (error) {
      // A 400 from the sign-in step is about our key, not about their token.
      const { status, config } = Object(error);
      if (NO_SUCH_TOKEN.includes(status) && config?.method === "GET")
        return null;
      throw error;
    }
  }

  // Follows replaced tokens back to the first, so that a new token brings no new allowance.
  async function findStableId(
    token: string,
    purchase: Purchase,
    signal: AbortSignal,
  ): Promise<string> {
    const chain = [token];
    let key = await aliases.find(token);
    let earlier = purchase.linkedPurchaseToken;
    while (!key && earlier && chain.length < MAX_CHAIN_LENGTH) {
      chain.push(earlier);
      key = await aliases.find(earlier);
      if (!key)
        earlier = (await findPurchase(earlier, signal))?.linkedPurchaseToken;
    }
    return aliases.link(chain, key);
  }

  return async (token, signal) => {
    const purchase = await findPurchase(token, signal);
    if (!purchase || !isEntitled(purchase, productId, now())) return null;
    return {
      id: await findStableId(token, purchase, signal),
      isSandbox: Boolean(purchase.testPurchase),
    };
  };
}
