import type { Match } from "@/services/text/matcher";
import { keepLongest, withoutOverlaps } from "@/services/text/ranges";
import type { Range, Token } from "@/services/text/tokens";

import type { Clause } from "./clauses";
import type { FeelingTag, Grammar } from "./grammar";

export interface Feelings {
  /** Chip names, each once, in the order of mention. */
  names: string[];
  /** The clauses that say nothing more than their chips do. */
  spentClauses: Set<Clause>;
}

type Context = Match<FeelingTag>[];

// How many clauses back a list such as "he was cold, tired, angry" is followed.
const MAX_CLAUSES_BACK = 3;
// Keeps the work linear when one endless clause repeats a feeling.
const MAX_FEELINGS_PER_CLAUSE = 24;

// Picks the matches with one tag.
function tagged(context: Context, wanted: FeelingTag): Context {
  return context.filter(({ tag }) => tag === wanted);
}

// Picks the markers of who is feeling; "my boss" overrules the "my" inside it.
function findPeople(context: Context): Context {
  return keepLongest(
    context.filter(({ tag }) => tag === "self" || tag === "others"),
  );
}

// Finds who a feeling belongs to: the marker on it, else before it, else after it.
function findOwner(feeling: Range, people: Context): FeelingTag | undefined {
  const nextAt = people.findIndex(({ from }) => from >= feeling.to);
  return (nextAt < 0 ? people.at(-1) : people[Math.max(0, nextAt - 1)])?.tag;
}

// Tells whether a negation is near enough to deny a feeling.
function isDenied(
  feeling: Range,
  negations: Range[],
  { before, after }: Grammar["negationReach"],
): boolean {
  return negations.some(({ from, to }) => {
    if (to <= feeling.from) return feeling.from - to < before;
    if (from >= feeling.to) return from - feeling.to < after;
    // A negation inside a longer phrase, as in "can't stand", is part of the feeling.
    const isInside = from >= feeling.from && to <= feeling.to;
    return !isInside || feeling.to - feeling.from === 1;
  });
}

// Tells whether a clause holds nothing but the given feelings and the words that carry them.
function isSpent(clause: Clause, feelings: Range[], context: Context): boolean {
  const covered = new Uint8Array(clause.to - clause.from);
  function cover({ from, to }: Range): void {
    covered.fill(1, from - clause.from, to - clause.from);
  }
  feelings.forEach(cover);
  context.forEach((match) => {
    if (match.tag === "carriers" || match.tag === "self") cover(match);
  });
  return !covered.includes(0, clause.head - clause.from);
}

// Finds the writer's own feelings, leaving out denied ones and other people's.
export function findFeelings(
  tokens: Token[],
  clauses: Clause[],
  grammar: Grammar,
): Feelings {
  const names = new Set<string>();
  const spentClauses = new Set<Clause>();
  const contexts: Context[] = [];

  function contextOf(index: number): Context {
    return (contexts[index] ??= grammar.matchFeelingContext(
      tokens,
      clauses[index]!,
    ));
  }

  function findEarlierOwner(index: number): FeelingTag {
    for (let at = index; at > index - MAX_CLAUSES_BACK; at--) {
      if (clauses[at]!.link === "sentence") break;
      const owner = findPeople(contextOf(at - 1)).at(-1)?.tag;
      if (owner) return owner;
    }
    return "self";
  }

  clauses.forEach((clause, index) => {
    const mentioned = keepLongest(grammar.matchFeelings(tokens, clause));
    if (mentioned.length === 0) return;
    const context = contextOf(index);
    const people = findPeople(context);
    const negations = withoutOverlaps(
      tagged(context, "negation"),
      tagged(context, "notNegation"),
    );
    const felt = withoutOverlaps(mentioned, tagged(context, "except"))
      .slice(0, MAX_FEELINGS_PER_CLAUSE)
      .filter(
        (feeling) =>
          (findOwner(feeling, people) ?? findEarlierOwner(index)) === "self" &&
          !isDenied(feeling, negations, grammar.negationReach),
      );
    felt.forEach(({ tag }) => names.add(tag));
    if (felt.length === 0 || !isSpent(clause, felt, context)) return;
    spentClauses.add(clause);
    // "Honestly, I was scared" should not leave "Honestly" behind.
    const lead = clause.link === "sentence" ? undefined : clauses[index - 1];
    if (lead && isSpent(lead, [], contextOf(index - 1))) spentClauses.add(lead);
  });
  return { names: [...names], spentClauses };
}
