import {
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  restorePurchases,
  type ActiveSubscription,
  type Purchase,
} from "expo-iap";

import { withTimeout } from "@/services/withTimeout";

import { checkOut, endOfError, SHEET_TIMEOUT_MS } from "./checkout";
import { createConnection } from "./connection";
import {
  findPlan,
  findSubscription,
  isCurrent,
  needsFinishing,
  PREMIUM_PRODUCT,
  type Plan,
} from "./premium";
import type {
  BillingService,
  Entitlement,
  EntitlementListener,
  Offer,
  PurchaseResult,
} from "./types";

// Confirms delivery: Google refunds after three days without it, and iOS keeps replaying.
function finish(purchase: Purchase): void {
  if (purchase.productId !== PREMIUM_PRODUCT || !needsFinishing(purchase))
    return;
  // A failure must not cost Premium. The next check of the entitlement tries again.
  finishTransaction({ purchase, isConsumable: false }).catch(() => {});
}

// Makes the billing service on the phone's own store.
export function createStoreBilling(
  store: "apple" | "google",
  now: () => number,
): BillingService {
  const listeners = new Set<EntitlementListener>();
  const askStore = createConnection(onPurchase);
  let openPurchase: Promise<PurchaseResult> | null = null;

  // Tells everyone who is watching.
  function announce(entitlement: Entitlement): void {
    listeners.forEach((listener) => listener(entitlement));
  }

  // Takes in whatever the store reports: a purchase, an approval, a renewal or a refund.
  function onPurchase(purchase: Purchase): void {
    if (purchase.productId !== PREMIUM_PRODUCT) return;
    finish(purchase);
    if (isCurrent(purchase, now())) {
      announce({ isPremium: true, checkedAt: now() });
    } else if (purchase.purchaseState === "purchased") {
      // An old transaction says nothing about a newer one.
      getEntitlement().then(announce, () => {});
    }
  }

  // Asks the store what Premium costs.
  async function loadPlan(): Promise<Plan> {
    const products = await askStore(() =>
      fetchProducts({ skus: [PREMIUM_PRODUCT], type: "subs" }),
    );
    return findPlan(products ?? []);
  }

  // Asks the store what is owned, and finishes anything that an earlier run left open.
  function loadSubscription(): Promise<ActiveSubscription | undefined> {
    return askStore(async () => {
      const purchases = await getAvailablePurchases();
      purchases.forEach(finish);
      const subscriptions = await getActiveSubscriptions([PREMIUM_PRODUCT]);
      return findSubscription(subscriptions, purchases, now());
    });
  }

  // Gives the price to show.
  async function getOffer(): Promise<Offer> {
    return { price: (await loadPlan()).price, isTest: false };
  }

  // Gives the store's present word on Premium.
  async function getEntitlement(): Promise<Entitlement> {
    const subscription = await loadSubscription();
    return { isPremium: subscription !== undefined, checkedAt: now() };
  }

  // Takes the person through the store's sheet.
  async function buy(): Promise<PurchaseResult> {
    // Asked first, so that closing the sheet needs no further answer from the store.
    const before = await getEntitlement();
    if (before.isPremium) return { outcome: "purchased", ...before };

    const end = await checkOut(await loadPlan(), now);
    if (end === "cancelled" || end === "pending") {
      return { outcome: end, ...before };
    }
    // The store's list can lag behind its own receipt, so a new purchase is taken as it is.
    const isPremium = end === "purchased" || (await getEntitlement()).isPremium;
    if (!isPremium) throw new Error("The purchase is not active");
    return { outcome: "purchased", isPremium, checkedAt: now() };
  }

  // Starts a purchase, or joins the one that is open.
  function purchase(): Promise<PurchaseResult> {
    openPurchase ??= buy().finally(() => {
      openPurchase = null;
    });
    return openPurchase;
  }

  // Syncs with the store's account if nothing is found without it.
  async function restore(): Promise<Entitlement> {
    const known = await getEntitlement();
    if (known.isPremium) return known;
    try {
      await withTimeout(restorePurchases(), SHEET_TIMEOUT_MS);
    } catch (error) {
      // Closing Apple's sign-in is no failure.
      if (endOfError(error) !== "cancelled") throw error;
    }
    return getEntitlement();
  }

  // Gives the token that the relay verifies with the store.
  async function getSubscriberId(): Promise<string | null> {
    const token = (await loadSubscription())?.purchaseToken;
    return token ? `${store}:${token}` : null;
  }

  // Adds a listener, and connects so that there is something to hear.
  function watch(listener: EntitlementListener): () => void {
    listeners.add(listener);
    // While the store is unreachable, the next call connects instead.
    askStore(async () => {}).catch(() => {});
    return () => listeners.delete(listener);
  }

  return {
    getOffer,
    purchase,
    restore,
    getEntitlement,
    getSubscriberId,
    watch,
  };
}
