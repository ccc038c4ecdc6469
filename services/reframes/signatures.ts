import type { Language } from "@/types/language";

import { SIMILARITY_THRESHOLD } from "./similarity";

/** A thought as clustering sees it. */
export interface ComparableThought {
  tokens: string[];
  isNegative: boolean;
  language: Language;
}

// Pairs grow with the square of a thought's length, so longer ones use single tokens.
const MAX_PAIRED_TOKENS = 16;
const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

// Continues a 32-bit FNV-1a hash with more text.
function hash(text: string, seed: number): number {
  let value = seed;
  for (let at = 0; at < text.length; at++) {
    value = Math.imul(value ^ text.charCodeAt(at), FNV_PRIME);
  }
  return value;
}

// One fixed order for all tokens. Long words are rarer, so they go first.
function byRarity(a: string, b: string): number {
  return b.length - a.length || (a < b ? -1 : 1);
}

/**
 * Gives numbers of which any two thoughts that may cluster share at least one.
 *
 * This is prefix filtering. Similar sets overlap in at least `minOverlap`
 * tokens, so in a fixed order the first shared token is among a set's first
 * `size - minOverlap + 1`, and the second at most one further on.
 *
 * Signatures are stored: changing them needs a migration that rebuilds them.
 */
export function signaturesOf(thought: ComparableThought): number[] {
  const tokens = [...new Set(thought.tokens)].sort(byRarity);
  const size = tokens.length;
  const minOverlap = Math.ceil(size * SIMILARITY_THRESHOLD);
  const prefixLength = size - minOverlap + 1;
  const scope = hash(`${thought.language} ${thought.isNegative} `, FNV_OFFSET);
  const mayMatchUnpaired =
    size === 1 || size > MAX_PAIRED_TOKENS * SIMILARITY_THRESHOLD;

  const signatures = new Set<number>();
  tokens.slice(0, prefixLength).forEach((first, at) => {
    const single = hash(first, scope);
    if (mayMatchUnpaired) signatures.add(single);
    if (size > MAX_PAIRED_TOKENS) return;
    for (const second of tokens.slice(at + 1, prefixLength + 1)) {
      signatures.add(hash(` ${second}`, single));
    }
  });
  return [...signatures];
}
