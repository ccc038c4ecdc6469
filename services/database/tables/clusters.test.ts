import * as fc from "fast-check";

import { matchingClusters } from "@/services/reframes/clusterIndex";
import {
  similarity,
  SIMILARITY_THRESHOLD,
} from "@/services/reframes/similarity";
import {
  dumpDatabase,
  openTestDatabase,
  rawRows,
  seedEntries,
} from "@/testing/database";
import { generateEntries, makeEntry, makeThought } from "@/testing/entries";

import { loadCandidates, prepareThought } from "./clusters";
import { completeEntry, deleteEntry, readEntry, saveEntry } from "./entries";

const IDS = ["a", "b", "c", "d", "e"];
const WORDS = ["exam", "fail", "boss", "late", "rent", "never"];

const id = fc.constantFrom(...IDS);
const edit = fc.record({
  id,
  texts: fc.array(
    fc.subarray(WORDS).map((words) => words.join(" ")),
    { maxLength: 3 },
  ),
  hotAt: fc.nat(3),
  balancedThought: fc.constantFrom("", "One", "Two"),
  status: fc.constantFrom("draft", "complete", "complete"),
});
const step = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant("save"), edit) },
  { weight: 1, arbitrary: fc.tuple(fc.constant("complete"), edit) },
  { weight: 1, arbitrary: fc.tuple(fc.constant("delete"), edit) },
);

function apply(database, [action, { texts, hotAt, ...fields }]) {
  const thoughts = texts.map((text, at) =>
    makeThought(text, { isHot: at === hotAt }),
  );
  const entry = makeEntry({ ...fields, thoughts, countsAgainst: "premium" });
  if (action === "delete") return deleteEntry(database, entry.id);
  return action === "save"
    ? saveEntry(database, entry)
    : completeEntry(database, entry, 0);
}

async function expectAgreement(database) {
  const places = await rawRows(
    database,
    `select entryId, "order", clusterId from thoughts`,
  );
  const members = [];
  const reframes = new Set();
  for (const [entryId, order, clusterId] of places) {
    const { thoughts, status, balancedThought } = await readEntry(
      database,
      entryId,
    );
    const { text, isHot } = thoughts[order];
    const { tokens } = await prepareThought(text, "en");
    expect(clusterId !== null).toBe(status === "complete" && tokens.length > 0);
    if (clusterId === null) continue;
    members.push({ entryId, clusterId, text });
    if (
      balancedThought &&
      (isHot || !thoughts.some((thought) => thought.isHot))
    ) {
      reframes.add([clusterId, entryId, balancedThought].join());
    }
  }
  const stored = await rawRows(
    database,
    "select clusterId, entryId, text from reframes",
  );
  expect(stored.map(String).sort()).toEqual([...reframes].sort());

  for (const [clusterId, count, representative] of await rawRows(
    database,
    "select id, count, representative from clusters",
  )) {
    const own = members.filter((member) => member.clusterId === clusterId);
    expect(count).toBe(new Set(own.map(({ entryId }) => entryId)).size);
    expect(own.map(({ text }) => text)).toContain(representative);
    const signatures = await rawRows(
      database,
      `select signature from signatures where clusterId = ${clusterId}`,
    );
    expect(signatures.flat().sort()).toEqual(
      (await prepareThought(representative, "en")).signatures.sort(),
    );
  }
}

test("after any saves, edits and deletes, each count and reframe agrees with the entries", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 25, size: "max" }),
      async (steps) => {
        const database = await openTestDatabase();
        for (const next of steps) await apply(database, next);
        await expectAgreement(database);
        for (const entryId of IDS) await deleteEntry(database, entryId);
        const { appState, ...journal } = await dumpDatabase(database);
        expect(Object.values(journal).flat()).toEqual([]);
        await database.close();
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test("the index finds what comparing with every cluster finds", async () => {
  const database = await openTestDatabase();
  await seedEntries(database, generateEntries(400, 1));
  const clusters = [];
  for (const [clusterId, text] of await rawRows(
    database,
    "select id, representative from clusters",
  )) {
    clusters.push({ clusterId, thought: await prepareThought(text, "en") });
  }
  for (const { text } of generateEntries(60, 2).flatMap(
    ({ thoughts }) => thoughts,
  )) {
    const thought = await prepareThought(text, "en");
    const index = await database.run((orm) => loadCandidates(orm, [thought]));
    const similar = clusters.filter(
      (cluster) => similarity(thought, cluster.thought) >= SIMILARITY_THRESHOLD,
    );
    expect(matchingClusters(index, thought).sort()).toEqual(
      similar.map(({ clusterId }) => clusterId).sort(),
    );
  }
  await database.close();
});

test("a thought joins the most similar cluster", async () => {
  const database = await openTestDatabase();
  for (const text of [
    "exam boss rent",
    "exam boss late bus",
    "exam boss rent late bus",
  ]) {
    await saveEntry(database, makeEntry({ thoughts: [makeThought(text)] }));
  }
  expect(
    await rawRows(
      database,
      "select representative, count from clusters order by id",
    ),
  ).toEqual([
    ["exam boss rent", 1],
    ["exam boss late bus", 2],
  ]);
  await database.close();
});
