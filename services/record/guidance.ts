import { feelingDrop } from "@/services/reframes/score";
import type { ThoughtKind } from "@/types/hints";
import type { Emotion, Entry, Thought } from "@/types/record";
import { hotThought, isFilled } from "./record";

const GENERAL_QUESTIONS = [
  "overlooked",
  "friend",
  "absolute",
  "later",
] as const;

export type Question = ThoughtKind | (typeof GENERAL_QUESTIONS)[number];

export const LOW_BELIEF = 40;

// The thoughts being examined: the hot one, or all of them until one is chosen.
export function thoughtsInFocus(entry: Pick<Entry, "thoughts">): Thought[] {
  const hot = hotThought(entry);
  return hot ? [hot] : entry.thoughts.filter(({ text }) => isFilled(text));
}

// Questions for "Evidence against", those that fit the thought first.
export function questionsFor(kinds: ThoughtKind[]): Question[] {
  return [...new Set([...kinds, ...GENERAL_QUESTIONS])];
}

// How the record ends, once a feeling has been rated twice.
export function ending(emotions: Emotion[]): "eased" | "noBetter" | null {
  const drop = feelingDrop(emotions);
  if (drop === null) return null;
  return drop > 0 ? "eased" : "noBetter";
}
