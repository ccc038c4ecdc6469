import { useAppDispatch } from "@/hooks/useStore";
import { LOW_BELIEF } from "@/services/record/guidance";
import { draftActions } from "@/store/draft";
import { useEntry, useIsAboutHarm } from "./useEditorTools";

interface BalancedThought {
  question: "question" | "trueQuestion" | "safetyQuestion";
  belief: number | null;
  isHardToBelieve: boolean;
  hasNextStep: boolean;
  rate: (belief: number) => void;
}

export function useBalancedThought(): BalancedThought {
  const dispatch = useAppDispatch();
  const isAboutHarm = useIsAboutHarm();
  const isTrue = useEntry((entry) => entry.isHotThoughtTrue);
  const belief = useEntry((entry) => entry.balancedBelief);
  // Words once written stay in sight, even if the thought is no longer marked true.
  const hasWrittenStep = useEntry((entry) => entry.nextStep !== "");
  const usualQuestion = isTrue ? "trueQuestion" : "question";
  return {
    question: isAboutHarm ? "safetyQuestion" : usualQuestion,
    belief,
    isHardToBelieve: belief !== null && belief < LOW_BELIEF,
    hasNextStep: isTrue || hasWrittenStep,
    rate: (balancedBelief) =>
      dispatch(draftActions.entryChanged({ balancedBelief })),
  };
}
