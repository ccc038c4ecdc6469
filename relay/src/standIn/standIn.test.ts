import { startStandIn } from "../../testing";
import { forThisTest } from "../../testing/cleanUp";
import { startServerProcess } from "../../testing/relayProcess";
import { post } from "../../testing/requests";

const ANN = { subscriberId: "apple:anything" };

function startCommand(behaviour) {
  return forThisTest(
    startServerProcess(
      ["--require", "tsx/cjs", "src/standIn/main.ts", behaviour],
      {},
    ),
  );
}

test("the command starts it with the behaviour named", async () => {
  const { url } = await startCommand("exhausted");
  const { status, body } = await post(url, ANN);
  expect(status).toBe(429);
  expect(body).toMatchObject({
    error: "allowance_exhausted",
    used: 60,
    allowance: 60,
  });
});

test("the command lists the behaviours when given another", async () => {
  await expect(startCommand("fast")).rejects.toThrow(
    "must be one of instant, slow, refuse, exhausted",
  );
});

test("a refusal and an abandoned wait leave the count as it was", async () => {
  const standIn = await forThisTest(startStandIn({ behaviour: "refuse" }));
  expect((await post(standIn.url, ANN)).status).toBe(503);
  standIn.behaviour = "slow";
  const client = new AbortController();
  const abandoned = post(standIn.url, ANN, { signal: client.signal }).catch(
    () => "gone",
  );
  while (standIn.requests.length < 2) await fetch(`${standIn.url}/health`);
  client.abort();
  expect(await abandoned).toBe("gone");
  standIn.behaviour = "instant";
  expect((await post(standIn.url, ANN)).body.used).toBe(1);
});

test("a client that waits out the delay is served", async () => {
  const { url } = await forThisTest(
    startStandIn({ behaviour: "slow", slowMs: 10 }),
  );
  expect((await post(url, ANN)).body.used).toBe(1);
});
