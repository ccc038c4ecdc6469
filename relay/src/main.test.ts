import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { completion, startModelServer, startRelayProcess } from "../testing";
import { afterTest, forThisTest } from "../testing/cleanUp";
import {
  describeOnPostgres,
  makePostgresUrl,
  makeSqliteUrl,
} from "../testing/databases";
import { answerAtOnce, hang } from "../testing/modelServer";
import {
  buildRequest,
  post,
  postBody,
  postMany,
  tally,
} from "../testing/requests";
import { startTestRelay } from "../testing/testRelay";
import { RESERVATION_MS } from "./database/counters";
import { openPostgres } from "./database/postgres";

const ANN = { subscriberId: "test:annabel" };
let model;
beforeEach(async () => (model = await forThisTest(startModelServer())));

function start(settings) {
  return forThisTest(startRelayProcess({ modelUrl: model.url, settings }));
}

async function expectExactlySixty(DATABASE_URL, processCount) {
  const relays = await Promise.all(
    Array.from({ length: processCount }, () => start({ DATABASE_URL })),
  );
  const replies = await postMany(200, (index) =>
    post(relays[index % processCount].url, ANN),
  );
  const counts = replies
    .filter(({ status }) => status === 200)
    .map(({ body }) => body.used);
  expect(counts.sort((a, b) => a - b)).toEqual(
    Array.from({ length: 60 }, (_, index) => index + 1),
  );
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(140);
  expect(model.calls).toHaveLength(60);
}

test("200 concurrent requests are served exactly 60 times on SQLite", async () => {
  await expectExactlySixty(await makeSqliteUrl(), 1);
});

describeOnPostgres(() => {
  test("200 concurrent requests are served exactly 60 times across two processes", async () => {
    await expectExactlySixty(await makePostgresUrl(), 2);
  });

  test("the relay recovers when the database drops its connections", async () => {
    const DATABASE_URL = await makePostgresUrl();
    const { url } = await start({ DATABASE_URL });
    await post(url, ANN);
    const admin = openPostgres(DATABASE_URL);
    afterTest(admin.close);
    const dropped = await admin.query(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
        WHERE application_name = current_setting('application_name') AND pid <> pg_backend_pid()`,
    );
    expect(dropped).toHaveLength(1);
    await fetch(`${url}/health`);
    expect((await post(url, ANN)).body.used).toBe(2);
  });
});

test("a kill in mid-request keeps earlier charges and uses nothing up", async () => {
  const DATABASE_URL = await makeSqliteUrl();
  const relay = await start({ DATABASE_URL });
  expect(tally(await postMany(59, () => post(relay.url, ANN)))).toEqual({
    ok: 59,
  });
  model.answer = hang;
  const beforeLost = Date.now();
  const lost = post(relay.url, ANN).catch(() => "lost");
  await model.nextCall();
  await relay.stop("SIGKILL");
  expect(await lost).toBe("lost");

  const { url, clock } = await startTestRelay(
    { DATABASE_URL },
    { now: beforeLost },
  );
  expect((await post(url, ANN)).body.error).toBe("busy");
  clock.now = Date.now() + RESERVATION_MS;
  expect((await post(url, ANN)).body.used).toBe(60);
});

test("a stop signal lets a request in progress finish", async () => {
  const relay = await start();
  let answer;
  model.answer = () => new Promise((resolve) => (answer = resolve));
  const reply = post(relay.url);
  await model.nextCall();
  const exit = relay.stop();
  while (
    await fetch(`${relay.url}/health`).then(
      (response) => response.text(),
      () => false,
    )
  );
  answer(answerAtOnce("Done."));
  expect((await reply).body.situation).toBe("Done.");
  expect(await exit).toBe(0);
});

test("no text, id or address reaches the database or the output", async () => {
  const DATABASE_URL = await makeSqliteUrl();
  const relay = await start({ DATABASE_URL, TRUSTED_PROXIES: "1" });
  const trial = buildRequest();
  const replies = [
    await post(relay.url, trial, {
      headers: { "X-Forwarded-For": "192.0.2.77" },
    }),
    await post(relay.url, ANN),
    await post(relay.url, { subscriberId: "google:annabel" }),
    await postBody(relay.url, "zebra"),
  ];
  model.answer = (reflection) => completion(reflection);
  replies.push(await post(relay.url, ANN));
  expect(replies.map(({ status }) => status)).toEqual([
    200, 200, 403, 400, 502,
  ]);
  // A kill leaves the write-ahead log behind, so that it is searched too.
  await relay.stop("SIGKILL");

  const folder = path.dirname(DATABASE_URL);
  const files = readdirSync(folder).map((name) =>
    readFileSync(path.join(folder, name), "latin1"),
  );
  const everything = [...files, relay.output()].join();
  expect(everything).toMatch(/CREATE TABLE counters.*model_failed/s);
  expect(everything).not.toMatch(
    new RegExp(`zebra|manager|Uneasy|annabel|192.0.2|${trial.installId}`),
  );
});

test("a bad setting ends the process with one clear line", async () => {
  await expect(start({ MODEL_URL: "" })).rejects.toThrow(
    new Error("Exit 1: The relay cannot start: MODEL_URL is required\n"),
  );
});

test("an unusable database or port is named", async () => {
  await expect(
    startTestRelay({
      DATABASE_URL: path.join(await makeSqliteUrl(), "missing"),
    }),
  ).rejects.toThrow("DATABASE_URL cannot be used");
  await expect(
    startTestRelay({ PORT: new URL(model.url).port }),
  ).rejects.toThrow("HOST and PORT cannot be used: EADDRINUSE");
});
