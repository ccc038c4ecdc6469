import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppDispatch } from "@/hooks/useStore";
import { draftActions } from "@/store/draft";
import type { EvidenceSection } from "@/types/record";
import { useEntry } from "./useEditorTools";

export interface GrowingList {
  /** The list's items, then a blank one that becomes real with its first letter. */
  ids: string[];
  write: (id: string, text: string) => void;
  remove: (id: string) => void;
}

export function useGrowingList(
  list: "thoughts" | EvidenceSection,
): GrowingList {
  const dispatch = useAppDispatch();
  const ids = useEntry(
    (entry) => entry[list].map(({ id }) => id),
    shallowEqual,
  );
  const [blankId, setBlankId] = useState(randomUUID);
  if (ids.includes(blankId)) setBlankId(randomUUID());

  return {
    ids: ids.includes(blankId) ? ids : [...ids, blankId],
    write: (id, text) => dispatch(draftActions.itemWritten({ list, id, text })),
    remove: (id) => dispatch(draftActions.itemRemoved({ list, id })),
  };
}
