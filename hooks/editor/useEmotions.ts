import { shallowEqual } from "react-redux";
import { useAppDispatch } from "@/hooks/useStore";
import { draftActions } from "@/store/draft";
import type { Emotion } from "@/types/record";
import { useEditorTools, useEntry } from "./useEditorTools";

const SENTENCE_WORDS = 4;

export function useEmotionIds(isAddedAfterwards: boolean): string[] {
  return useEntry(
    ({ emotions }) =>
      emotions
        .filter((emotion) => emotion.isAddedAfterwards === isAddedAfterwards)
        .map(({ id }) => id),
    shallowEqual,
  );
}

interface EmotionEditing {
  emotion: Emotion | undefined;
  isSentence: boolean;
  rate: (moment: "before" | "after", value: number) => void;
  moveToThoughts: () => void;
  remove: () => void;
}

export function useEmotion(id: string): EmotionEditing {
  const dispatch = useAppDispatch();
  const { cuesOf } = useEditorTools();
  const emotion = useEntry(({ emotions }) =>
    emotions.find((item) => item.id === id),
  );
  const name = emotion?.name ?? "";
  // A feeling's own name can be a judgement too ("Worthless"), so it takes more than that.
  const isPhrase = name.includes(" ") || name.length > 12;
  return {
    emotion,
    isSentence:
      name.split(/\s+/).length >= SENTENCE_WORDS ||
      (isPhrase && cuesOf(name).isThought),
    rate: (moment, value) =>
      dispatch(draftActions.emotionRated({ id, moment, value })),
    moveToThoughts: () => dispatch(draftActions.emotionMovedToThoughts(id)),
    remove: () => dispatch(draftActions.itemRemoved({ list: "emotions", id })),
  };
}
