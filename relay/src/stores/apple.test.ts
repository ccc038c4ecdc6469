import { createAppleAuthority } from "../../testing/appleAuthority";
import { hang } from "../../testing/modelServer";
import { post } from "../../testing/requests";
import {
  makeEcKeys,
  readJwt,
  startStoreServer,
  toPem,
  writeTestFile,
} from "../../testing/storeServer";
import { JANUARY, startTestRelay } from "../../testing/testRelay";

const apple = createAppleAuthority();
const apiKeys = makeEcKeys();
const TRANSACTION = {
  transactionId: "1001",
  originalTransactionId: "1000",
  bundleId: "app.cbtjournaling",
  productId: "premium_monthly",
  environment: "Production",
  signedDate: JANUARY,
};

function proof(changes = {}, authority = apple) {
  return {
    subscriberId: `apple:${authority.signTransaction({ ...TRANSACTION, ...changes })}`,
  };
}

function statusAnswer(status, changes = {}) {
  const latest = { ...TRANSACTION, ...changes };
  const item = {
    status,
    originalTransactionId: latest.originalTransactionId,
    signedTransactionInfo: apple.signTransaction(latest),
  };
  return {
    body: {
      data: [{ subscriptionGroupIdentifier: "1", lastTransactions: [item] }],
    },
  };
}

async function startWithApple(answer, settings = {}) {
  const calls = [];
  const sendToStore = await startStoreServer((url, request) => {
    calls.push({
      url,
      claims: readJwt(
        request.headers.authorization.replace("Bearer ", ""),
        apiKeys.publicKey,
      ),
    });
    return answer;
  });
  const relay = await startTestRelay(
    {
      APPLE_BUNDLE_ID: "app.cbtjournaling",
      APPLE_APP_ID: "123",
      APPLE_ISSUER_ID: "issuer",
      APPLE_KEY_ID: "key",
      APPLE_KEY_FILE: writeTestFile(toPem(apiKeys.privateKey)),
      APPLE_ROOT_FILES: writeTestFile(apple.rootCertificate),
      ...settings,
    },
    { sendToStore },
  );
  return { ...relay, calls };
}

test.each([
  ["an active subscription", 1],
  ["one in its grace period", 4],
])("%s keeps one counter through renewals", async (_name, status) => {
  const { url, calls } = await startWithApple(statusAnswer(status));
  expect((await post(url, proof())).body).toMatchObject({
    used: 1,
    allowance: 60,
  });
  expect((await post(url, proof({ transactionId: "1002" }))).body.used).toBe(2);
  expect(calls[0]).toEqual({
    url: "https://api.storekit.apple.com/inApps/v1/subscriptions/1000",
    claims: expect.objectContaining({
      iss: "issuer",
      bid: "app.cbtjournaling",
      aud: "appstoreconnect-v1",
    }),
  });
});

test.each([
  ["expired", statusAnswer(2)],
  ["unpaid", statusAnswer(3)],
  ["refunded", statusAnswer(5)],
  ["for another product", statusAnswer(1, { productId: "other" })],
  ["not the active one", statusAnswer(1, { originalTransactionId: "2000" })],
  ["unknown to Apple", { status: 404, body: { errorCode: 4040010 } }],
])("a subscription that is %s is refused", async (_name, answer) => {
  const { url, model } = await startWithApple(answer);
  expect((await post(url, proof())).body.error).toBe("not_subscribed");
  expect(model.calls).toEqual([]);
});

test("what Apple did not sign for this app is refused without asking Apple", async () => {
  const { url, calls } = await startWithApple(statusAnswer(1));
  const [header, , signature] = proof().subscriberId.split(".");
  const otherClaims = proof({
    originalTransactionId: "2000",
  }).subscriberId.split(".")[1];
  for (const request of [
    proof({}, createAppleAuthority()),
    proof({ bundleId: "app.other" }),
    proof({ environment: "Xcode" }),
    proof({ environment: "LocalTesting" }),
    { subscriberId: [header, otherClaims, signature].join(".") },
    { subscriberId: "apple:1000" },
  ]) {
    expect((await post(url, request)).status).toBe(403);
  }
  expect(calls).toEqual([]);
});

test("sandbox purchases are checked in the sandbox, under their own daily budget", async () => {
  const sandbox = { environment: "Sandbox" };
  const { url, calls } = await startWithApple(statusAnswer(1, sandbox), {
    SANDBOX_DAILY_LIMIT: "1",
  });
  expect((await post(url, proof(sandbox))).status).toBe(200);
  expect((await post(url, proof(sandbox))).body.error).toBe("daily_limit");
  expect(calls[0].url).toMatch(
    /^https:\/\/api\.storekit-sandbox\.apple\.com\//,
  );
});

test("a failure at Apple is told apart from a missing subscription", async () => {
  const { url, logLines } = await startWithApple({ status: 401, body: {} });
  expect((await post(url, proof())).status).toBe(503);
  expect(logLines.at(-1)).toBe("store_unavailable apple 401");
});

test("the deadline covers a silent store", async () => {
  const { url } = await startWithApple(hang(), { DEADLINE_MS: "200" });
  expect((await post(url, proof())).body.error).toBe("timeout");
});
