import type {
  ActiveSubscription,
  Product,
  ProductSubscription,
  Purchase,
} from "expo-iap";

export const PREMIUM_PRODUCT = "premium_monthly";

export interface Plan {
  price: string;
  /** Google Play only: names the base plan being bought. */
  offerToken: string | null;
}

// Picks the plan at its regular monthly price out of the store's products.
export function findPlan(products: (Product | ProductSubscription)[]): Plan {
  const product = products.find(({ id }) => id === PREMIUM_PRODUCT);
  if (product?.platform === "ios") {
    return { price: product.displayPrice, offerToken: null };
  }
  // Play's own displayPrice can be an introductory one. A base plan has one phase.
  const basePlan = product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) throw new Error("Premium is not on sale");
  return {
    price: basePlan.displayPrice,
    offerToken: basePlan.offerTokenAndroid,
  };
}

// Tells whether a purchase is paid for and still running. iOS also replays old ones.
export function isCurrent(purchase: Purchase, now: number): boolean {
  const isExpired =
    "expirationDateIOS" in purchase &&
    (purchase.expirationDateIOS ?? Infinity) <= now;
  const isRefunded =
    "revocationDateIOS" in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.purchaseState === "purchased" && !isExpired && !isRefunded;
}

// Tells whether the store still waits to hear that Premium was delivered.
export function needsFinishing(purchase: Purchase): boolean {
  const isAcknowledged =
    "isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid;
  return purchase.purchaseState === "purchased" && !isAcknowledged;
}

// Finds the subscription that gives Premium now, if there is one.
export function findSubscription(
  subscriptions: ActiveSubscription[],
  purchases: Purchase[],
  now: number,
): ActiveSubscription | undefined {
  const unpaidTokens = purchases
    .filter(({ purchaseState }) => purchaseState === "pending")
    .map(({ purchaseToken }) => purchaseToken);
  return subscriptions.find(({ isActive, purchaseToken, renewalInfoIOS }) => {
    // iOS reads as inactive while Apple retries a failed renewal.
    const isInGrace = (renewalInfoIOS?.gracePeriodExpirationDate ?? 0) > now;
    return (isActive || isInGrace) && !unpaidTokens.includes(purchaseToken);
  });
}
