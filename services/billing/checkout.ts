import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from "expo-iap";

import { withTimeout } from "@/services/withTimeout";

import { isCurrent, PREMIUM_PRODUCT, type Plan } from "./premium";
import type { PurchaseOutcome } from "./types";

/** Time for a person to deal with one of the store's sheets, adding a card included. */
export const SHEET_TIMEOUT_MS = 10 * 60_000;

type CheckoutEnd = PurchaseOutcome | "alreadyOwned";

const ENDS_BY_CODE: Partial<Record<ErrorCode, CheckoutEnd>> = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.DeferredPayment]: "pending",
  [ErrorCode.Pending]: "pending",
  [ErrorCode.AlreadyOwned]: "alreadyOwned",
};

// Reads a store error that is only an ordinary way for a sheet to close.
export function endOfError(error: unknown): CheckoutEnd | undefined {
  const code = (error as { code?: ErrorCode } | null)?.code;
  return code && ENDS_BY_CODE[code];
}

// Reads how the checkout ended from a purchase, unless it is an old or unrelated one.
function endOfPurchase(
  purchase: Purchase,
  now: number,
): CheckoutEnd | undefined {
  if (purchase.productId !== PREMIUM_PRODUCT) return undefined;
  if (purchase.purchaseState === "pending") return "pending";
  return isCurrent(purchase, now) ? "purchased" : undefined;
}

// Opens the store's purchase sheet.
function openSheet({ offerToken }: Plan): ReturnType<typeof requestPurchase> {
  const sku = PREMIUM_PRODUCT;
  return requestPurchase({
    type: "subs",
    request: {
      apple: { sku },
      google: {
        skus: [sku],
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
      },
    },
  });
}

// Runs one checkout. The store answers by an event, by the call's result, or by both.
export function checkOut(plan: Plan, now: () => number): Promise<CheckoutEnd> {
  const listeners: { remove(): void }[] = [];

  const ending = new Promise<CheckoutEnd>((resolve, reject) => {
    // Ends the checkout quietly where the error is no failure.
    function onError(error: unknown): void {
      const end = endOfError(error);
      if (end) resolve(end);
      else reject(new Error("The purchase failed", { cause: error }));
    }

    // Ends the checkout if this is the purchase that it waits for.
    function onPurchase(purchase: Purchase): void {
      const end = endOfPurchase(purchase, now());
      if (end) resolve(end);
    }

    listeners.push(
      purchaseUpdatedListener(onPurchase),
      purchaseErrorListener(onError),
    );
    openSheet(plan).then((result) => {
      // iOS sends no event for a transaction that it has announced before.
      const purchases = [result ?? []].flat();
      purchases.forEach(onPurchase);
      // If none of them ended it, the store handed back a lapsed one. Ask it what is owned.
      if (purchases.length > 0) resolve("alreadyOwned");
    }, onError);
  });

  return withTimeout(ending, SHEET_TIMEOUT_MS).finally(() =>
    listeners.forEach((listener) => listener.remove()),
  );
}
