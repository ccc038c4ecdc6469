import type { Writing } from "@/types/lexicon";

import { cacheByWord } from "./cache";
import { fold } from "./fold";
import { splitList } from "./graph";
import { Gap, scanWords, type Span } from "./scan";
import type { Speller } from "./spelling";
import type { Vocabulary, Word } from "./vocabulary";

/** A word and its place in the text. The later words of a contraction are empty spans. */
export interface Token extends Span {
  word: Word;
  /** The kind of its word, which every matcher reads. */
  kind: number;
  /** What stands before it: never `Gap.dot`, which becomes a stop or a space. */
  gap: number;
}

/** Tokens from `from` up to, but without, `to`. */
export interface Range {
  from: number;
  to: number;
}

export type Tokenizer = (text: string) => Token[];

const MAX_ABBREVIATION_LENGTH = 8;
const { pause: PAUSE, dot: DOT, stop: STOP } = Gap;
const DIGITS = /^\d+$/;

// Creates the function that reads text as tokens, and knows which dots end a sentence.
export function createTokenizer(
  writing: Pick<Writing, "abbreviations" | "hasOrdinalDots">,
  vocabulary: Vocabulary,
  spell: Speller,
): Tokenizer {
  const abbreviations = new Set(
    splitList(writing.abbreviations).map((word) => fold(word)),
  );
  const read = cacheByWord((written) =>
    spell(written).map(({ text, offset }) => ({
      word: vocabulary.describe(text),
      offset,
    })),
  );
  // In Japanese and Korean every character is looked up, and a number is the cheaper key.
  const characters = new Map<number, Word>();

  function isAbbreviation(text: string, last: Token): boolean {
    if (text.charAt(last.start - 1) !== ".") {
      return abbreviations.has(last.word.text);
    }
    const from = Math.max(0, last.end - MAX_ABBREVIATION_LENGTH);
    const dotted = text.slice(from, last.end).split(/[\s(]/).at(-1) ?? "";
    return abbreviations.has(fold(dotted));
  }

  // Tells punctuation from the marks inside "10:30", "e.g.", "Dr. Lee" and "3. Mai".
  function settleGap(
    text: string,
    last: Token,
    at: number,
    gap: number,
  ): number {
    const before = last.word.text;
    const isTight = at - last.end === 1;
    const isInNumber =
      isTight && DIGITS.test(before) && DIGITS.test(text.charAt(at));
    if (isInNumber) return Gap.space;
    if (gap !== Gap.dot) return gap;
    const isInner =
      (isTight && /^[a-zа-я]$/.test(before)) ||
      (writing.hasOrdinalDots && before.length <= 2 && DIGITS.test(before)) ||
      isAbbreviation(text, last);
    return isInner ? Gap.space : Gap.stop;
  }

  return function tokenize(text: string): Token[] {
    const tokens: Token[] = [];
    let last: Token | undefined;
    scanWords(text, (start, end, scanned) => {
      const gap =
        (scanned === PAUSE || scanned === DOT) && last
          ? settleGap(text, last, start, scanned)
          : scanned;
      const code = end - start === 1 ? text.charCodeAt(start) : 0;
      const known = code && characters.get(code);
      if (known) {
        tokens[tokens.length] = last = {
          word: known,
          kind: known.kind,
          start,
          end,
          gap,
        };
        return;
      }
      const parts = read(text.slice(start, end));
      if (code && parts.length === 1) characters.set(code, parts[0]!.word);
      for (let index = 0; index < parts.length; index++) {
        const { word, offset } = parts[index]!;
        if (last && index > 0) last.end = start + offset;
        last = {
          word,
          kind: word.kind,
          start: start + offset,
          end,
          gap: index ? Gap.none : gap,
        };
        tokens.push(last);
      }
    });
    return tokens;
  };
}

// Groups tokens into sentences.
export function findSentences(tokens: Token[]): Range[] {
  const sentences: Range[] = [];
  let from = 0;
  const { length } = tokens;
  for (let to = 1; to <= length; to++) {
    if (to === length || tokens[to]!.gap === STOP) {
      sentences.push({ from, to });
      from = to;
    }
  }
  return sentences;
}
