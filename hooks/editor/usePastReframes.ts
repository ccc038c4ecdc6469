import { useCallback } from "react";
import { shallowEqual } from "react-redux";
import { useRead } from "@/hooks/useRead";
import { useAppStore } from "@/hooks/useStore";
import { findPastReframes } from "@/services/database/tables/reframes";
import { isFilled } from "@/services/record/record";
import { draftActions } from "@/store/draft";
import type { Reframe } from "@/types/record";
import { useEntry } from "./useEditorTools";

interface PastReframes {
  reframes: Reframe[];
  usedIds: string[];
  hasFailed: boolean;
  retry: () => Promise<void>;
  reuse: (reframe: Reframe) => void;
}

// Follows the thoughts as they are typed.
export function usePastReframes(): PastReframes {
  const { database, dispatch } = useAppStore();
  const exceptEntryId = useEntry((entry) => entry.id);
  const language = useEntry((entry) => entry.language);
  const thoughts = useEntry(
    (entry) => entry.thoughts.map(({ text }) => text).filter(isFilled),
    shallowEqual,
  );
  const {
    value: reframes = [],
    hasFailed,
    refresh,
  } = useRead(
    useCallback(
      () => findPastReframes(database, { thoughts, language, exceptEntryId }),
      [database, thoughts, language, exceptEntryId],
    ),
  );
  const usedIds = useEntry(
    ({ balancedThought }) =>
      reframes
        .filter(({ text }) => balancedThought.includes(text.trim()))
        .map(({ id }) => id),
    shallowEqual,
  );
  return {
    reframes,
    usedIds,
    hasFailed,
    retry: () => refresh(),
    reuse: ({ text }) => dispatch(draftActions.reframeReused(text)),
  };
}
