export interface Offer {
  /** One month's price, formatted by the store. */
  price: string;
  /** True where no store is involved and no money changes hands. */
  isTest: boolean;
}

export interface Entitlement {
  isPremium: boolean;
  checkedAt: number;
}

export type PurchaseOutcome = "purchased" | "cancelled" | "pending";

export interface PurchaseResult extends Entitlement {
  outcome: PurchaseOutcome;
}

export type EntitlementListener = (entitlement: Entitlement) => void;

/** Every promise settles in bounded time, and rejects if the store is unreachable. */
export interface BillingService {
  getOffer(): Promise<Offer>;
  purchase(): Promise<PurchaseResult>;
  /** May show the store's sign-in, so call it from a button only. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Proof of purchase for the relay, or null. A bearer secret: never log it. */
  getSubscriberId(): Promise<string | null>;
  /** Reports purchases that arrive by themselves. Returns a function that stops it. */
  watch(listener: EntitlementListener): () => void;
}
