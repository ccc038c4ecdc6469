import type { Match } from "@/services/text/matcher";
import { keepLongest } from "@/services/text/ranges";

import type { Clause, Link } from "./clauses";
import type { Passage } from "./fillers";
import type { Grammar } from "./grammar";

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

// Tells evidence with points from the words of a question.
function hasPoints(match: Match<number | "question">): match is Match<number> {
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

// Gives the cost of changing column between a clause and the one listed before it.
function costOfChange(weighed: WeighedClause[], index: number): number {
  const clause = weighed[index]?.clause;
  const isAdjacent = clause && weighed[index - 1]?.clause.to === clause.from;
  return isAdjacent ? COST_OF_CHANGE[clause.link] : 0;
}

// Weighs clauses, then picks the columns that fit the evidence best with the fewest changes.
export function weighClauses(
  clauses: Clause[],
  passage: Passage,
  grammar: Grammar,
): WeighedClause[] {
  const weighed = clauses.map((clause) => weigh(clause, passage, grammar));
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
  return weighed;
}
