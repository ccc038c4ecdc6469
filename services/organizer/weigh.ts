import type { Match } from "@/services/text/matcher";
import { keepLongest } from "@/services/text/ranges";

import { type Clause, type Link, OPENERS } from "./clauses";
import type { Passage } from "./fillers";
import type { EvidenceTag, Grammar } from "./grammar";

export interface WeighedClause {
  clause: Clause;
  /** Above zero for a thought, below for an event. */
  points: number;
  isQuestion: boolean;
  /** Settled together with its neighbours, so it can disagree with `points`. */
  isThought: boolean;
}

const FRAME_POINTS = 6;
const QUESTION_POINTS = 3;
// Enough to outweigh a faint sign of an event, and not a likely one.
const HUNCH_POINTS = 2.2;
const MAX_CLAUSES_FOR_HUNCH = 4;
// With no evidence either way, words stay in the situation.
const STARTING_POINTS = -0.25;
/** The points it costs to put a clause in another column than the one before it. */
const COST_OF_CHANGE: Record<Link, number> = {
  sentence: 0,
  runOn: 0.4,
  joined: 0.9,
  dependent: 2.5,
};
const QUESTION_MARK = /[?？]/;
const QUOTATION_MARK = /["“”„«»「」]/;
const MAX_QUOTATION_LENGTH = 400;

// Tells evidence with points from the words of a question.
function hasPoints(match: Match<EvidenceTag>): match is Match<number> {
  return match.tag !== "question";
}

// Adds up the evidence in one clause.
function weigh(
  clause: Clause,
  { text, tokens }: Passage,
  grammar: Grammar,
): WeighedClause {
  const matches = grammar.matchEvidence(tokens, clause);
  const evidence = matches.filter(hasPoints);
  const after = text.slice(
    tokens[clause.to - 1]!.end,
    tokens[clause.to]?.start,
  );
  const isQuestion =
    evidence.length < matches.length || QUESTION_MARK.test(after);
  let points = STARTING_POINTS + (isQuestion ? QUESTION_POINTS : 0);
  if (clause.frame) {
    const { tag } = clause.frame;
    const isSpeech = tag === "speechOpeners" || tag === "speechClosers";
    points = isSpeech ? -FRAME_POINTS : FRAME_POINTS;
  } else {
    keepLongest(evidence).forEach(({ tag }) => (points += tag));
  }
  return { clause, points, isQuestion, isThought: false };
}

// Finds where the quotation that a clause's opener introduces ends, or gives 0.
function findQuotationEnd(
  { frame }: Clause,
  { text, tokens }: Passage,
): number {
  const quoted = frame && OPENERS.includes(frame.tag) && tokens[frame.to];
  if (!quoted) return 0;
  const { start } = quoted;
  const gap = text.slice(tokens[frame.to - 1]!.end, start);
  if (!QUOTATION_MARK.test(gap)) return 0;
  return (
    start +
    text.slice(start, start + MAX_QUOTATION_LENGTH).search(QUOTATION_MARK)
  );
}

// Holds a quotation together, and gives it the points of the "she said" or "I thought" before it.
function extendQuotations(weighed: WeighedClause[], passage: Passage): void {
  let end = 0;
  let points = 0;
  weighed.forEach((item) => {
    if (passage.tokens[item.clause.from]!.start < end) {
      item.points = points;
      item.clause.link = "dependent";
    } else if (item.clause.frame) {
      end = findQuotationEnd(item.clause, passage);
      points = item.points;
    }
  });
}

// Gives the cost of changing column between a clause and the one listed before it.
function costOfChange(weighed: WeighedClause[], index: number): number {
  const clause = weighed[index]?.clause;
  const isAdjacent = clause && weighed[index - 1]?.clause.to === clause.from;
  return isAdjacent ? COST_OF_CHANGE[clause.link] : 0;
}

// Picks the columns that fit the evidence best with the fewest changes.
function settleColumns(weighed: WeighedClause[]): void {
  // Viterbi with two states, which needs only the lead of "thought" over "event".
  let lead = 0;
  const leads = weighed.map(({ points }, index) => {
    const cost = costOfChange(weighed, index);
    lead = points + Math.max(-cost, Math.min(cost, lead));
    return lead;
  });
  for (let index = weighed.length - 1; index >= 0; index--) {
    const cost = costOfChange(weighed, index + 1);
    const pull = weighed[index + 1]?.isThought ? cost : -cost;
    weighed[index]!.isThought = leads[index]! + pull > 0;
  }
}

// Finds the likeliest thought of a short reflection that tells an event and shows none.
function findHunch(
  weighed: WeighedClause[],
  { tokens }: Passage,
  grammar: Grammar,
): WeighedClause | undefined {
  const isLacking =
    weighed.length <= MAX_CLAUSES_FOR_HUNCH &&
    weighed.every(({ isThought }) => !isThought);
  if (!isLacking) return undefined;
  // The most event-like clause is never a candidate.
  const lowest = Math.min(...weighed.map(({ points }) => points));
  return weighed
    .filter(
      ({ clause, points }) => points > lowest && clause.link !== "dependent",
    )
    .filter(({ clause }) => grammar.matchHunches(tokens, clause).length > 0)
    .sort((a, b) => b.points - a.points)[0];
}

// Decides for each clause whether it is a thought.
export function weighClauses(
  clauses: Clause[],
  passage: Passage,
  grammar: Grammar,
): WeighedClause[] {
  const weighed = clauses.map((clause) => weigh(clause, passage, grammar));
  extendQuotations(weighed, passage);
  settleColumns(weighed);
  const hunch = findHunch(weighed, passage, grammar);
  if (hunch) {
    hunch.points += HUNCH_POINTS;
    settleColumns(weighed);
  }
  return weighed;
}
