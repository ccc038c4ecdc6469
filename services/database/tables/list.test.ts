import { openTestDatabase } from "@/testing/database";
import {
  generateEntries,
  makeEmotion,
  makeEntry,
  makeThought,
} from "@/testing/entries";

import { saveEntry } from "./entries";
import { listEntries } from "./list";

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

async function cardOf(overrides) {
  const entry = makeEntry(overrides);
  await saveEntry(database, entry);
  return (await listEntries(database, { search: "" })).find(
    ({ id }) => id === entry.id,
  );
}

test("pages newest first, with no entry twice or missed when times tie", async () => {
  const entries = generateEntries(70, 1).map((entry, at) => ({
    ...entry,
    createdAt: Math.floor(at / 7),
  }));
  for (const entry of entries) await saveEntry(database, entry);
  const pages = [];
  while (pages.length < 4) {
    pages.push(
      await listEntries(database, { search: "", after: pages.flat().at(-1) }),
    );
  }
  expect(pages.map((page) => page.length)).toEqual([30, 30, 10, 0]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(70);
  expect(pages.flat().map(({ createdAt }) => createdAt)).toEqual(
    entries.map(({ createdAt }) => createdAt).reverse(),
  );
});

test("a card shows the situation, else the original words, else any text", async () => {
  expect((await cardOf({ situation: " At\nwork " })).snippet).toBe("At work");
  expect((await cardOf({ situation: "", rawText: "Spoken" })).snippet).toBe(
    "Spoken",
  );
  expect(
    (await cardOf({ situation: "", rawText: "", emotions: [] })).snippet,
  ).toBe("I always mess everything up");
  expect((await cardOf({ situation: `a${"😀".repeat(200)}` })).snippet).toBe(
    `a${"😀".repeat(79)}`,
  );
});

test("a card shows the strongest feeling of the moment itself", async () => {
  const emotions = [
    makeEmotion("Sad", { intensityBefore: 20 }),
    makeEmotion("Angry", { intensityBefore: 40 }),
    makeEmotion("Relief", { intensityBefore: 50, isAddedAfterwards: true }),
  ];
  expect((await cardOf({ emotions })).topEmotion).toEqual({
    name: "Angry",
    intensity: 40,
  });
  expect((await cardOf({ emotions: [] })).topEmotion).toBeNull();
});

test.each([
  ["zolc", 1],
  ["STRASSE", 1],
  ["café", 1],
  ["wistful", 1],
  ["100%", 1],
  ["a_b", 1],
  ["会議", 1],
  ["  plumber   kind zolc ", 1],
  ["after\0nul", 1],
  ['"quoted\\', 1],
  ["plumber absent", 0],
  ["1%0", 0],
  ["z_lc", 0],
  ["' or 1=1 --", 0],
  ["\0z", 0],
  [" ", 2],
])("searching for %j finds %i", async (search, count) => {
  await saveEntry(database, makeEntry());
  await saveEntry(
    database,
    makeEntry({
      rawText: "Żółć after\0nul",
      situation: "Straße CAFE",
      emotions: [makeEmotion("Wistful")],
      thoughts: [makeThought("100% sure")],
      evidenceFor: [{ id: "a", text: 'a_b "quoted\\' }],
      evidenceAgainst: [{ id: "b", text: "今日の会議で" }],
      balancedThought: "Be kind",
      nextStep: "Call the plumber",
    }),
  );
  expect(await listEntries(database, { search })).toHaveLength(count);
});

test("a pasted page of words is a search like any other", async () => {
  const rawText = Array.from({ length: 2000 }, (_, at) => `w${at}`).join(" ");
  await saveEntry(database, makeEntry({ rawText }));
  expect(await listEntries(database, { search: rawText })).toHaveLength(1);
});
