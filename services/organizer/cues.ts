import { withoutOverlaps } from "@/services/text/ranges";
import { findSentences } from "@/services/text/tokens";
import type { TextCues, ThoughtKind } from "@/types/hints";
import type { Lexicon } from "@/types/lexicon";

import { splitClauses } from "./clauses";
import { readWithoutFillers } from "./fillers";
import { grammarFor, type HintTag } from "./grammar";
import { weighClauses } from "./weigh";

// The more particular kinds come first: their questions fit better.
const KINDS_BY_FIT: ThoughtKind[] = [
  "mindReading",
  "blame",
  "should",
  "label",
  "prediction",
  "absolute",
];

// Reads what a piece of text shows, for the editor's hints and questions.
export function readCues(text: string, lexicon: Lexicon): TextCues {
  const grammar = grammarFor(lexicon);
  const passage = readWithoutFillers(text, grammar);
  const { tokens } = passage;
  const weighed = weighClauses(splitClauses(tokens, grammar), passage, grammar);
  const hints = findSentences(tokens).flatMap((sentence) =>
    grammar.matchHints(tokens, sentence),
  );
  const found = new Set<HintTag>(hints.map(({ tag }) => tag));
  const harm = withoutOverlaps(
    hints.filter(({ tag }) => tag === "harm"),
    hints.filter(({ tag }) => tag === "notHarm"),
  );
  return {
    thoughtKinds: KINDS_BY_FIT.filter((kind) => found.has(kind)),
    isThought: weighed.some(({ isThought }) => isThought),
    isQuestion: weighed.some(({ isQuestion }) => isQuestion),
    isGuess: found.has("guesses"),
    isAboutHarm: harm.length > 0,
  };
}
