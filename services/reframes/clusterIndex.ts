import { addToGroup } from "./groups";
import { signaturesOf, type ComparableThought } from "./signatures";
import { similarity, SIMILARITY_THRESHOLD } from "./similarity";

/** A thought with its signatures worked out. */
export interface SignedThought extends ComparableThought {
  signatures: number[];
}

interface IndexedCluster {
  id: number;
  representative: ComparableThought;
  size: number;
  sketch: number;
}

/** Clusters in memory, under their signatures. */
export type ClusterIndex = Map<number, IndexedCluster[]>;

// Of all the tokens of two similar thoughts, at most this share is in only one of them.
// The small extra keeps rounding from rejecting a pair that is exactly at the threshold.
const MAX_UNSHARED =
  (1 - SIMILARITY_THRESHOLD) / (1 + SIMILARITY_THRESHOLD) + 1e-9;

// Sets one of 32 bits per token. A bit in only one of two sketches is an unshared token.
function sketchOf(tokens: string[]): number {
  let sketch = 0;
  for (const token of tokens) {
    const mix =
      token.charCodeAt(0) * 7 +
      token.charCodeAt(token.length - 1) * 3 +
      token.length;
    sketch |= 1 << (mix % 32);
  }
  return sketch;
}

// Prepares a thought for look-up.
export function sign(thought: ComparableThought): SignedThought {
  return { ...thought, signatures: signaturesOf(thought) };
}

// Files a cluster under the signatures that its representative is given with.
export function addCluster(
  index: ClusterIndex,
  id: number,
  representative: SignedThought,
): void {
  const { tokens, signatures } = representative;
  const cluster = {
    id,
    representative,
    size: tokens.length,
    sketch: sketchOf(tokens),
  };
  for (const signature of signatures) addToGroup(index, signature, cluster);
}

// The clusters that share a signature with a thought, less those that the sketches rule out.
function candidatesFor(
  index: ClusterIndex,
  { tokens, signatures }: SignedThought,
): Set<IndexedCluster> {
  const sketch = sketchOf(tokens);
  const candidates = new Set<IndexedCluster>();
  for (const signature of signatures) {
    for (const cluster of index.get(signature) ?? []) {
      let allowance = (tokens.length + cluster.size) * MAX_UNSHARED;
      // Each pass clears one differing bit.
      for (
        let bits = sketch ^ cluster.sketch;
        bits && allowance >= 0;
        bits &= bits - 1
      )
        allowance--;
      if (allowance >= 0) candidates.add(cluster);
    }
  }
  return candidates;
}

// The ids of the clusters that a thought could join: most similar first, then oldest.
export function matchingClusters(
  index: ClusterIndex,
  thought: SignedThought,
): number[] {
  return [...candidatesFor(index, thought)]
    .filter(
      ({ representative }) => representative.language === thought.language,
    )
    .map(({ id, representative }) => ({
      id,
      value: similarity(thought, representative),
    }))
    .filter(({ value }) => value >= SIMILARITY_THRESHOLD)
    .sort((a, b) => b.value - a.value || a.id - b.id)
    .map(({ id }) => id);
}
