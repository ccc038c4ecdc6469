import type { Writing } from "@/types/lexicon";

import { fold } from "./fold";

/** One word that a written word stands for, and where in it that word begins. */
export interface Spelled {
  text: string;
  offset: number;
}

/** Reads a written word as one or more folded words. */
export type Speller = (written: string) => Spelled[];

const APOSTROPHE = /['’‘ʼ`´′＇]/;

// Creates a speller that folds, and opens up contractions and elisions.
export function createSpeller({
  hasDotlessI,
  spellings = {},
}: Pick<Writing, "hasDotlessI" | "spellings">): Speller {
  const readings = new Map(
    Object.entries(spellings).map(([written, reading]) => [
      fold(written, hasDotlessI),
      fold(reading, hasDotlessI).split(" "),
    ]),
  );

  // The later words of a contraction have no letters of their own, so they sit at its end.
  function place(words: string[], start: number, end: number): Spelled[] {
    return words.map((text, index) => ({ text, offset: index ? end : start }));
  }

  function spellWhole(written: string, offset: number): Spelled[] {
    const text = fold(written, hasDotlessI);
    const words = readings.get(text);
    return words
      ? place(words, offset, offset + written.length)
      : [{ text, offset }];
  }

  return function spell(written: string): Spelled[] {
    const cut = written.search(APOSTROPHE) + 1;
    const elided =
      cut > 0 &&
      !readings.has(fold(written, hasDotlessI)) &&
      readings.get(fold(written.slice(0, cut), hasDotlessI));
    if (!elided) return spellWhole(written, 0);
    const rest = written.slice(cut);
    return [...place(elided, 0, cut), ...(rest ? spellWhole(rest, cut) : [])];
  };
}
