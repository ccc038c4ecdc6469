import type { Classes, Lexicon } from "@/types/lexicon";

import { createGraphBuilder, type GraphBuilder } from "./graph";
import { createSpeller, type Speller } from "./spelling";
import { createTokenizer, type Tokenizer } from "./tokens";
import { createVocabulary } from "./vocabulary";

/** Build every matcher with `builder` before the first call of `tokenize`. */
export interface Reader {
  builder: GraphBuilder;
  tokenize: Tokenizer;
}

// Pairs a tokenizer with the builder of the patterns that its tokens can match.
export function createReader(
  {
    classes,
    writing,
  }: { classes: Classes; writing: Partial<Lexicon["writing"]> },
  spell: Speller = createSpeller(writing),
): Reader {
  const vocabulary = createVocabulary();
  return {
    builder: createGraphBuilder(classes, vocabulary, spell),
    tokenize: createTokenizer(writing, vocabulary, spell),
  };
}
