import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useRef } from "react";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useToggle, type Toggle } from "@/hooks/useToggle";
import { selectIsUnsaved } from "@/store/draft";
import { saveDraft } from "@/store/draftSaving";

// Holds the screen until the draft is stored, and asks before leaving if it cannot be.
export function useSafeLeaving(beforeLeaving?: () => Promise<void>): {
  question: Toggle;
  leave: () => void;
} {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const question = useToggle();
  const held = useRef<NavigationAction | null>(null);

  function leave(): void {
    const action = held.current;
    held.current = null;
    if (action) navigation.dispatch(action);
  }

  const isUnsaved = useAppSelector(selectIsUnsaved);
  usePreventRemove(
    isUnsaved || beforeLeaving !== undefined,
    async ({ data }) => {
      held.current = data.action;
      await beforeLeaving?.();
      if (await dispatch(saveDraft())) leave();
      else question.turnOn();
    },
  );

  return { question, leave };
}
