import { useState } from "react";
import { useAttempt } from "@/hooks/useAttempt";
import { useRootNavigation } from "@/hooks/useRootNavigation";
import { useAppDispatch } from "@/hooks/useStore";
import { changeSettings } from "@/store/settings";

export const PANELS = ["method", "privacy", "notice"] as const;

interface Onboarding {
  step: number;
  panel: (typeof PANELS)[number];
  hasFailed: boolean;
  goBack?: () => void;
  goOn: () => void;
  accept: () => Promise<void>;
  restore: () => void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const [index, setIndex] = useState(0);
  const { hasFailed, attempt } = useAttempt();
  return {
    step: index + 1,
    panel: PANELS[index] ?? "notice",
    hasFailed,
    goBack: index > 0 ? () => setIndex(index - 1) : undefined,
    goOn: () => setIndex(index + 1),
    accept: () =>
      attempt(() =>
        dispatch(changeSettings({ disclaimerAcceptedAt: Date.now() })),
      ),
    restore: () => navigation.navigate("Restore"),
  };
}
