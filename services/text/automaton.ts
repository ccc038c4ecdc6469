import { ANY_WORD, type GraphBuilder, type GraphNode } from "./graph";
import type { Word } from "./vocabulary";

/**
 * Every place in the graph that the words so far can lead to. States are worked out
 * when first needed and then kept, so a word costs one look-up however many patterns
 * there are, and nothing ever backtracks.
 */
export interface State<Ending> {
  nodes: GraphNode[];
  /** What the patterns that end here stand for, by rank. */
  endings: Ending[];
  /** By kind of word; null where no pattern goes on. */
  next: Map<number, State<Ending> | null>;
}

export interface Automaton<Ending> {
  /** Where a first word leads, by its kind. Most steps are first ones, and an array is the fastest look-up. */
  firstSteps: (State<Ending> | null | undefined)[];
  /** Works out a step that `firstSteps` does not hold yet. */
  begin(word: Word): State<Ending> | null;
  /** Works out a step that `next` does not hold yet. */
  explore(state: State<Ending>, word: Word): State<Ending> | null;
}

const MAX_STATES = 20_000;

// Creates the automaton for a finished graph.
export function createAutomaton<Ending extends { rank: number }>(
  { open }: GraphBuilder,
  root: GraphNode,
  endingsAt: Map<GraphNode, Ending[]>,
): Automaton<Ending> {
  const states = new Map<string, State<Ending>>();

  function reach(node: GraphNode, reached: GraphNode[]): void {
    if (reached.includes(node)) return;
    reached.push(node);
    if (node.afterElement) open(node);
    node.skips?.forEach((next) => reach(next, reached));
  }

  function stateOf(reached: GraphNode[]): State<Ending> {
    const key = reached.map((node) => node.id).join();
    const state = states.get(key) ?? {
      nodes: reached.filter((node) => node.edges),
      endings: reached
        .flatMap((node) => endingsAt.get(node) ?? [])
        .sort((a, b) => a.rank - b.rank),
      next: new Map(),
    };
    states.set(key, state);
    return state;
  }

  const firstSteps: Automaton<Ending>["firstSteps"] = [];
  let first: State<Ending> | undefined;

  function begin(word: Word): State<Ending> | null {
    if (!first) {
      const start: GraphNode[] = [];
      reach(root, start);
      first = stateOf(start);
    }
    const next = explore(first, word);
    while (firstSteps.length < word.kind) firstSteps.push(undefined);
    firstSteps[word.kind] = next;
    return next;
  }

  function explore(state: State<Ending>, word: Word): State<Ending> | null {
    if (states.size >= MAX_STATES) {
      states.clear();
      first?.next.clear();
      firstSteps.length = 0;
    }
    const { nodes } = state;
    const { symbols } = word;
    const reached: GraphNode[] = [];
    for (let index = 0; index < nodes.length; index++) {
      const edges = nodes[index]?.edges;
      for (let at = 0; at <= symbols.length; at++) {
        const targets = edges?.get(symbols[at] ?? ANY_WORD);
        if (targets) for (const target of targets) reach(target, reached);
      }
    }
    const next = reached.length > 0 ? stateOf(reached) : null;
    state.next.set(word.kind, next);
    return next;
  }

  return { firstSteps, begin, explore };
}
