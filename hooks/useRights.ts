import { useTranslation } from "react-i18next";
import { TRIAL_ENTRIES } from "@/constants/limits";
import { aiUsed, hasPremium, trialEntriesLeft } from "@/services/rights/rights";
import type { RootState } from "@/store/store";
import { useAppSelector } from "./useStore";

function selectIsPremium({ rights }: RootState): boolean {
  return hasPremium(rights, Date.now());
}

function selectAiUsed({ rights }: RootState): number {
  return aiUsed(rights, Date.now());
}

// Whether Premium is active, and the trial or allowance counter that goes with that.
export function useRights(): { isPremium: boolean; counter: string } {
  const { t } = useTranslation();
  const rights = useAppSelector((state) => state.rights);
  const isPremium = useAppSelector(selectIsPremium);
  const used = useAppSelector(selectAiUsed);
  const counter = isPremium
    ? t("journal.allowance", { used, total: rights.aiAllowance })
    : t("journal.trial", {
        count: trialEntriesLeft(rights),
        total: TRIAL_ENTRIES,
      });
  return { isPremium, counter };
}
