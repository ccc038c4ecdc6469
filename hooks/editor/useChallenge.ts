import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppDispatch } from "@/hooks/useStore";
import {
  questionsFor,
  thoughtsInFocus,
  type Question,
} from "@/services/record/guidance";
import { draftActions } from "@/store/draft";
import { useEditorTools, useEntry, useIsAboutHarm } from "./useEditorTools";

interface Challenge {
  /** Null where the thought must not be argued with. */
  question: Question | null;
  isAboutHarm: boolean;
  isTrue: boolean;
  askAnother: () => void;
  toggleTrue: () => void;
}

// The questions under "Evidence against", one at a time.
export function useChallenge(): Challenge {
  const dispatch = useAppDispatch();
  const { cuesOf } = useEditorTools();
  const [turn, setTurn] = useState(0);
  const isAboutHarm = useIsAboutHarm();
  const isTrue = useEntry((entry) => entry.isHotThoughtTrue);
  const questions = useEntry(
    (entry) =>
      questionsFor(
        thoughtsInFocus(entry).flatMap(({ text }) => cuesOf(text).thoughtKinds),
      ),
    shallowEqual,
  );
  return {
    question:
      isAboutHarm || isTrue
        ? null
        : (questions[turn % questions.length] ?? null),
    isAboutHarm,
    isTrue,
    askAnother: () => setTurn(turn + 1),
    toggleTrue: () =>
      dispatch(draftActions.entryChanged({ isHotThoughtTrue: !isTrue })),
  };
}
