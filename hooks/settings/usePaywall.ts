import { useRead, type Read } from "@/hooks/useRead";
import { useRights } from "@/hooks/useRights";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { billing } from "@/services/billing/billing";
import type { Offer } from "@/services/billing/types";
import { RELAY_URL } from "@/services/cloud/relayUrl";
import { useSubscription, type Subscription } from "./useSubscription";

interface Paywall extends Subscription {
  offer: Read<Offer>;
  isPremium: boolean;
  hasCloud: boolean;
  close: () => void;
}

function readOffer(): Promise<Offer> {
  return billing.getOffer();
}

export function usePaywall(): Paywall {
  const navigation = useRootNavigation();

  // The store can answer long after the person has left.
  function close(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    ...useSubscription(close),
    offer: useRead(readOffer),
    isPremium: useRights().isPremium,
    hasCloud: RELAY_URL !== null,
    close,
  };
}
