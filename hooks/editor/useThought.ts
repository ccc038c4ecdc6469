import { useAppDispatch } from "@/hooks/useStore";
import { draftActions } from "@/store/draft";
import type { Thought } from "@/types/record";
import { useEditorTools, useEntry } from "./useEditorTools";

interface ThoughtEditing {
  /** Undefined for the blank at the end of the list. */
  thought: Thought | undefined;
  isQuestion: boolean;
  rate: (value: number) => void;
  toggleHot: () => void;
  moveToSituation: () => void;
}

export function useThought(id: string): ThoughtEditing {
  const dispatch = useAppDispatch();
  const { cuesOf } = useEditorTools();
  const thought = useEntry(({ thoughts }) =>
    thoughts.find((item) => item.id === id),
  );
  return {
    thought,
    isQuestion: cuesOf(thought?.text ?? "").isQuestion,
    rate: (value) => dispatch(draftActions.thoughtRated({ id, value })),
    toggleHot: () => dispatch(draftActions.hotThoughtToggled(id)),
    moveToSituation: () => dispatch(draftActions.thoughtMovedToSituation(id)),
  };
}
