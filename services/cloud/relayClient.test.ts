import { once } from "node:events";
import { json } from "node:stream/consumers";
import { CLOUD_TIMEOUT_MS } from "@/constants/limits";
import { listen } from "@/relay/src/http/listen";
import { startStandIn } from "@/relay/testing";
import { afterTest, forThisTest } from "@/relay/testing/cleanUp";
import { sendJson } from "@/relay/testing/modelServer";
import { buildRequest, postMany } from "@/relay/testing/requests";
import { requestStructure } from "./relayClient";

const REQUEST = buildRequest({ subscriberId: "test:ann" });
const USAGE = { used: 1, allowance: 60, resetsAt: expect.any(Number) };
const REPLY = {
  situation: "a",
  emotions: [],
  thoughts: [],
  used: 1,
  allowance: 60,
  resetsAt: 1,
};

function ask(url, request = REQUEST, signal = new AbortController().signal) {
  return requestStructure(url, request, signal);
}

function failed(reason) {
  return { kind: "failed", reason };
}

async function serve(handle) {
  const requests = [];
  const server = await listen(
    async (request, response) => {
      requests.push({ headers: request.headers, body: await json(request) });
      handle(response);
    },
    "127.0.0.1",
    0,
  );
  afterTest(() => server.stop(0));
  return { ...server, requests };
}

// Starts a request whose reply has begun and will never end.
async function askStalled(signal) {
  let stall;
  const stalled = new Promise((resolve) => (stall = resolve));
  const { url } = await serve((response) =>
    response.write("{", () => stall(response)),
  );
  const outcome = ask(url, REQUEST, signal);
  return { outcome, hungUp: once(await stalled, "close") };
}

afterEach(() => jest.restoreAllMocks());

test("each answer of the stand-in becomes its outcome", async () => {
  const standIn = await forThisTest(startStandIn());
  expect(await ask(standIn.url)).toEqual({
    kind: "structured",
    structure: {
      situation: "My manager frowned at the zebra slide.",
      emotions: ["Uneasy"],
      thoughts: ["I always mess up."],
    },
    usage: USAGE,
  });
  standIn.behaviour = "exhausted";
  expect(await ask(standIn.url)).toEqual({
    kind: "exhausted",
    usage: { ...USAGE, used: 60 },
  });
  standIn.behaviour = "refuse";
  expect(await ask(standIn.url)).toEqual(failed("refused"));
  expect(standIn.requests).toHaveLength(3);
});

test("a spent trial is a refusal, not a spent allowance", async () => {
  const { url } = await forThisTest(startStandIn());
  const trial = buildRequest();
  await postMany(5, () => ask(url, trial));
  expect(await ask(url, trial)).toEqual(failed("refused"));
});

test("only the four fields are sent, with no cookies and no caching", async () => {
  const sent = jest.spyOn(globalThis, "fetch");
  const { url, requests } = await serve((response) =>
    sendJson(response, { body: REPLY }),
  );
  await ask(url, { ...REQUEST, balancedThought: "private" });
  expect(requests).toEqual([
    {
      body: REQUEST,
      headers: expect.objectContaining({ "cache-control": "no-store" }),
    },
  ]);
  expect(sent.mock.calls[0][1].credentials).toBe("omit");
});

test.each([
  ["a web page", (response) => response.end("<h1>Sign in to Wi-Fi</h1>")],
  [
    "a misshapen record",
    (response) => sendJson(response, { body: { ...REPLY, emotions: [{}] } }),
  ],
  [
    "a negative count",
    (response) => sendJson(response, { body: { ...REPLY, used: -1 } }),
  ],
  [
    "a record under an error status",
    (response) => sendJson(response, { status: 500, body: REPLY }),
  ],
  [
    "a redirect",
    (response) => response.writeHead(307, { Location: "/elsewhere" }).end(),
  ],
])("%s is a refusal, and nothing is sent again", async (_name, handle) => {
  const { url, requests } = await serve(handle);
  expect(await ask(url)).toEqual(failed("refused"));
  expect(requests).toHaveLength(1);
});

test("a dropped or refused connection means offline", async () => {
  const server = await serve((response) => response.destroy());
  expect(await ask(server.url)).toEqual(failed("offline"));
  await server.stop();
  expect(await ask(server.url)).toEqual(failed("offline"));
});

test("the 20 s timer covers a body that never ends", async () => {
  const timers = jest.spyOn(globalThis, "setTimeout");
  const { outcome, hungUp } = await askStalled();
  const [expire] = timers.mock.calls.find(
    ([, delay]) => delay === CLOUD_TIMEOUT_MS,
  );
  expire();
  expect(await outcome).toEqual(failed("timeout"));
  await hungUp;
});

test("cancelling hangs up", async () => {
  const person = new AbortController();
  const { outcome, hungUp } = await askStalled(person.signal);
  person.abort();
  expect(await outcome).toEqual(failed("cancelled"));
  await hungUp;
});

test("a request cancelled beforehand sends nothing", async () => {
  const sent = jest.spyOn(globalThis, "fetch");
  const { url } = await serve(() => {});
  expect(await ask(url, REQUEST, AbortSignal.abort())).toEqual(
    failed("cancelled"),
  );
  expect(sent).not.toHaveBeenCalled();
});
