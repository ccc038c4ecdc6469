import { useRef } from "react";
import { useAppDispatch } from "@/hooks/useStore";
import { indexAfterDrag } from "@/services/record/editing";
import { draftActions } from "@/store/draft";
import type { EvidenceSection } from "@/types/record";
import { useGrowingList, type GrowingList } from "./useGrowingList";

export interface EvidenceEditing extends GrowingList {
  measure: (id: string, height: number) => void;
  move: (id: string, to: number) => void;
  drop: (id: string, distance: number) => void;
}

export function useEvidence(list: EvidenceSection): EvidenceEditing {
  const dispatch = useAppDispatch();
  const items = useGrowingList(list);
  const heights = useRef(new Map<string, number>());

  function move(id: string, to: number): void {
    dispatch(draftActions.evidenceMoved({ list, id, to }));
  }

  function drop(id: string, distance: number): void {
    const rows = items.ids
      .slice(0, -1)
      .map((rowId) => heights.current.get(rowId) ?? 0);
    move(id, indexAfterDrag(rows, items.ids.indexOf(id), distance));
  }

  return {
    ...items,
    measure: (id, height) => heights.current.set(id, height),
    move,
    drop,
  };
}
