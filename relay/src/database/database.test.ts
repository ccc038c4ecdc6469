import * as fc from "fast-check";
import { afterTest } from "../../testing/cleanUp";
import { describeOnEachDatabase } from "../../testing/databases";
import { Refusal } from "../refusal";
import { createAliases } from "./aliases";
import { reserve, RESERVATION_MS } from "./counters";
import { openDatabase, sweepExpired } from "./database";

const { signal } = new AbortController();
const NOW = Date.UTC(2027, 0, 15);

function limit(name, max) {
  return {
    name,
    max,
    expiresAt: NOW + 60_000,
    refuse: () => new Refusal("daily_limit"),
  };
}

function outcome(promise) {
  return promise.catch((error) => error.code ?? error.message);
}

describeOnEachDatabase((makeUrl) => {
  async function open(url, secret) {
    const database = await openDatabase(url ?? (await makeUrl()), secret);
    afterTest(database.close);
    return database;
  }

  test("any order of reserving, charging and releasing keeps an exact count", async () => {
    const database = await open();
    const steps = fc.array(
      fc.constantFrom("reserve", "reserve", "charge", "release"),
      { minLength: 8, maxLength: 20 },
    );
    let run = 0;
    await fc.assert(
      fc.asyncProperty(steps, async (actions) => {
        const limits = [limit(`run ${run++}`, 3)];
        const held = [];
        let used = 0;
        for (const action of actions) {
          if (action === "release") await held.pop()?.release();
          if (action === "charge" && held.length)
            expect(await held.shift().charge(signal)).toBe(++used);
          if (action !== "reserve") continue;
          const result = await outcome(reserve(database, limits, NOW));
          if (used + held.length < 3) held.push(result);
          else expect(result).toBe(used === 3 ? "daily_limit" : "busy");
        }
      }),
      { seed: 5, numRuns: 20 },
    );
  });

  test("a lapsed place goes to the next request, and cannot be charged too", async () => {
    const database = await open();
    const limits = [limit("ann", 1)];
    const lapsed = await reserve(database, limits, NOW);
    expect(
      await outcome(reserve(database, limits, NOW + RESERVATION_MS - 1)),
    ).toBe("busy");
    const next = await reserve(database, limits, NOW + RESERVATION_MS);
    expect(await outcome(lapsed.charge(signal))).toBe("timeout");
    expect(await next.charge(signal)).toBe(1);
  });

  test("a request that one limit refuses holds nothing under the others", async () => {
    const database = await open();
    expect(
      await outcome(reserve(database, [limit("ann", 1), limit("all", 0)], NOW)),
    ).toBe("daily_limit");
    expect(await database.query("SELECT * FROM reservations")).toEqual([]);
  });

  test("the sweep removes rows when they expire, and no sooner", async () => {
    const database = await open();
    await (await reserve(database, [limit("ann", 2)], NOW)).charge(signal);
    await reserve(database, [limit("ann", 2)], NOW);
    const key = await createAliases(database, () => NOW).link(
      ["new", "old"],
      undefined,
    );
    const listRows = () =>
      database.query(
        "SELECT id FROM counters UNION ALL SELECT id FROM reservations UNION ALL SELECT id FROM aliases",
      );

    await sweepExpired(database, NOW + 1);
    expect(await listRows()).toHaveLength(4);
    expect(await createAliases(database, () => NOW).find("old")).toBe(key);
    await sweepExpired(database, Date.UTC(2029, 0));
    expect(await listRows()).toEqual([]);
  });

  test("the secret lasts with its database, differs elsewhere, and gives way to a setting", async () => {
    const url = await makeUrl();
    const hash = (await open(url)).hash("ann");
    expect((await open(url)).hash("ann")).toBe(hash);
    expect((await open()).hash("ann")).not.toBe(hash);
    expect((await open(url, "given")).hash("ann")).not.toBe(hash);
  });

  test("a schema from a newer relay is refused", async () => {
    const url = await makeUrl();
    await (
      await open(url)
    ).query("UPDATE meta SET value = '99' WHERE name = 'schema_version'");
    expect(await outcome(openDatabase(url))).toMatch(/schema is version 99/);
  });
});
