import * as fc from "fast-check";

import {
  aiUsed,
  canCreateEntry,
  chooseStructuring,
  hasPremium,
  trialEntriesLeft,
} from "./rights";

const DAY = 24 * 60 * 60_000;
const NOW = Date.UTC(2027, 0, 15);
const fresh = {
  trialEntriesUsed: 0,
  isPremium: false,
  entitlementCheckedAt: 0,
  aiUsedThisPeriod: 0,
  aiAllowance: 60,
  aiPeriodResetsAt: Date.UTC(2027, 1, 1),
};
const spent = { ...fresh, trialEntriesUsed: 2 };
const premium = { ...spent, isPremium: true, entitlementCheckedAt: NOW };
const exhausted = { ...premium, aiUsedThisPeriod: 60 };

test.each([
  ["just checked", 0, true],
  ["on the last moment of the seventh day", 7 * DAY, true],
  ["after seven days", 7 * DAY + 1, false],
  ["with the clock put back for travel", -DAY / 2, true],
  ["with the clock put back a year", -365 * DAY, false],
])("Premium %s", (_, elapsed, expected) => {
  expect(hasPremium(premium, NOW + elapsed)).toBe(expected);
  expect(canCreateEntry(premium, NOW + elapsed)).toBe(expected);
});

test.each([
  [0, 2, true],
  [1, 1, true],
  [2, 0, false],
  [3, 0, false],
])("%i trial entries used leaves %i", (trialEntriesUsed, left, canCreate) => {
  const rights = { ...fresh, trialEntriesUsed };
  expect(trialEntriesLeft(rights)).toBe(left);
  expect(canCreateEntry(rights, NOW)).toBe(canCreate);
});

test("a stale Premium falls back to the trial", () => {
  expect(
    canCreateEntry({ ...premium, trialEntriesUsed: 1 }, NOW + 8 * DAY),
  ).toBe(true);
});

test("the allowance renews on its reset date", () => {
  expect(aiUsed(exhausted, exhausted.aiPeriodResetsAt - 1)).toBe(60);
  expect(aiUsed(exhausted, exhausted.aiPeriodResetsAt)).toBe(0);
});

describe("chooseStructuring", () => {
  const facts = {
    rights: premium,
    cloudAiEnabled: true,
    hasRelay: true,
    hasCrisisPhrase: false,
    now: NOW,
  };

  test.each([
    ["Premium", {}, "cloud"],
    [
      "the last request of the month",
      { rights: { ...premium, aiUsedThisPeriod: 59 } },
      "cloud",
    ],
    ["a trial", { rights: fresh }, "cloud"],
    [
      "a trial after a lapsed Premium",
      { rights: { ...fresh, aiUsedThisPeriod: 60 } },
      "cloud",
    ],
    [
      "a renewed allowance",
      { rights: { ...exhausted, aiPeriodResetsAt: NOW } },
      "cloud",
    ],
    ["Cloud AI off", { cloudAiEnabled: false }, "device"],
    ["no relay", { hasRelay: false }, "device"],
    ["a spent trial", { rights: spent }, "device"],
    [
      "a crisis phrase with Cloud AI off",
      { cloudAiEnabled: false, hasCrisisPhrase: true },
      "device",
    ],
    [
      "no allowance with Cloud AI off",
      { cloudAiEnabled: false, rights: exhausted },
      "device",
    ],
    ["a crisis phrase", { hasCrisisPhrase: true }, "deviceForCrisis"],
    [
      "a crisis phrase and no allowance",
      { hasCrisisPhrase: true, rights: exhausted },
      "deviceForCrisis",
    ],
    ["no allowance", { rights: exhausted }, "deviceForAllowance"],
    [
      "no allowance and an unused trial",
      { rights: { ...exhausted, trialEntriesUsed: 0 } },
      "deviceForAllowance",
    ],
  ])("%s", (_, changes, expected) => {
    expect(chooseStructuring({ ...facts, ...changes })).toBe(expected);
  });

  test("never sends without consent, a relay and a right, nor a crisis phrase", () => {
    const time = fc.integer({ min: NOW - 10 * DAY, max: NOW + 10 * DAY });
    const anyFacts = fc.record({
      rights: fc.record({
        trialEntriesUsed: fc.nat(2),
        isPremium: fc.boolean(),
        entitlementCheckedAt: time,
        aiUsedThisPeriod: fc.nat(70),
        aiAllowance: fc.constant(60),
        aiPeriodResetsAt: time,
      }),
      cloudAiEnabled: fc.boolean(),
      hasRelay: fc.boolean(),
      hasCrisisPhrase: fc.boolean(),
      now: time,
    });
    fc.assert(
      fc.property(anyFacts, (given) => {
        if (chooseStructuring(given) !== "cloud") return;
        expect(given).toMatchObject({
          cloudAiEnabled: true,
          hasRelay: true,
          hasCrisisPhrase: false,
        });
        if (given.rights.trialEntriesUsed < 2) return;
        expect(given.rights.isPremium).toBe(true);
        expect(
          given.now - given.rights.entitlementCheckedAt,
        ).toBeLessThanOrEqual(7 * DAY);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
