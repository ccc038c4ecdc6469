import { openTestDatabase } from "@/testing/database";
import { makeEntry, makeThought } from "@/testing/entries";

import { completeEntry, deleteEntry, saveEntry } from "./entries";
import {
  findPastReframes,
  listClusters,
  setClusterHidden,
  setReframePinned,
} from "./reframes";

const MESS = "I always mess everything up";
const MESS_AGAIN = "I mess everything up always";
let database;
let clock;

beforeEach(async () => {
  database = await openTestDatabase();
  clock = 0;
});
afterEach(() => database.close());

async function write(thought, balancedThought = "Balanced", overrides = {}) {
  const entry = makeEntry({
    thoughts: [makeThought(thought)],
    balancedThought,
    createdAt: ++clock,
    ...overrides,
  });
  await saveEntry(database, entry);
  return entry;
}

const shown = () => listClusters(database, { isHidden: false });
const texts = (reframes) => reframes.map(({ text }) => text);
const past = (thought, exceptEntryId = "") =>
  findPastReframes(database, {
    thoughts: [thought],
    language: "en",
    exceptEntryId,
  });

test("acceptance check 8: a recurring thought forms a cluster", async () => {
  await write(MESS, "First");
  expect(await shown()).toEqual([]);
  const second = await write(MESS_AGAIN, "Second");
  const clusters = await shown();
  expect(clusters).toMatchObject([
    { representative: MESS, count: 2, isHidden: false },
  ]);
  expect(clusters[0].bestReframes).toMatchObject([
    {
      text: "Second",
      entryId: second.id,
      belief: 60,
      feelingDrop: 40,
      isPinned: false,
    },
    { text: "First" },
  ]);
});

test("acceptance check 10: deleting an entry updates its cluster", async () => {
  const first = await write(MESS, "First");
  await write(MESS_AGAIN, "Second");
  await deleteEntry(database, first.id);
  expect(await shown()).toEqual([]);
  expect(texts(await past(MESS))).toEqual(["Second"]);

  await write(MESS, "Third");
  expect(await shown()).toMatchObject([
    { representative: MESS_AGAIN, count: 2 },
  ]);
});

test("drafts take no part until they are completed", async () => {
  await write(MESS);
  const draft = await write(MESS, "Draft", { status: "draft" });
  expect(await shown()).toEqual([]);
  await completeEntry(database, draft, 0);
  expect(await shown()).toMatchObject([{ count: 2 }]);
});

test("opposites, other languages, empty thoughts and repeats in one entry do not recur", async () => {
  await write("I am good enough");
  await write("I am not good enough");
  await write("I am good enough", "", { language: "de" });
  await write("…");
  await write("…");
  await write("", "", {
    thoughts: [makeThought(MESS), makeThought(MESS_AGAIN, { isHot: false })],
  });
  expect(await shown()).toEqual([]);
});

test("a balanced thought answers the hot thought, or each if none is hot", async () => {
  const thoughts = (isHot) => [
    makeThought(MESS, { isHot: false }),
    makeThought("Nobody likes me", { isHot }),
  ];
  await write("", "Hot", { thoughts: thoughts(true) });
  await write("", "Each", { thoughts: thoughts(false) });
  expect(texts(await past(MESS))).toEqual(["Each"]);
  expect(texts(await past("Nobody likes me"))).toEqual(["Each", "Hot"]);
});

test("the tab ranks by pin then score, and the editor by pin then belief", async () => {
  for (const balancedBelief of [10, 90, 50, 70])
    await write(MESS, `${balancedBelief}`, { balancedBelief });
  const own = await write(MESS, "own", { balancedBelief: 100 });
  await write(MESS, "90", { balancedBelief: 85 });
  const [{ bestReframes }] = await shown();
  expect(texts(bestReframes)).toEqual(["10", "50", "70"]);
  expect(texts(await past(MESS_AGAIN, own.id))).toEqual(["90", "70", "50"]);

  await setReframePinned(database, bestReframes[1].id, true);
  expect(texts((await shown())[0].bestReframes)).toEqual(["50", "10", "70"]);
  expect(texts(await past(MESS, own.id))).toEqual(["50", "90", "70"]);
  await setReframePinned(database, bestReframes[1].id, false);
  expect((await shown())[0].bestReframes).toEqual(bestReframes);
});

test("a pin outlasts retyping, erasing everything and discarding the changes", async () => {
  const entry = await write(MESS, "Pinned");
  await setReframePinned(database, (await past(MESS))[0].id, true);
  await write(MESS_AGAIN, "Other");
  for (const text of ["I always", "", "Nob", "Nobody likes me"]) {
    await saveEntry(database, {
      ...entry,
      thoughts: [makeThought(text)],
      balancedThought: text,
    });
  }
  expect(await past("Nobody likes me")).toMatchObject([{ isPinned: true }]);
  await saveEntry(database, {
    ...entry,
    rawText: "",
    situation: "",
    emotions: [],
    thoughts: [],
    evidenceFor: [],
    evidenceAgainst: [],
    balancedThought: "",
  });
  await saveEntry(database, entry);
  expect(await shown()).toMatchObject([
    {
      count: 2,
      bestReframes: [{ text: "Pinned", isPinned: true }, { text: "Other" }],
    },
  ]);
});

test("a hidden cluster stays hidden as it grows, until shown again", async () => {
  await write(MESS);
  await write(MESS);
  const [{ id }] = await shown();
  await setClusterHidden(database, id, true);
  await write(MESS_AGAIN);
  expect(await shown()).toEqual([]);
  expect(await past(MESS)).toEqual([]);
  expect(await listClusters(database, { isHidden: true })).toMatchObject([
    { id, count: 3, isHidden: true },
  ]);
  await setClusterHidden(database, id, false);
  expect(await shown()).toMatchObject([{ id, count: 3 }]);
});

test("clusters are paged, most frequent first", async () => {
  for (let at = 0; at < 35; at++) {
    for (let time = 0; time < (at === 7 ? 3 : 2); time++)
      await write(`topic${at}`);
  }
  const first = await shown();
  const second = await listClusters(database, {
    isHidden: false,
    after: first.at(-1),
  });
  expect(first[0]).toMatchObject({ representative: "topic7", count: 3 });
  expect([first.length, second.length]).toEqual([30, 5]);
  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(35);
});
