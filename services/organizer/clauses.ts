import type { Match, Scope } from "@/services/text/matcher";
import { Gap } from "@/services/text/scan";
import { findSentences, type Range, type Token } from "@/services/text/tokens";

import type { BoundaryTag, Frame, Grammar } from "./grammar";

/** How a clause hangs on the one before it. */
export type Link = "sentence" | "runOn" | "joined" | "dependent";

export interface Clause extends Required<Scope> {
  link: Link;
  /** The words that settle its column outright, if any do. */
  frame?: Match<Frame>;
}

/** For the boundary before each token, the flags below. */
type Marks = Uint8Array;
const DIVIDES = 1;
const DEPENDS = 2;
const FOLLOWS_CONNECTIVE = 4;
const HELD = 8;
const HELD_UNLESS_COMMA = 16;
const IN_JOINER = 32;
const PAUSE = Gap.pause;

/** The flags that a match sets before its first word and after its last. */
const FLAGS_AROUND: Record<
  Exclude<BoundaryTag, "starts" | "joiners">,
  { before: number; after: number }
> = {
  ends: { before: 0, after: DIVIDES | FOLLOWS_CONNECTIVE },
  dependents: { before: DIVIDES | DEPENDS, after: HELD_UNLESS_COMMA },
  dependentEnds: { before: 0, after: DIVIDES | DEPENDS },
  keepTogether: { before: 0, after: HELD_UNLESS_COMMA },
  thoughtOpeners: { before: 0, after: HELD },
  leadIns: { before: 0, after: HELD },
  speechOpeners: { before: 0, after: HELD },
  thoughtClosers: { before: HELD, after: DIVIDES },
  leadOuts: { before: HELD, after: DIVIDES },
  speechClosers: { before: HELD, after: DIVIDES },
};
export const OPENERS: BoundaryTag[] = [
  "thoughtOpeners",
  "leadIns",
  "speechOpeners",
];
const CLOSERS: BoundaryTag[] = ["thoughtClosers", "leadOuts", "speechClosers"];

// Sets a flag on the boundaries from `from` to `to`, both included.
function flag(marks: Marks, from: number, to: number, value: number): void {
  for (let at = from; at <= to; at++) marks[at]! |= value;
}

// Records what one match says about the boundaries in and around it.
function mark(marks: Marks, { tag, from, to }: Match<BoundaryTag>): void {
  if (tag === "starts") {
    marks[from]! |= DIVIDES;
    return;
  }
  flag(marks, from + 1, to - 1, HELD);
  if (tag === "joiners") {
    flag(marks, from, to - 1, IN_JOINER);
    return;
  }
  const around = FLAGS_AROUND[tag];
  marks[from]! |= around.before;
  marks[to]! |= around.after;
}

// Tells whether the marks and the punctuation put a new clause at a token.
function isBoundary(token: Token, marks: number): boolean {
  if (marks & HELD || token.start === token.end) return false;
  if (token.gap === PAUSE) return true;
  return (marks & (DIVIDES | HELD_UNLESS_COMMA)) === DIVIDES;
}

// Names the link of a clause that begins inside a sentence.
function linkAt(token: Token, marks: number): Link {
  if (marks & DEPENDS) return "dependent";
  const isJoined =
    token.gap === PAUSE || marks & (IN_JOINER | FOLLOWS_CONNECTIVE);
  return isJoined ? "joined" : "runOn";
}

// Divides a sentence at its boundaries. Joiners go with the clause that follows them.
function divide(tokens: Token[], marks: Marks, sentence: Range): Clause[] {
  const { from: first, to } = sentence;
  let open: Clause = { from: first, head: first, to, link: "sentence" };
  const clauses = [open];
  let before = marks[first]!;
  for (let at = first + 1; at < to; at++) {
    const token = tokens[at]!;
    const flags = marks[at]!;
    const isAfterJoiner = before & IN_JOINER;
    before = flags;
    if (isAfterJoiner && open.head === at - 1 && token.start < token.end) {
      open.head = at;
    } else if (
      (flags & DIVIDES || token.gap === PAUSE) &&
      isBoundary(token, flags)
    ) {
      let from = at;
      while (token.gap !== PAUSE && from - 1 > open.head) {
        if (!(marks[from - 1]! & IN_JOINER)) break;
        from--;
      }
      open.to = from;
      open = { from, head: at, to, link: linkAt(tokens[from]!, marks[from]!) };
      clauses.push(open);
    }
  }
  return clauses;
}

// Gives each clause its outermost frame: the last closer, else the first opener.
function assignFrames(clauses: Clause[], matches: Match<BoundaryTag>[]): void {
  let index = 0;
  matches.forEach((match) => {
    if (match.tag === "starts" || match.tag === "ends") return;
    const isCloser = CLOSERS.includes(match.tag);
    if (!isCloser && !OPENERS.includes(match.tag)) return;
    while (clauses[index]!.to <= match.from) index++;
    const clause = clauses[index]!;
    const { frame } = clause;
    const isOuter =
      !frame ||
      (match.to > frame.to && (isCloser || match.from === frame.from));
    if (isOuter && match.to <= clause.to) clause.frame = match as Match<Frame>;
  });
}

// Splits tokens into clauses, with or without the help of punctuation.
export function splitClauses(tokens: Token[], grammar: Grammar): Clause[] {
  const marks = new Uint8Array(tokens.length + 1);
  return findSentences(tokens).flatMap((sentence) => {
    const matches = grammar.matchBoundaries(tokens, sentence);
    matches.forEach((match) => mark(marks, match));
    const clauses = divide(tokens, marks, sentence);
    assignFrames(clauses, matches);
    return clauses;
  });
}
