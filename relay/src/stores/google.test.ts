import { generateKeyPairSync } from "node:crypto";
import { readFileSync } from "node:fs";
import { text } from "node:stream/consumers";
import { makeSqliteUrl } from "../../testing/databases";
import { hang } from "../../testing/modelServer";
import { post } from "../../testing/requests";
import {
  readJwt,
  startStoreServer,
  toPem,
  writeTestFile,
} from "../../testing/storeServer";
import { startTestRelay } from "../../testing/testRelay";

const TOKEN_URL = "https://oauth2.googleapis.com/token";
const PURCHASES_URL =
  "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/app.cbtjournaling/purchases/subscriptionsv2/tokens/";
const keys = generateKeyPairSync("rsa", { modulusLength: 2048 });
const ITEM = {
  productId: "premium_monthly",
  expiryTime: "2027-02-10T00:00:00Z",
};

function purchase(state = "ACTIVE", changes = {}) {
  return {
    body: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [ITEM],
      ...changes,
    },
  };
}

function postToken(url, token) {
  return post(url, { subscriberId: `google:${token}` });
}

async function signIn(request) {
  const claims = readJwt(
    new URLSearchParams(await text(request)).get("assertion"),
    keys.publicKey,
  );
  return claims?.iss === "relay@example.com" &&
    claims.scope.endsWith("/androidpublisher")
    ? {
        body: {
          access_token: "access",
          expires_in: 3600,
          token_type: "Bearer",
        },
      }
    : { status: 400, body: { error: "invalid_grant" } };
}

async function startWithGoogle(
  purchases,
  settings = {},
  email = "relay@example.com",
) {
  const sendToStore = await startStoreServer((url, request) => {
    if (url === TOKEN_URL) return signIn(request);
    if (request.headers.authorization !== "Bearer access")
      return { status: 401, body: {} };
    return (
      purchases[url.replace(PURCHASES_URL, "")] ?? { status: 410, body: {} }
    );
  });
  const account = JSON.stringify({
    client_email: email,
    private_key: toPem(keys.privateKey),
  });
  return startTestRelay(
    {
      GOOGLE_PACKAGE_NAME: "app.cbtjournaling",
      GOOGLE_KEY_FILE: writeTestFile(account),
      ...settings,
    },
    { sendToStore },
  );
}

test.each([
  ["active", purchase(), 200],
  ["in its grace period", purchase("IN_GRACE_PERIOD"), 200],
  ["cancelled but paid for", purchase("CANCELED"), 200],
  ["pending", purchase("PENDING"), 403],
  ["on hold", purchase("ON_HOLD"), 403],
  ["expired", purchase("EXPIRED"), 403],
  [
    "cancelled and over",
    purchase("CANCELED", {
      lineItems: [{ ...ITEM, expiryTime: "2027-01-01T00:00:00Z" }],
    }),
    403,
  ],
  [
    "for another product",
    purchase("ACTIVE", { lineItems: [{ ...ITEM, productId: "other" }] }),
    403,
  ],
  ["unknown to Google", { status: 400, body: {} }, 403],
  ["unavailable", { status: 500, body: {} }, 503],
])("a subscription that is %s", async (_name, answer, status) => {
  const { url, logLines } = await startWithGoogle({ "zebra.AO-J1_x": answer });
  const reply = await postToken(url, "zebra.AO-J1_x");
  expect(reply.status).toBe(status);
  expect(JSON.stringify(logLines)).not.toContain("zebra");
});

test("replaced tokens keep one counter, even after Google forgets the old ones", async () => {
  const purchases = { "token-1": purchase(), other: purchase() };
  const DATABASE_URL = await makeSqliteUrl();
  const { url } = await startWithGoogle(purchases, { DATABASE_URL });
  expect((await postToken(url, "token-1")).body.used).toBe(1);

  purchases["token-2"] = purchase("EXPIRED", {
    linkedPurchaseToken: "token-1",
  });
  purchases["token-3"] = purchase("ACTIVE", { linkedPurchaseToken: "token-2" });
  expect((await postToken(url, "token-3")).body.used).toBe(2);

  for (const token of ["token-1", "token-2", "token-3"])
    delete purchases[token];
  purchases["token-4"] = purchase("ACTIVE", { linkedPurchaseToken: "token-3" });
  expect((await postToken(url, "token-4")).body.used).toBe(3);
  expect((await postToken(url, "other")).body.used).toBe(1);
  expect(readFileSync(`${DATABASE_URL}-wal`, "latin1")).not.toContain("token-");
});

test("a test purchase counts against the sandbox budget", async () => {
  const { url } = await startWithGoogle(
    { tester: purchase("ACTIVE", { testPurchase: {} }) },
    { SANDBOX_DAILY_LIMIT: "0" },
  );
  expect((await postToken(url, "tester")).body.error).toBe("daily_limit");
});

test("a key that Google rejects is the relay's fault, not the subscriber's", async () => {
  const { url, logLines } = await startWithGoogle(
    { token: purchase() },
    {},
    "revoked@example.com",
  );
  expect((await postToken(url, "token")).status).toBe(503);
  expect(logLines.at(-1)).toBe("store_unavailable google 400");
});

test("the deadline covers a silent store", async () => {
  const { url } = await startWithGoogle(
    { token: hang() },
    { DEADLINE_MS: "200" },
  );
  expect((await postToken(url, "token")).body.error).toBe("timeout");
});
