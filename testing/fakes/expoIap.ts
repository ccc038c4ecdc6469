// expo-iap over an App Store or a Google Play kept in memory.
//   jest.mock("expo-iap", () => require("@/testing/fakes/expoIap"));
export const ErrorCode = {
  AlreadyOwned: "already-owned",
  DeferredPayment: "deferred-payment",
  Pending: "pending",
  UserCancelled: "user-cancelled",
};

const PRODUCT = "premium_monthly";
const MONTH_MS = 30 * 24 * 60 * 60_000;

type Listener = (event: any) => void;
type Sheet = "buy" | "cancel" | "pending" | "decline" | "stayOpen";

interface Transaction {
  id: string;
  state: "pending" | "purchased";
  expiresAt: number;
  graceEndsAt: number | null;
  isFinished: boolean;
}

const purchaseListeners = new Set<Listener>();
const errorListeners = new Set<Listener>();
let transactionCount = 0;

function defaults() {
  return {
    platform: "ios" as "ios" | "android",
    network: "online" as "online" | "offline" | "silent",
    /** What the person does with the purchase sheet. */
    sheet: "buy" as Sheet,
    /** What the person does with Apple's sign-in on Restore. */
    signIn: "accept" as "accept" | "cancel",
    price: "$4.99",
    isOnSale: true,
    isFinishFailing: false,
    /** Whether the subscription shows only after restorePurchases(). */
    needsSync: false,
    isConnected: false,
    transaction: null as Transaction | null,
    requests: [] as any[],
  };
}

export const fakeStore = {
  ...defaults(),

  /** Listeners stay, as the app's billing service outlives a test. */
  reset() {
    Object.assign(fakeStore, defaults(), {
      isConnected: fakeStore.isConnected,
    });
  },

  /** A subscription that the account already holds. No event is sent. */
  own(changes: Partial<Transaction> = {}) {
    transactionCount += 1;
    fakeStore.transaction = {
      id: String(transactionCount),
      state: "purchased",
      expiresAt: Date.now() + MONTH_MS,
      graceEndsAt: null,
      isFinished: false,
      ...changes,
    };
  },

  /** A purchase that arrives by itself: approved, renewed or replayed. */
  deliver(changes: Partial<Transaction> = {}) {
    fakeStore.own(changes);
    emit(purchaseListeners, toPurchase(fakeStore.transaction!));
  },

  lapse() {
    fakeStore.own({ expiresAt: Date.now() - 1, isFinished: true });
  },

  listenerCount: () => purchaseListeners.size + errorListeners.size,

  /** Ends the app's process: for tests that make a new billing service. */
  killApp() {
    purchaseListeners.clear();
    errorListeners.clear();
    fakeStore.isConnected = false;
  },
};

const isIos = () => fakeStore.platform === "ios";
const storeError = (code: string) => Object.assign(new Error(code), { code });

function emit(listeners: Set<Listener>, event: unknown) {
  if (!fakeStore.isConnected) return;
  Promise.resolve().then(() =>
    [...listeners].forEach((listen) => listen(event)),
  );
}

function subscribe(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

async function reach({ needsConnection = true } = {}) {
  if (fakeStore.network === "silent") await new Promise(() => {});
  if (fakeStore.network === "offline") throw storeError("network-error");
  if (needsConnection && !fakeStore.isConnected)
    throw storeError("not-prepared");
}

function toPurchase({ id, state, expiresAt, isFinished }: Transaction) {
  return {
    id,
    productId: PRODUCT,
    purchaseState: state,
    purchaseToken: `token-${id}`,
    ...(isIos()
      ? { store: "apple", expirationDateIOS: expiresAt }
      : { store: "google", isAcknowledgedAndroid: isFinished }),
  };
}

// The transaction, for as long as the store lists it.
function listed() {
  const { transaction, needsSync } = fakeStore;
  if (!transaction || needsSync) return [];
  return (transaction.graceEndsAt ?? transaction.expiresAt) > Date.now()
    ? [transaction]
    : [];
}

function playOffer(token: string, prices: string[]) {
  const pricingPhaseList = prices.map((formattedPrice) => ({ formattedPrice }));
  return {
    displayPrice: prices[0],
    offerTokenAndroid: token,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

export const purchaseUpdatedListener = (listener: Listener) =>
  subscribe(purchaseListeners, listener);
export const purchaseErrorListener = (listener: Listener) =>
  subscribe(errorListeners, listener);

export async function initConnection() {
  await reach({ needsConnection: false });
  const isNew = !fakeStore.isConnected;
  fakeStore.isConnected = true;
  const { transaction } = fakeStore;
  if (isNew && isIos() && transaction && !transaction.isFinished) {
    emit(purchaseListeners, toPurchase(transaction));
  }
  return true;
}

export async function fetchProducts({
  skus,
  type,
}: {
  skus: string[];
  type: string;
}) {
  await reach();
  const { isOnSale, platform, price } = fakeStore;
  if (!isOnSale || type !== "subs" || !skus.includes(PRODUCT)) return [];
  if (isIos()) return [{ id: PRODUCT, type, platform, displayPrice: price }];
  // Play lists an introductory offer first, and the library takes displayPrice from it.
  const subscriptionOffers = [
    playOffer("intro-offer", ["Free", price]),
    playOffer("base-plan", [price]),
  ];
  return [
    { id: PRODUCT, type, platform, displayPrice: "Free", subscriptionOffers },
  ];
}

export async function requestPurchase({ request }: any) {
  await reach();
  fakeStore.requests.push(request);
  const { sheet } = fakeStore;

  // Both stores report a failure twice: as an event and as a rejection.
  function fail(code: string): never {
    emit(errorListeners, { code, message: code });
    throw storeError(code);
  }

  if (!isIos() && !request.google.subscriptionOffers?.length)
    fail("developer-error");
  // Asking to buy makes the store look the account up.
  fakeStore.needsSync = false;
  const [owned] = listed();
  // iOS hands back the same transaction, with no second event.
  if (owned) return isIos() ? toPurchase(owned) : fail(ErrorCode.AlreadyOwned);
  if (sheet === "stayOpen") return [];
  if (sheet === "cancel") fail(ErrorCode.UserCancelled);
  if (sheet === "decline") fail("purchase-error");
  if (sheet === "pending" && isIos()) fail(ErrorCode.DeferredPayment);
  fakeStore.deliver({ state: sheet === "pending" ? "pending" : "purchased" });
  return isIos() ? toPurchase(fakeStore.transaction!) : [];
}

export async function finishTransaction({ purchase, isConsumable }: any) {
  await reach();
  const { transaction, isFinishFailing } = fakeStore;
  if (isFinishFailing) throw storeError("service-error");
  if (isConsumable || purchase.purchaseState === "pending")
    throw storeError("developer-error");
  if (transaction?.id === purchase.id) transaction!.isFinished = true;
}

export async function getAvailablePurchases() {
  await reach();
  return listed().map(toPurchase);
}

// Takes the worst case: a pending purchase reads as active, and one in grace does not.
export async function getActiveSubscriptions(productIds: string[]) {
  await reach();
  if (!productIds.includes(PRODUCT)) return [];
  return listed().map(({ id, expiresAt, graceEndsAt }) => ({
    productId: PRODUCT,
    purchaseToken: `token-${id}`,
    isActive: !isIos() || expiresAt > Date.now(),
    renewalInfoIOS: isIos() ? { gracePeriodExpirationDate: graceEndsAt } : null,
  }));
}

export async function restorePurchases() {
  await reach();
  if (isIos() && fakeStore.signIn === "cancel")
    throw storeError(ErrorCode.UserCancelled);
  fakeStore.needsSync = false;
}
