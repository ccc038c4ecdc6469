import { addToGroup } from "./groups";
import { signaturesOf, type ComparableThought } from "./signatures";
import { similarity, SIMILARITY_THRESHOLD } from "./similarity";

/** A thought with its signatures worked out. */
export interface SignedThought extends ComparableThought {
  signatures: number[];
}

/** A cluster, standing for its representative thought. */
export interface IndexedCluster extends ComparableThought {
  id: number;
}

/** Clusters in memory, under their signatures. */
export type ClusterIndex = Map<number, IndexedCluster[]>;

// Prepares a thought for look-up.
export function sign(thought: ComparableThought): SignedThought {
  return { ...thought, signatures: signaturesOf(thought) };
}

// Files a cluster under some of its signatures.
export function addCluster(
  index: ClusterIndex,
  cluster: IndexedCluster,
  signatures: number[],
): void {
  for (const signature of signatures) addToGroup(index, signature, cluster);
}

// The ids of the clusters that a thought could join: most similar first, then oldest.
export function matchingClusters(
  index: ClusterIndex,
  thought: SignedThought,
): number[] {
  const seen = new Set<number>();
  const matches: { id: number; value: number }[] = [];
  for (const signature of thought.signatures) {
    for (const cluster of index.get(signature) ?? []) {
      if (seen.has(cluster.id) || cluster.language !== thought.language)
        continue;
      seen.add(cluster.id);
      const value = similarity(thought, cluster);
      if (value >= SIMILARITY_THRESHOLD)
        matches.push({ id: cluster.id, value });
    }
  }
  return matches
    .sort((a, b) => b.value - a.value || a.id - b.id)
    .map(({ id }) => id);
}
