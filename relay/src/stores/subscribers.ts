import { nameError, Refusal } from "../refusal";

export interface Subscriber {
  /** Stays the same through renewals and reinstalls. */
  id: string;
  /** Bought with a store's test account, which costs nothing. */
  isSandbox: boolean;
}

/** Gives the subscriber behind a proof of purchase, or null. Throws if it cannot tell. */
export type Store = (
  proof: string,
  signal: AbortSignal,
) => Promise<Subscriber | null>;

export type VerifySubscriber = (
  subscriberId: string,
  signal: AbortSignal,
) => Promise<Subscriber>;

// Believes any proof. For development only.
export async function trustProof(proof: string): Promise<Subscriber> {
  return { id: proof, isSandbox: false };
}

// Sends each "store:proof" to the store that it names.
export function createVerifier(stores: Map<string, Store>): VerifySubscriber {
  return async (subscriberId, signal) => {
    const [, name = "", proof = ""] =
      /^(\w+):([\w-][!-~]*)$/.exec(subscriberId) ?? [];
    const subscriber = await stores
      .get(name)?.(proof, signal)
      .catch((error: unknown) => {
        const { status, httpStatusCode } = Object(error);
        const cause = httpStatusCode ?? status ?? nameError(error);
        throw new Refusal("store_unavailable", { detail: `${name} ${cause}` });
      });
    if (!subscriber) throw new Refusal("not_subscribed");
    return { ...subscriber, id: `${name}:${subscriber.id}` };
  };
}
