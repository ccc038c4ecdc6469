import type { Language } from "@/types/language";

import { isUnspaced, joinSpeech } from "./joinSpeech";

const PAUSE_MS = 1_000;
/** Fewer words than this can recur by chance, or because the person repeats them. */
const TELLING_WORDS = 3;
/** No revision shrinks a text of this many words by this ratio. */
const COLLAPSE_WORDS = 6;
const COLLAPSE_RATIO = 3;

export interface Transcript {
  /** Takes in one result of the current run. */
  add(text: string, isFinal: boolean, now: number): void;
  read(): string;
}

/** Splits text into comparable words, or into characters where there are no spaces. */
function toWords(text: string, language: Language): string[] {
  const bare = text.toLowerCase().replace(/[^\p{L}\p{N}\s]/gu, "");
  return bare.match(isUnspaced(language) ? /\S/gu : /\S+/gu) ?? [];
}

/** Says whether a list of words begins with another. */
function startsWith(words: string[], prefix: string[]): boolean {
  return prefix.every((word, index) => words[index] === word);
}

/** Says whether a result begins a new utterance, where it should revise the last. */
function isStartingOver(
  before: string[],
  after: string[],
  isAfterPause: boolean,
): boolean {
  const hasCollapsed =
    before.length >= COLLAPSE_WORDS &&
    after.length * COLLAPSE_RATIO <= before.length;
  if (hasCollapsed || !isAfterPause) return hasCollapsed;
  const remaining = new Set(after);
  const kept = before.filter((word) => remaining.has(word)).length;
  const isShortOpening =
    after.length < Math.min(before.length, TELLING_WORDS + 1);
  return isShortOpening || kept * 2 <= before.length;
}

/** Gathers one run's results as finished segments plus one that may still be revised. */
export function createTranscript(
  language: Language,
  hasUnmarkedSegments: boolean,
): Transcript {
  const finished: string[] = [];
  let open = "";
  let changedAt = 0;

  /** Keeps the open segment for good. */
  function finishSegment(): void {
    if (open !== "") finished.push(open);
    open = "";
  }

  /** Drops finished segments that a result says again, so that it replaces them. */
  function dropRestated(words: string[], isFinal: boolean): void {
    for (const from of [0, finished.length - 1]) {
      const earlier = toWords(finished.slice(from).join(" "), language);
      // Real speech arrives a word or two at a time, and never first as a final.
      const isTooSudden = isFinal || earlier.length >= TELLING_WORDS;
      if (isTooSudden && startsWith(words, earlier)) {
        finished.splice(from);
        return;
      }
    }
  }

  /** Infers the segment boundaries that iOS leaves unmarked. */
  function inferBoundary(text: string, isFinal: boolean, now: number): void {
    const before = toWords(open, language);
    const after = toWords(text, language);
    if (before.join(" ") === after.join(" ")) return;
    const isAfterPause = !isFinal && now - changedAt >= PAUSE_MS;
    if (open === "") dropRestated(after, isFinal);
    else if (isStartingOver(before, after, isAfterPause)) finishSegment();
    changedAt = now;
  }

  /** Takes in one result. An empty final keeps the words heard before it. */
  function add(text: string, isFinal: boolean, now: number): void {
    if (text.trim() !== "") {
      if (hasUnmarkedSegments) inferBoundary(text, isFinal, now);
      open = text;
    }
    if (isFinal) finishSegment();
  }

  /** Returns everything heard in this run. */
  function read(): string {
    return [...finished, open].reduce(
      (whole, segment) => joinSpeech(whole, segment, language),
      "",
    );
  }

  return { add, read };
}
