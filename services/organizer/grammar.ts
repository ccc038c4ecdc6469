import { cacheByObject } from "@/services/text/cache";
import {
  createMatcher,
  type Matcher,
  type TaggedPatterns,
} from "@/services/text/matcher";
import { createReader } from "@/services/text/reader";
import type { Tokenizer } from "@/services/text/tokens";
import type { ThoughtKind } from "@/types/hints";
import type { Lexicon } from "@/types/lexicon";

export type Frame = keyof Lexicon["frames"];
export type BoundaryTag = keyof Lexicon["clauses"] | Frame;
export type FeelingTag =
  "except" | "self" | "others" | "carriers" | "negation" | "notNegation";
/** Points are above zero for a thought, and below for an event. */
export type EvidenceTag = number | "question";
export type HintTag = ThoughtKind | "guesses" | "harm" | "notHarm";

/** A lexicon, compiled. */
export interface Grammar {
  tokenize: Tokenizer;
  matchFillers: Matcher<"filler">;
  matchBoundaries: Matcher<BoundaryTag>;
  matchEvidence: Matcher<EvidenceTag>;
  matchHunches: Matcher<"hunch">;
  /** Finds only the feeling words, which most clauses lack. */
  matchFeelings: Matcher<string>;
  matchFeelingContext: Matcher<FeelingTag>;
  matchHints: Matcher<HintTag>;
  negationReach: Lexicon["negation"]["reach"];
}

// Tags each list in a group with its own key.
function tagByKey<Key extends string>(
  group: Partial<Record<Key, string>>,
): TaggedPatterns<Key>[] {
  return Object.entries(group) as TaggedPatterns<Key>[];
}

// Compiles a lexicon's patterns into matchers that share one vocabulary.
function compile(lexicon: Lexicon): Grammar {
  const { clauses, frames, thoughts, events, negation } = lexicon;
  const { names, self, ...feelingContext } = lexicon.feelings;
  const { kinds, ...otherHints } = lexicon.hints;
  const { builder, tokenize } = createReader(lexicon);
  return {
    tokenize,
    matchFillers: createMatcher(builder, [["filler", lexicon.writing.fillers]]),
    matchBoundaries: createMatcher(
      builder,
      tagByKey<BoundaryTag>({ ...clauses, ...frames }),
    ),
    matchEvidence: createMatcher<EvidenceTag>(builder, [
      [4, thoughts.sure],
      [-4, events.sure],
      [2, thoughts.likely],
      [-2, events.likely],
      [1, thoughts.faint],
      [-1, events.faint],
      ["question", lexicon.questions],
    ]),
    matchHunches: createMatcher(builder, [["hunch", lexicon.hunches]]),
    matchFeelings: createMatcher(builder, tagByKey(names)),
    matchFeelingContext: createMatcher(
      builder,
      tagByKey<FeelingTag>({
        self,
        ...feelingContext,
        negation: negation.words,
        notNegation: negation.except,
      }),
    ),
    matchHints: createMatcher(
      builder,
      tagByKey<HintTag>({ ...kinds, ...otherHints }),
    ),
    negationReach: negation.reach,
  };
}

export const grammarFor = cacheByObject(compile);
