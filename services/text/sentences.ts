import type { Lexicon } from "@/types/lexicon";

import { cacheByObject } from "./cache";
import { createReader } from "./reader";
import { cutBetween, type Span } from "./scan";
import { findSentences, type Range, type Token } from "./tokens";

const readerFor = cacheByObject<Lexicon, ReturnType<typeof createReader>>(
  createReader,
);

// Finds the text of some tokens, with their punctuation and without outer spaces.
export function spanOf(text: string, tokens: Token[], range: Range): Span {
  function cutBefore(at: number): number {
    const left = tokens[at - 1];
    const right = tokens[at];
    if (!left) return 0;
    return right ? cutBetween(text, left.end, right.start) : text.length;
  }
  const start = cutBefore(range.from);
  const piece = text.slice(start, cutBefore(range.to));
  return {
    start: start + piece.length - piece.trimStart().length,
    end: start + piece.trimEnd().length,
  };
}

// Finds where each sentence starts and ends.
export function splitSentences(text: string, lexicon: Lexicon): Span[] {
  const tokens = readerFor(lexicon).tokenize(text);
  return findSentences(tokens).map((range) => spanOf(text, tokens, range));
}
