import { spanOf } from "@/services/text/sentences";
import type { Range } from "@/services/text/tokens";
import type { Lexicon } from "@/types/lexicon";
import type { Structure } from "@/types/record";

import { type Clause, splitClauses } from "./clauses";
import { findFeelings } from "./feelings";
import { type Passage, readWithoutFillers } from "./fillers";
import { grammarFor } from "./grammar";
import { weighClauses, type WeighedClause } from "./weigh";

/** A stretch of the person's words that goes to one column. */
interface Piece extends Range {
  isThought: boolean;
  points: number;
}

const LOOSE_END = /[\s,;:、，；：(（–—-]/;
const SENTENCE_END = /[.!?…。！？]["'”’»」)]?$/;
const UNEVEN_SPACE = /\s{2,}|[^\S ]/g;

// Finds the words of a clause that open a piece: without joiners, a lead-in or a lead-out.
function trimClause(clause: Clause, { tokens }: Passage): Range {
  const { frame, head, link, to } = clause;
  const from = link === "sentence" && !frame ? clause.from : head;
  if (frame?.tag === "leadIns" && frame.from <= head && frame.to < to) {
    const next = tokens[frame.to]!;
    // "I thought that's it" keeps the whole of "that's".
    return { from: next.start < next.end ? frame.to : frame.to - 1, to };
  }
  if (frame?.tag === "leadOuts" && frame.to === to && frame.from > from) {
    return { from, to: frame.from };
  }
  return { from, to };
}

// Tells whether a clause carries on a piece. Each thought of its own is listed apart.
function continues(piece: Piece, weighed: WeighedClause): boolean {
  const { clause, isThought, points } = weighed;
  if (piece.to !== clause.from || piece.isThought !== isThought) return false;
  if (!isThought) return true;
  if (clause.link === "sentence" || clause.frame?.tag === "leadIns") {
    return false;
  }
  return clause.link !== "runOn" || points <= 1 || piece.points <= 1;
}

// Joins neighbouring clauses of the same column.
function gatherPieces(clauses: WeighedClause[], passage: Passage): Piece[] {
  const pieces: Piece[] = [];
  clauses.forEach((weighed) => {
    const { clause, isThought, points } = weighed;
    const { from, to } = trimClause(clause, passage);
    const last = pieces[pieces.length - 1];
    if (last && continues(last, weighed)) {
      last.to = to;
      last.points = Math.max(last.points, points);
    } else {
      pieces.push({ from, to, isThought, points });
    }
  });
  return pieces;
}

// Evens out spaces and line ends, and keeps line breaks.
function evenSpaces(text: string): string {
  return text.replace(UNEVEN_SPACE, (space) =>
    /[\n\r]/.test(space) ? "\n" : " ",
  );
}

// Copies out a piece's words, without a comma left hanging at the end.
function quote({ text, tokens }: Passage, piece: Range): string {
  const span = spanOf(text, tokens, piece);
  let { end } = span;
  while (end > span.start && LOOSE_END.test(text.charAt(end - 1))) end--;
  return evenSpaces(text.slice(span.start, end));
}

// Joins the situation's pieces. A line break stands in for a missing full stop.
function joinSituation(parts: string[]): string {
  return parts
    .map((part) => part + (SENTENCE_END.test(part.slice(-2)) ? " " : "\n"))
    .join("")
    .trimEnd();
}

// Sorts a reflection into what happened, what was felt and what was thought.
export function organize(text: string, lexicon: Lexicon): Structure {
  const grammar = grammarFor(lexicon);
  const passage = readWithoutFillers(text, grammar);
  if (passage.tokens.length === 0) {
    const situation = evenSpaces(passage.text.trim());
    return { situation, emotions: [], thoughts: [] };
  }
  const clauses = splitClauses(passage.tokens, grammar);
  const { names, spentClauses } = findFeelings(
    passage.tokens,
    clauses,
    grammar,
  );
  const remaining = clauses.filter((clause) => !spentClauses.has(clause));
  const pieces = gatherPieces(
    weighClauses(remaining, passage, grammar),
    passage,
  );
  function quoteColumn(isThought: boolean): string[] {
    return pieces
      .filter((piece) => piece.isThought === isThought)
      .map((piece) => quote(passage, piece));
  }
  return {
    situation: joinSituation(quoteColumn(false)),
    emotions: names,
    thoughts: quoteColumn(true),
  };
}
