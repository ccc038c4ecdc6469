import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppStore } from "@/hooks/useStore";
import { foldForSearch } from "@/services/text/fold";
import { draftActions, selectEntry } from "@/store/draft";
import { useEditorTools, useEntry } from "./useEditorTools";

interface FeelingPicker {
  offered: string[];
  typed: string;
  add: (name: string) => void;
  type: (text: string) => void;
  finishTyping: () => void;
}

// A typed feeling is in the draft from its first letter, so autosave keeps it.
export function useFeelingPicker(isAddedAfterwards: boolean): FeelingPicker {
  const store = useAppStore();
  const { lexicon } = useEditorTools();
  const [own, setOwn] = useState(() => ({ id: randomUUID(), text: "" }));
  const taken = useEntry(
    ({ emotions }) =>
      emotions
        .filter(({ id }) => id !== own.id)
        .map(({ name }) => foldForSearch(name)),
    shallowEqual,
  );
  const names = isAddedAfterwards
    ? lexicon.laterFeelings
    : lexicon.commonFeelings;

  function name(id: string, text: string): void {
    store.dispatch(
      draftActions.emotionNamed({ id, name: text, isAddedAfterwards }),
    );
  }

  function finishTyping(): void {
    if (taken.includes(foldForSearch(own.text.trim()))) name(own.id, "");
    setOwn({ id: randomUUID(), text: "" });
  }

  return {
    offered: names.filter((offer) => !taken.includes(foldForSearch(offer))),
    typed: own.text,
    add(offer) {
      const isThere = selectEntry(store.getState()).emotions.some(
        (emotion) => emotion.name === offer,
      );
      if (!isThere) name(randomUUID(), offer);
    },
    type(text) {
      setOwn({ id: own.id, text });
      name(own.id, text);
    },
    finishTyping,
  };
}
