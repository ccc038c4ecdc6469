import { and, eq, max, min, notExists, sql } from "drizzle-orm";

import { loadLexicon } from "@/locales/lexicons";
import {
  addCluster,
  matchingClusters,
  sign,
  type ClusterIndex,
  type SignedThought,
} from "@/services/reframes/clusterIndex";
import { normalizeThought } from "@/services/reframes/normalize";
import type { Language } from "@/types/language";

import type { Orm } from "../database";
import { clustersTable, signaturesTable } from "../schema/clusters";
import { entriesTable } from "../schema/entries";
import { thoughtsTable } from "../schema/lists";
import { insertRows, isAmong } from "./bulk";

export type ThoughtRow = typeof thoughtsTable.$inferSelect;

/** A thought of a complete entry that has yet to find its cluster. */
export interface Newcomer {
  row: ThoughtRow;
  language: Language;
}

type SignatureRow = typeof signaturesTable.$inferSelect;

// Normalizes a thought's text, ready for look-up.
export async function prepareThought(
  text: string,
  language: Language,
): Promise<SignedThought> {
  const lexicon = await loadLexicon(language);
  return sign({ ...normalizeThought(text, lexicon), language });
}

// Loads only the clusters that share a signature with one of the thoughts.
export async function loadCandidates(
  orm: Orm,
  thoughts: SignedThought[],
): Promise<ClusterIndex> {
  const { id, language, isNegative, normalized } = clustersTable;
  const { signature, clusterId } = signaturesTable;
  const wanted = [...new Set(thoughts.flatMap(({ signatures }) => signatures))];
  const shared = sql<string>`json_group_array(${signature})`;
  const rows = await orm
    .select({ id, language, isNegative, normalized, shared })
    .from(signaturesTable)
    .innerJoin(clustersTable, eq(id, clusterId))
    .where(isAmong(signature, wanted))
    .groupBy(id);
  const index: ClusterIndex = new Map();
  for (const row of rows) {
    addCluster(index, row.id, {
      language: row.language,
      isNegative: row.isNegative,
      tokens: row.normalized.split(" "),
      signatures: JSON.parse(row.shared),
    });
  }
  return index;
}

// The rows that let later thoughts find a cluster.
function signatureRows(
  clusterId: number,
  thought: SignedThought,
): SignatureRow[] {
  return thought.signatures.map((signature) => ({ signature, clusterId }));
}

// Sets each cluster's count to the number of entries with a thought in it.
async function recount(orm: Orm, ids: number[]): Promise<void> {
  const count = sql`(select count(distinct ${thoughtsTable.entryId}) from ${thoughtsTable}
    where ${thoughtsTable.clusterId} = ${clustersTable.id})`;
  await orm
    .update(clustersTable)
    .set({ count })
    .where(isAmong(clustersTable.id, ids));
}

// The clusters that some thoughts are in.
export function clusterIdsOf(rows: Pick<ThoughtRow, "clusterId">[]): number[] {
  return [...new Set(rows.flatMap(({ clusterId }) => clusterId ?? []))];
}

// Stores thoughts, each in its most similar cluster or a new one, and gives their rows.
export async function joinClusters(
  orm: Orm,
  newcomers: Newcomer[],
): Promise<ThoughtRow[]> {
  if (newcomers.length === 0) return [];
  const prepared: { row: ThoughtRow; thought: SignedThought }[] = [];
  for (const { row, language } of newcomers) {
    prepared.push({ row, thought: await prepareThought(row.text, language) });
  }
  const index = await loadCandidates(
    orm,
    prepared.map(({ thought }) => thought),
  );
  const last = await orm
    .select({ id: max(clustersTable.id) })
    .from(clustersTable)
    .get();

  const clusters: (typeof clustersTable.$inferSelect)[] = [];
  const signatures: SignatureRow[][] = [];
  const rows = prepared.map(({ row, thought }): ThoughtRow => {
    if (thought.tokens.length === 0) return row;
    const normalized = thought.tokens.join(" ");
    const [bestId] = matchingClusters(index, thought);
    if (bestId !== undefined) return { ...row, normalized, clusterId: bestId };

    const id = (last?.id ?? 0) + clusters.length + 1;
    const { language, isNegative } = thought;
    clusters.push({
      id,
      language,
      isNegative,
      normalized,
      representative: row.text,
      count: 0,
      isHidden: false,
    });
    signatures.push(signatureRows(id, thought));
    addCluster(index, id, thought);
    return { ...row, normalized, clusterId: id };
  });

  await insertRows(orm, clustersTable, clusters);
  await insertRows(orm, signaturesTable, signatures.flat());
  await insertRows(orm, thoughtsTable, rows);
  await recount(orm, clusterIdsOf(rows));
  return rows;
}

// Gives each cluster that lost its representative the oldest thought it has left.
async function replaceRepresentatives(orm: Orm, ids: number[]): Promise<void> {
  const { id, language, isNegative, representative } = clustersTable;
  const { clusterId, entryId, text, normalized } = thoughtsTable;
  const source = orm
    .select({ entryId })
    .from(thoughtsTable)
    .where(and(eq(clusterId, id), eq(text, representative)));
  const orphans = await orm
    .select({ id })
    .from(clustersTable)
    .where(and(isAmong(id, ids), notExists(source)));
  if (orphans.length === 0) return;

  const orphanIds = orphans.map((orphan) => orphan.id);
  // Beside min(), SQLite takes the other columns from the row that has the minimum.
  const heirs = await orm
    .select({
      id,
      language,
      isNegative,
      text,
      normalized,
      oldest: min(entriesTable.createdAt),
    })
    .from(clustersTable)
    .innerJoin(thoughtsTable, eq(clusterId, id))
    .innerJoin(entriesTable, eq(entriesTable.id, entryId))
    .where(isAmong(id, orphanIds))
    .groupBy(id);
  for (const heir of heirs) {
    await orm
      .update(clustersTable)
      .set({ representative: heir.text, normalized: heir.normalized })
      .where(eq(id, heir.id));
  }
  await orm
    .delete(signaturesTable)
    .where(isAmong(signaturesTable.clusterId, orphanIds));
  await insertRows(
    orm,
    signaturesTable,
    heirs.flatMap((heir) =>
      signatureRows(
        heir.id,
        sign({ ...heir, tokens: heir.normalized.split(" ") }),
      ),
    ),
  );
}

// Puts clusters right after thoughts have left them, so that no removed word stays.
export async function settleClusters(orm: Orm, ids: number[]): Promise<void> {
  if (ids.length === 0) return;
  await recount(orm, ids);
  await orm
    .delete(clustersTable)
    .where(and(isAmong(clustersTable.id, ids), eq(clustersTable.count, 0)));
  await replaceRepresentatives(orm, ids);
}
