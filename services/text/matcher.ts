import type { Patterns } from "@/types/lexicon";

import { type Automaton, createAutomaton } from "./automaton";
import { type GraphBuilder, type GraphNode, splitList } from "./graph";
import { Gap } from "./scan";
import type { Range, Token } from "./tokens";
import { addTo } from "./vocabulary";

export interface Match<Tag> extends Range {
  tag: Tag;
}

/** Where to search. `^` also holds at `head`, the first word after any joiners. */
export interface Scope extends Range {
  head?: number;
}

/** Finds the matches in a scope, ordered by their start and then by their end. */
export type Matcher<Tag> = (tokens: Token[], scope: Scope) => Match<Tag>[];

/** A list of patterns, and the tag that its matches carry. */
export type TaggedPatterns<Tag> = [Tag, Patterns | undefined];

/** Tests the boundary before the token at `at`. */
type Condition = (tokens: Token[], at: number, scope: Scope) => boolean;

interface Rule<Tag> {
  tag: Tag;
  /** The place of its list, which orders matches on the same words. */
  rank: number;
  before: Condition[];
  after: Condition[];
}

const MAX_LOOK_BEHIND = 6;

// Tells whether an automaton accepts tokens from `from`, ending at `to` if that is given.
function accepts(
  { first, explore }: Automaton<unknown>,
  tokens: Token[],
  from: number,
  to?: number,
): boolean {
  let state = first;
  for (let at = from; at < (to ?? tokens.length); at++) {
    const { word, gap } = tokens[at]!;
    if (gap === Gap.stop && (at > from || to === undefined)) return false;
    let next = state.next.get(word.kind);
    if (next === undefined) next = explore(state, word);
    if (next === null) return false;
    if (next.endings.length > 0 && (to ?? at + 1) === at + 1) return true;
    state = next;
  }
  return false;
}

// Builds the test for `<x`, `<!x`, `>x` or `>!x`.
function lookAround(builder: GraphBuilder, element: string): Condition {
  const isWanted = element.charAt(1) !== "!";
  const root = builder.createNode();
  const end = builder.addPath(root, [element.slice(isWanted ? 1 : 2)]);
  const automaton = createAutomaton(root, new Map([[end, [{ rank: 0 }]]]));
  if (element.startsWith(">")) {
    return (tokens, at) => accepts(automaton, tokens, at) === isWanted;
  }
  return (tokens, at) => {
    const limit = Math.max(0, at - MAX_LOOK_BEHIND);
    for (let from = at - 1; from >= limit; from--) {
      if (tokens[from + 1]?.gap === Gap.stop) break;
      if (accepts(automaton, tokens, from, at)) return isWanted;
    }
    return !isWanted;
  };
}

// Reads the gap before a token; the end of the text is a stop.
function gapAt(tokens: Token[], at: number): number {
  return tokens[at]?.gap ?? Gap.stop;
}

const EDGE_CONDITIONS: Record<string, Condition> = {
  "^": (tokens, at, { from, head = from }) =>
    at <= head || gapAt(tokens, at) >= Gap.pause,
  $: (tokens, at, { to }) => at === to || gapAt(tokens, at) >= Gap.pause,
  "#": (tokens, at) => gapAt(tokens, at) >= Gap.space,
};

// Takes a pattern apart into its conditions and the elements between them.
function parse(builder: GraphBuilder, pattern: string) {
  const elements = pattern.split(/ +/);
  const before: Condition[] = [];
  const after: Condition[] = [];
  function conditionOf(element: string = ""): Condition {
    return EDGE_CONDITIONS[element] ?? lookAround(builder, element);
  }
  while (/^([#^]$|<)/.test(elements[0] ?? "")) {
    before.push(conditionOf(elements.shift()));
  }
  while (/^([#$]$|>)/.test(elements.at(-1) ?? "")) {
    after.push(conditionOf(elements.pop()));
  }
  return { elements, before, after };
}

// Tells whether all of a rule's conditions hold at one of its edges.
function holds(
  conditions: Condition[],
  tokens: Token[],
  at: number,
  scope: Scope,
): boolean {
  for (let index = 0; index < conditions.length; index++) {
    if (!conditions[index]!(tokens, at, scope)) return false;
  }
  return true;
}

// Compiles tagged lists of patterns into one matcher.
export function createMatcher<Tag>(
  builder: GraphBuilder,
  lists: TaggedPatterns<Tag>[],
): Matcher<Tag> {
  const root = builder.createNode();
  const rulesAt = new Map<GraphNode, Rule<Tag>[]>();
  for (const [rank, [tag, patterns]] of lists.entries()) {
    for (const pattern of splitList(patterns)) {
      const { elements, ...conditions } = parse(builder, pattern);
      addTo(rulesAt, builder.addPath(root, elements), {
        tag,
        rank,
        ...conditions,
      });
    }
  }
  const { first, explore } = createAutomaton(root, rulesAt);

  // Indexed loops: this is the hot path, and iterators are slow without a JIT.
  return function match(tokens: Token[], scope: Scope): Match<Tag>[] {
    const matches: Match<Tag>[] = [];
    const limit = scope.to;
    for (let from = scope.from; from < limit; from++) {
      let state = first;
      for (let to = from + 1; to <= limit; to++) {
        const { word } = tokens[to - 1]!;
        let next = state.next.get(word.kind);
        if (next === undefined) next = explore(state, word);
        if (next === null) break;
        state = next;
        const rules = state.endings;
        for (let index = 0; index < rules.length; index++) {
          const { tag, before, after } = rules[index]!;
          if (
            (before.length === 0 || holds(before, tokens, from, scope)) &&
            (after.length === 0 || holds(after, tokens, to, scope))
          ) {
            matches.push({ tag, from, to });
          }
        }
      }
    }
    return matches;
  };
}
