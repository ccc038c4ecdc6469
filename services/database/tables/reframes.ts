import { and, desc, eq, gte, ne, notInArray, sql } from "drizzle-orm";

import { PAGE_SIZE } from "@/constants/limits";
import { matchingClusters } from "@/services/reframes/clusterIndex";
import { groupBy } from "@/services/reframes/groups";
import type { Language } from "@/types/language";
import type { Reframe, ThoughtCluster } from "@/types/record";

import type { Database, Orm } from "../database";
import { clustersTable, reframesTable } from "../schema/clusters";
import { entriesTable } from "../schema/entries";
import { isAmong } from "./bulk";
import { loadCandidates, prepareThought } from "./clusters";

const MIN_RECURRENCES = 2;
const BEST_REFRAMES = 3;

const {
  id,
  entryId,
  text,
  isPinned,
  belief,
  feelingDrop,
  clusterId,
  score,
  createdAt,
} = reframesTable;
const reframeColumns = { id, entryId, text, isPinned, belief, feelingDrop };

export interface PastReframesQuery {
  thoughts: string[];
  language: Language;
  exceptEntryId: string;
}

// Reads the best few reframes of each cluster, without touching the rest.
function readBestReframes(
  orm: Orm,
  clusterIds: number[],
): Promise<{ clusterId: number; reframe: Reframe }[]> {
  const ranking = [desc(isPinned), desc(score), desc(createdAt)];
  const best = orm
    .select({ id })
    .from(reframesTable)
    .where(eq(clusterId, clustersTable.id))
    .orderBy(...ranking)
    .limit(BEST_REFRAMES);
  return orm
    .select({ clusterId, reframe: reframeColumns })
    .from(clustersTable)
    .innerJoin(reframesTable, sql`${id} in ${best}`)
    .where(isAmong(clustersTable.id, clusterIds))
    .orderBy(...ranking);
}

// Reads one page of recurring thoughts, most frequent first, starting below `after`.
export function listClusters(
  database: Database,
  { isHidden, after }: { isHidden: boolean; after?: ThoughtCluster },
): Promise<ThoughtCluster[]> {
  const { count, representative } = clustersTable;
  return database.run(async (orm) => {
    const clusters = await orm
      .select({ id: clustersTable.id, count, representative })
      .from(clustersTable)
      .where(
        and(
          eq(clustersTable.isHidden, isHidden),
          gte(count, MIN_RECURRENCES),
          after &&
            sql`(${count}, ${clustersTable.id}) < (${after.count}, ${Number(after.id)})`,
        ),
      )
      .orderBy(desc(count), desc(clustersTable.id))
      .limit(PAGE_SIZE);
    const best = groupBy(
      await readBestReframes(
        orm,
        clusters.map((cluster) => cluster.id),
      ),
      (row) => row.clusterId,
    );
    return clusters.map((cluster) => ({
      ...cluster,
      id: String(cluster.id),
      isHidden,
      bestReframes: (best.get(cluster.id) ?? []).map((row) => row.reframe),
    }));
  });
}

// Hides a cluster, or shows it again.
export async function setClusterHidden(
  database: Database,
  hiddenId: string,
  isHidden: boolean,
): Promise<void> {
  await database.run((orm) =>
    orm
      .update(clustersTable)
      .set({ isHidden })
      .where(eq(clustersTable.id, Number(hiddenId))),
  );
}

// Pins or unpins a balanced thought, in every cluster that it is filed under.
export function setReframePinned(
  database: Database,
  reframeId: string,
  isNowPinned: boolean,
): Promise<void> {
  return database.transact(async (orm) => {
    const source = await orm
      .select({ entryId })
      .from(reframesTable)
      .where(eq(id, reframeId))
      .get();
    if (!source) return;
    const change = { isPinned: isNowPinned };
    await orm
      .update(entriesTable)
      .set(change)
      .where(eq(entriesTable.id, source.entryId));
    await orm
      .update(reframesTable)
      .set(change)
      .where(eq(entryId, source.entryId));
  });
}

// Finds a few different reframes of similar thoughts: pinned first, then the most believed.
export function findPastReframes(
  database: Database,
  { thoughts, language, exceptEntryId }: PastReframesQuery,
): Promise<Reframe[]> {
  return database.run(async (orm) => {
    const prepared = await Promise.all(
      thoughts.map((thought) => prepareThought(thought, language)),
    );
    const index = await loadCandidates(orm, prepared);
    const clusterIds = prepared.flatMap((thought) =>
      matchingClusters(index, thought),
    );
    const found: Reframe[] = [];
    while (clusterIds.length > 0 && found.length < BEST_REFRAMES) {
      const [next] = await orm
        .select(reframeColumns)
        .from(reframesTable)
        .innerJoin(clustersTable, eq(clustersTable.id, clusterId))
        .where(
          and(
            isAmong(clusterId, clusterIds),
            eq(clustersTable.isHidden, false),
            ne(entryId, exceptEntryId),
            notInArray(
              text,
              found.map((reframe) => reframe.text),
            ),
          ),
        )
        .orderBy(desc(isPinned), desc(belief), desc(createdAt))
        .limit(1);
      if (!next) break;
      found.push(next);
    }
    return found;
  });
}
