import { isFilled } from "@/services/record/record";
import type { Entry } from "@/types/record";

// Brings a slider's value to a whole number from 0 to 100.
function toRating(value: number): number {
  return Math.min(100, Math.max(0, Math.round(value) || 0));
}

// The same, for a rating that may not have been given.
function toOptionalRating(value: number | null): number | null {
  return value === null ? null : toRating(value);
}

// Tells whether a list item has been written in.
function hasText({ text }: { text: string }): boolean {
  return isFilled(text);
}

// An entry as it is stored: no blank list items, and only ratings that a backup accepts.
export function tidyEntry(entry: Entry): Entry {
  return {
    ...entry,
    emotions: entry.emotions
      .filter(({ name }) => isFilled(name))
      .map((emotion) => ({
        ...emotion,
        intensityBefore: toRating(emotion.intensityBefore),
        intensityAfter: toOptionalRating(emotion.intensityAfter),
      })),
    thoughts: entry.thoughts.filter(hasText).map((thought) => ({
      ...thought,
      beliefBefore: toRating(thought.beliefBefore),
    })),
    evidenceFor: entry.evidenceFor.filter(hasText),
    evidenceAgainst: entry.evidenceAgainst.filter(hasText),
    balancedBelief: toOptionalRating(entry.balancedBelief),
  };
}
