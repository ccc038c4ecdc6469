import type { NormalizedThought } from "./normalize";

export const SIMILARITY_THRESHOLD = 0.6;

// Gives the Jaccard similarity of two thoughts, or 0 if only one of them is negated.
export function similarity(a: NormalizedThought, b: NormalizedThought): number {
  if (a.isNegative !== b.isNegative) return 0;
  // Both lists are sorted, so one walk counts what they share.
  let shared = 0;
  let left = 0;
  let right = 0;
  while (left < a.tokens.length && right < b.tokens.length) {
    const first = a.tokens[left]!;
    const second = b.tokens[right]!;
    if (first === second) shared++;
    if (first <= second) left++;
    if (first >= second) right++;
  }
  return shared && shared / (a.tokens.length + b.tokens.length - shared);
}
