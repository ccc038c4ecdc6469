import type { Emotion, Entry, Thought } from "@/types/record";

// The average fall in intensity, rounded, or null if no feeling was rated twice.
export function feelingDrop(emotions: Emotion[]): number | null {
  const drops = emotions.flatMap(
    ({ intensityBefore, intensityAfter, isAddedAfterwards }) =>
      isAddedAfterwards || intensityAfter === null
        ? []
        : [intensityBefore - intensityAfter],
  );
  if (drops.length === 0) return null;
  const total = drops.reduce((sum, drop) => sum + drop);
  // Adding 0 turns the -0 of a slight rise into 0.
  return Math.round(total / drops.length) + 0;
}

// Scores a balanced thought. A term with a missing rating adds 0.
export function scoreReframe(
  { balancedBelief, emotions }: Pick<Entry, "balancedBelief" | "emotions">,
  hotThought: Thought | null,
): number {
  const beliefTerm =
    hotThought && balancedBelief !== null
      ? hotThought.beliefBefore - balancedBelief
      : 0;
  return beliefTerm + (feelingDrop(emotions) ?? 0);
}
