import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { post, postMany, tally } from "../testing/requests";
import { FEBRUARY_FIRST, startTestRelay } from "../testing/testRelay";
import { DAY_MS, startOfNextMonth } from "./periods";

function postFrom(url, address) {
  return post(url, {}, { headers: { "X-Forwarded-For": address } });
}

test("the allowance renews at the first instant of the next month in UTC", async () => {
  const { url, clock } = await startTestRelay();
  const ann = { subscriberId: "test:ann" };
  await postMany(60, () => post(url, ann));
  clock.now = FEBRUARY_FIRST - 1;
  expect((await post(url, ann)).body).toMatchObject({
    error: "allowance_exhausted",
    resetsAt: FEBRUARY_FIRST,
  });
  clock.now = FEBRUARY_FIRST;
  expect((await post(url, ann)).body).toMatchObject({
    used: 1,
    resetsAt: Date.UTC(2027, 2),
  });
});

test("every instant's period ends on the first of the following month", () => {
  const instants = fc.date({
    min: new Date(0),
    max: new Date("2200-01-01"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, (date) => {
      const end = startOfNextMonth(date.getTime());
      expect(new Date(end).toISOString()).toMatch(/-01T00:00:00.000Z$/);
      expect(new Date(end - 1).toISOString().slice(0, 7)).toBe(
        date.toISOString().slice(0, 7),
      );
    }),
    { seed: 5 },
  );
});

test("a trial does not renew", async () => {
  const { url, clock } = await startTestRelay();
  const install = { installId: randomUUID() };
  await postMany(5, () => post(url, install));
  clock.now += 400 * DAY_MS;
  expect((await post(url, install)).body.error).toBe("trial_exhausted");
});

test("invented installs meet the address limit until midnight, and subscribers do not", async () => {
  const { url, clock } = await startTestRelay({
    TRIAL_ADDRESS_DAILY_LIMIT: "3",
  });
  expect(
    tally(await postMany(10, (index) => postFrom(url, `192.0.2.${index}`))).ok,
  ).toBe(3);
  expect((await post(url)).body.error).toBe("daily_limit");
  expect((await post(url, { subscriberId: "test:ann" })).status).toBe(200);
  clock.now += DAY_MS / 2;
  expect((await post(url)).status).toBe(200);
});

test("behind a proxy each address has its own limit, under one daily budget", async () => {
  const { url } = await startTestRelay({
    TRUSTED_PROXIES: "1",
    TRIAL_ADDRESS_DAILY_LIMIT: "1",
    TRIAL_DAILY_LIMIT: "2",
  });
  const statuses = [];
  for (const address of ["192.0.2.1", "192.0.2.1", "192.0.2.2", "192.0.2.3"]) {
    statuses.push((await postFrom(url, address)).status);
  }
  expect(statuses).toEqual([200, 429, 200, 429]);
});

test.each(["test:ann", "apple:a.b.c", "google:token", "constructor:x", "ann"])(
  "with no store and no development mode, %s is no subscriber",
  async (subscriberId) => {
    const { url, model } = await startTestRelay({
      DEVELOPMENT_MODE: undefined,
    });
    const { status, body } = await post(url, { subscriberId });
    expect([status, body.error, model.calls]).toEqual([
      403,
      "not_subscribed",
      [],
    ]);
  },
);
