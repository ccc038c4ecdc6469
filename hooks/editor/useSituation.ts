import { randomUUID } from "expo-crypto";
import { useAppDispatch } from "@/hooks/useStore";
import { useToggle, type Toggle } from "@/hooks/useToggle";
import { splitSentences } from "@/services/text/sentences";
import { draftActions } from "@/store/draft";
import { useEditorTools, useEntry } from "./useEditorTools";

const LONG_SITUATION = 600;

interface Situation {
  text: string;
  hint: "oneMoment" | "soundsLikeThought" | null;
  picker: Toggle;
  sentences: { key: number; text: string; move: () => void }[];
  write: (text: string) => void;
}

export function useSituation(): Situation {
  const dispatch = useAppDispatch();
  const { lexicon, cuesOf } = useEditorTools();
  const text = useEntry((entry) => entry.situation);
  const picker = useToggle();

  const sentences = (picker.isOn ? splitSentences(text, lexicon) : []).map(
    ({ start, end }) => ({
      key: start,
      text: text.slice(start, end).trim(),
      move() {
        dispatch(
          draftActions.sentenceMovedToThoughts({
            id: randomUUID(),
            start,
            end,
          }),
        );
        picker.turnOff();
      },
    }),
  );
  const thoughtHint = cuesOf(text).isThought ? "soundsLikeThought" : null;

  return {
    text,
    hint: text.length > LONG_SITUATION ? "oneMoment" : thoughtHint,
    picker,
    sentences,
    write: (situation) => dispatch(draftActions.entryChanged({ situation })),
  };
}
