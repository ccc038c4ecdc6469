import { keepLongest } from "@/services/text/ranges";
import type { Range, Token } from "@/services/text/tokens";

import type { Grammar } from "./grammar";

/** Text without its hesitations, and the tokens of that text. */
export interface Passage {
  text: string;
  tokens: Token[];
}

const MARKS_AFTER_FILLER = /^(?:\.{2,}|[,、，…])?[ \u3000]*/;
const COMMA_BEFORE_FILLER = /, *$/;
// Reading the words around one filler costs about as much as reading this many in a row.
const TOKENS_PER_SEAM = 12;

/** The tokens of a filler, and how many characters are gone once it is. */
interface Cut extends Range {
  removed: number;
}

// Reads the gap that a cut has left before a token, unless the cut joined two words.
function readSeam(
  text: string,
  kept: Token[],
  next: Token,
  grammar: Grammar,
): number | undefined {
  let at = kept.length - 1;
  while (at > 0 && kept[at]!.start === kept[at]!.end) at--;
  const offset = kept[at]?.start ?? 0;
  return grammar
    .tokenize(text.slice(offset, next.end))
    .find(({ start, end }) => start + offset === next.start && end > start)
    ?.gap;
}

// Moves the remaining tokens to their places in the shortened text, if that is all they need.
function moveTokens(
  text: string,
  tokens: Token[],
  cuts: Cut[],
  grammar: Grammar,
): Token[] | undefined {
  if (cuts.length * TOKENS_PER_SEAM > tokens.length) return undefined;
  const kept = tokens.slice(0, cuts[0]?.from);
  for (const [index, { to, removed }] of cuts.entries()) {
    const limit = cuts[index + 1]?.from ?? tokens.length;
    for (let at = to; at < limit; at++) {
      const token = tokens[at]!;
      token.start -= removed;
      token.end -= removed;
      if (at === to) {
        const gap = readSeam(text, kept, token, grammar);
        if (gap === undefined) return undefined;
        token.gap = gap;
      }
      kept[kept.length] = token;
    }
  }
  return kept;
}

// Removes hesitations with the commas that set them off, and reads what is left.
export function readWithoutFillers(text: string, grammar: Grammar): Passage {
  const tokens = grammar.tokenize(text);
  const whole = { from: 0, to: tokens.length };
  const fillers = keepLongest(grammar.matchFillers(tokens, whole));
  if (fillers.length === 0) return { text, tokens };
  let fluent = "";
  let at = 0;
  const cuts = fillers.map(({ from, to }): Cut => {
    const { end } = tokens[to - 1]!;
    const between = text.slice(end, tokens[to]?.start);
    const marks = MARKS_AFTER_FILLER.exec(between)?.[0] ?? "";
    const before = text.slice(at, tokens[from]!.start);
    const isSetOff = marks.startsWith(",");
    fluent += isSetOff ? before.replace(COMMA_BEFORE_FILLER, " ") : before;
    at = end + marks.length;
    return { from, to, removed: at - fluent.length };
  });
  fluent += text.slice(at);
  const moved = moveTokens(fluent, tokens, cuts, grammar);
  return { text: fluent, tokens: moved ?? grammar.tokenize(fluent) };
}
