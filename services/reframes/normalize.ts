import { cacheByObject, cacheByWord } from "@/services/text/cache";
import { fold } from "@/services/text/fold";
import {
  createMatcher,
  type Match,
  type TaggedPatterns,
} from "@/services/text/matcher";
import { keepLongest, withoutOverlaps } from "@/services/text/ranges";
import { createReader } from "@/services/text/reader";
import { Gap, isSyllable } from "@/services/text/scan";
import type { Token } from "@/services/text/tokens";
import type { Lexicon } from "@/types/lexicon";

export interface NormalizedThought {
  /** Unique and sorted, with no spaces inside. */
  tokens: string[];
  isNegative: boolean;
}

/** A kind of negation, or the words that replace a match: none for a stop word. */
type Tag = "negation" | "notNegation" | string[];

// Stemmers take time in proportion to length or worse, and no real word is longer.
const MAX_STEMMED_LENGTH = 40;

// Compiles what comparing thoughts needs from a lexicon.
function compile(lexicon: Lexicon) {
  const { clustering, frames, negation, writing } = lexicon;
  const { builder, tokenize } = createReader(lexicon);
  const synonyms = Object.entries(clustering.synonyms ?? {}).map(
    ([words, patterns]): TaggedPatterns<Tag> => [
      fold(words, writing.hasDotlessI).split(" "),
      patterns,
    ],
  );
  const match = createMatcher<Tag>(builder, [
    ["negation", negation.words],
    ["notNegation", negation.except],
    ...synonyms,
    [[], clustering.stopWords],
    [[], writing.fillers],
    [[], frames.leadIns],
    [[], frames.leadOuts],
  ]);
  const stem = cacheByWord((word) => {
    const stemmed =
      word.length <= MAX_STEMMED_LENGTH ? clustering.stem?.(word) : word;
    return (stemmed || word).replace(/[\s']/g, "");
  });
  return { tokenize, match, stem };
}

const compiledFor = cacheByObject(compile);

// Lists the words of a stretch of tokens, with pairs of characters for unspaced scripts.
function listWords(tokens: Token[], from: number, to: number): string[] {
  const words: string[] = [];
  let isPaired = false;
  for (let at = from; at < to; at++) {
    const { text } = tokens[at]!.word;
    const next = at + 1 < to ? tokens[at + 1] : undefined;
    // Spaces are ignored, since Korean is often typed without them.
    const hasPair =
      next !== undefined &&
      next.gap <= Gap.space &&
      isSyllable(text) &&
      isSyllable(next.word.text);
    if (hasPair) words.push(text + next.word.text);
    else if (!isPaired) words.push(text);
    isPaired = hasPair;
  }
  return words;
}

// Tells a match that replaces words from one that marks negation.
function isReplacement(match: Match<Tag>): match is Match<string[]> {
  return typeof match.tag !== "string";
}

// Reduces a thought to the stems that carry its meaning, and notes whether it is negated.
export function normalizeThought(
  text: string,
  lexicon: Lexicon,
): NormalizedThought {
  const { tokenize, match, stem } = compiledFor(lexicon);
  const tokens = tokenize(text);
  const matches = match(tokens, { from: 0, to: tokens.length });
  const words: string[] = [];
  let at = 0;
  keepLongest(matches.filter(isReplacement)).forEach(({ tag, from, to }) => {
    if (at < from) words.push(...listWords(tokens, at, from));
    words.push(...tag);
    at = to;
  });
  words.push(...listWords(tokens, at, tokens.length));
  const negations = withoutOverlaps(
    matches.filter(({ tag }) => tag === "negation"),
    matches.filter(({ tag }) => tag === "notNegation"),
  );
  return {
    tokens: [...new Set(words.map(stem))].filter(Boolean).sort(),
    isNegative: negations.length > 0,
  };
}
