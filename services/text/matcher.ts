import type { Patterns } from "@/types/lexicon";

import { type Automaton, createAutomaton, type State } from "./automaton";
import { cacheByWord } from "./cache";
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
  before: Condition | undefined;
  after: Condition | undefined;
}

const MAX_LOOK_BEHIND = 6;
const STOP = Gap.stop;

// Builds the test for `>x`, or for `>!x` if it is not wanted.
function lookAhead(
  { firstSteps, begin, explore }: Automaton<unknown>,
  isWanted: boolean,
): Condition {
  return (tokens, at) => {
    let token = tokens[at];
    if (token === undefined || token.gap === STOP) return !isWanted;
    let state = firstSteps[token.kind];
    if (state === undefined) state = begin(token.word);
    while (state !== null) {
      if (state.endings.length > 0) return isWanted;
      token = tokens[++at];
      if (token === undefined || token.gap === STOP) break;
      const next: State<unknown> | null | undefined = state.next.get(
        token.kind,
      );
      state = next === undefined ? explore(state, token.word) : next;
    }
    return !isWanted;
  };
}

// Builds the test for `<x`, or for `<!x` if it is not wanted.
function lookBehind(
  { firstSteps, begin, explore }: Automaton<unknown>,
  isWanted: boolean,
): Condition {
  return (tokens, at) => {
    const limit = at > MAX_LOOK_BEHIND ? at - MAX_LOOK_BEHIND : 0;
    let gap = tokens[at]?.gap;
    for (let from = at - 1; from >= limit && gap !== STOP; from--) {
      const first = tokens[from]!;
      gap = first.gap;
      let state = firstSteps[first.kind];
      if (state === null) continue;
      if (state === undefined) state = begin(first.word);
      for (let to = from + 1; state !== null && to < at; to++) {
        const token = tokens[to]!;
        const next: State<unknown> | null | undefined = state.next.get(
          token.kind,
        );
        state = next === undefined ? explore(state, token.word) : next;
      }
      if (state !== null && state.endings.length > 0) return isWanted;
    }
    return !isWanted;
  };
}

// Builds the test for `<x`, `<!x`, `>x` or `>!x`.
function lookAround(builder: GraphBuilder, element: string): Condition {
  const isWanted = element.charAt(1) !== "!";
  const elements = [element.slice(isWanted ? 1 : 2)];
  builder.learn(elements);
  const root = builder.createNode();
  const endings = new Map([[builder.addPath(root, elements), [{ rank: 0 }]]]);
  const look = element.startsWith(">") ? lookAhead : lookBehind;
  return look(createAutomaton(builder, root, endings), isWanted);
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

// Adds a condition to those of one edge of a pattern.
function both(first: Condition | undefined, second: Condition): Condition {
  if (!first) return second;
  return (tokens, at, scope) =>
    first(tokens, at, scope) && second(tokens, at, scope);
}

// Takes a pattern apart into its conditions and the elements between them.
function parse(pattern: string, conditionOf: (element: string) => Condition) {
  const elements = pattern.split(/ +/);
  let before: Condition | undefined;
  let after: Condition | undefined;
  while (/^([#^]$|<)/.test(elements[0] ?? "")) {
    before = both(before, conditionOf(elements.shift()!));
  }
  while (/^([#$]$|>)/.test(elements.at(-1) ?? "")) {
    after = both(after, conditionOf(elements.pop()!));
  }
  return { elements, before, after };
}

// Compiles tagged lists of patterns into one matcher.
export function createMatcher<Tag>(
  builder: GraphBuilder,
  lists: TaggedPatterns<Tag>[],
): Matcher<Tag> {
  const root = builder.createNode();
  const rulesAt = new Map<GraphNode, Rule<Tag>[]>();
  const conditionOf = cacheByWord(
    (element) => EDGE_CONDITIONS[element] ?? lookAround(builder, element),
  );
  lists.forEach(([tag, patterns], rank) =>
    splitList(patterns).forEach((pattern) => {
      const { elements, before, after } = parse(pattern, conditionOf);
      builder.learn(elements);
      addTo(rulesAt, builder.addPath(root, elements), {
        tag,
        rank,
        before,
        after,
      });
    }),
  );
  const automaton = createAutomaton(builder, root, rulesAt);

  // Indexed loops: this is the hot path, and iterators are slow without a JIT.
  return function match(tokens: Token[], scope: Scope): Match<Tag>[] {
    const { firstSteps } = automaton;
    const matches: Match<Tag>[] = [];
    const limit = scope.to;
    for (let from = scope.from; from < limit; from++) {
      let state = firstSteps[tokens[from]!.kind];
      if (state === null) continue;
      if (state === undefined) state = automaton.begin(tokens[from]!.word);
      for (let to = from + 1; state !== null; to++) {
        const rules = state.endings;
        for (let index = 0, count = rules.length; index < count; index++) {
          const { tag, before, after } = rules[index]!;
          if (
            (!after || after(tokens, to, scope)) &&
            (!before || before(tokens, from, scope))
          ) {
            matches[matches.length] = { tag, from, to };
          }
        }
        if (to === limit) break;
        const token = tokens[to]!;
        const next: State<Rule<Tag>> | null | undefined = state.next.get(
          token.kind,
        );
        state =
          next === undefined ? automaton.explore(state, token.word) : next;
      }
    }
    return matches;
  };
}
