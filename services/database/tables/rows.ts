import { hotThought, isFilled } from "@/services/record/record";
import { feelingDrop, scoreReframe } from "@/services/reframes/score";
import type { Entry } from "@/types/record";

import type { reframesTable } from "../schema/clusters";
import type { emotionsTable, evidenceTable } from "../schema/lists";
import { clusterIdsOf, type ThoughtRow } from "./clusters";
import type { StoredEntry } from "./readEntries";

// An entry's emotions as rows.
export function emotionRows(
  entry: Entry,
): (typeof emotionsTable.$inferSelect)[] {
  return entry.emotions.map((emotion, order) => ({
    ...emotion,
    entryId: entry.id,
    order,
  }));
}

// An entry's thoughts as rows, in no cluster yet.
export function thoughtRows(entry: Entry): ThoughtRow[] {
  return entry.thoughts.map((thought, order) => ({
    ...thought,
    entryId: entry.id,
    order,
    normalized: "",
    clusterId: null,
  }));
}

// Both of an entry's evidence lists as rows.
export function evidenceRows(
  entry: Entry,
): (typeof evidenceTable.$inferSelect)[] {
  const sides = [
    ["for", entry.evidenceFor],
    ["against", entry.evidenceAgainst],
  ] as const;
  return sides.flatMap(([side, items]) =>
    items.map(({ id, text }, order) => ({
      id,
      text,
      entryId: entry.id,
      side,
      order,
    })),
  );
}

// The balanced thought, filed under the hot thought's cluster, or each one's if none is hot.
export function reframeRows(
  { entry, isPinned }: StoredEntry,
  thoughts: ThoughtRow[],
): (typeof reframesTable.$inferSelect)[] {
  if (!isFilled(entry.balancedThought)) return [];
  const hot = hotThought(entry);
  const answered = thoughts.filter(
    ({ order }) => !hot || entry.thoughts[order] === hot,
  );
  return clusterIdsOf(answered).map((clusterId, at) => ({
    id: `${entry.id}/${at}`,
    clusterId,
    entryId: entry.id,
    createdAt: entry.createdAt,
    score: scoreReframe(entry, hot),
    isPinned,
    belief: entry.balancedBelief,
    feelingDrop: feelingDrop(entry.emotions),
    text: entry.balancedThought,
  }));
}
