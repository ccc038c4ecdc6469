import { keepLongest } from "@/services/text/ranges";
import type { Token } from "@/services/text/tokens";

import type { Grammar } from "./grammar";

/** Text without its hesitations, and the tokens of that text. */
export interface Passage {
  text: string;
  tokens: Token[];
}

const MARKS_AFTER_FILLER = /^(?:\.{2,}|[,、，…])?[ \u3000]*/;
const COMMA_BEFORE_FILLER = /, *$/;

// Removes hesitations with the commas that set them off, and reads what is left.
export function readWithoutFillers(text: string, grammar: Grammar): Passage {
  const tokens = grammar.tokenize(text);
  const whole = { from: 0, to: tokens.length };
  const fillers = keepLongest(grammar.matchFillers(tokens, whole));
  if (fillers.length === 0) return { text, tokens };
  let fluent = "";
  let at = 0;
  for (const { from, to } of fillers) {
    const { end } = tokens[to - 1]!;
    const between = text.slice(end, tokens[to]?.start);
    const marks = MARKS_AFTER_FILLER.exec(between)?.[0] ?? "";
    const before = text.slice(at, tokens[from]!.start);
    const isSetOff = marks.startsWith(",");
    fluent += isSetOff ? before.replace(COMMA_BEFORE_FILLER, " ") : before;
    at = end + marks.length;
  }
  fluent += text.slice(at);
  return { text: fluent, tokens: grammar.tokenize(fluent) };
}
