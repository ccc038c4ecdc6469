import { useState } from "react";
import { useAppDispatch } from "@/hooks/useStore";
import { billing } from "@/services/billing/billing";
import type { Entitlement } from "@/services/billing/types";
import { mirrorEntitlement } from "@/store/rights";

type BillingNotice = "pending" | "notFound" | "unreachable" | null;

export interface Subscription {
  notice: BillingNotice;
  subscribe: () => Promise<void>;
  restore: () => Promise<void>;
}

export function useSubscription(onPremium?: () => void): Subscription {
  const dispatch = useAppDispatch();
  const [notice, setNotice] = useState<BillingNotice>(null);

  // Takes the store's answer; `explain` words one that brought no Premium.
  function ask<Answer extends Entitlement>(
    question: Promise<Answer>,
    explain: (answer: Answer) => BillingNotice,
  ): Promise<void> {
    setNotice(null);
    return question.then(
      async (answer) => {
        await dispatch(mirrorEntitlement(answer));
        if (answer.isPremium) onPremium?.();
        else setNotice(explain(answer));
      },
      () => setNotice("unreachable"),
    );
  }

  return {
    notice,
    subscribe: () =>
      ask(billing.purchase(), ({ outcome }) =>
        outcome === "pending" ? outcome : null,
      ),
    restore: () => ask(billing.restore(), () => "notFound"),
  };
}
