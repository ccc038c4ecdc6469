import * as fc from "fast-check";

import { fakeStore } from "@/testing/fakes/expoIap";

import { SHEET_TIMEOUT_MS } from "./checkout";
import { STORE_TIMEOUT_MS } from "./connection";
import { createStoreBilling } from "./storeBilling";

jest.mock("expo-iap", () => require("@/testing/fakes/expoIap"));

const NOW = Date.UTC(2027, 0, 15);
const CALLS = [
  "getOffer",
  "purchase",
  "restore",
  "getEntitlement",
  "getSubscriberId",
] as const;
const premium = { isPremium: true, checkedAt: NOW };
const free = { isPremium: false, checkedAt: NOW };
const settle = () => jest.advanceTimersByTimeAsync(0);

function launch(platform: "ios" | "android") {
  fakeStore.killApp();
  fakeStore.reset();
  fakeStore.platform = platform;
  return createStoreBilling(platform === "ios" ? "apple" : "google", () =>
    Date.now(),
  );
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe.each([
  ["ios", "apple"],
  ["android", "google"],
] as const)("on %s", (platform, store) => {
  let billing;
  beforeEach(() => {
    billing = launch(platform);
  });

  test("offers the regular price", async () => {
    fakeStore.price = "19,99 zł";
    expect(await billing.getOffer()).toEqual({
      price: "19,99 zł",
      isTest: false,
    });
  });

  test("rejects when the product is not set up", async () => {
    fakeStore.isOnSale = false;
    await expect(billing.getOffer()).rejects.toThrow("not on sale");
  });

  test("a purchase gives Premium and a subscriber id, and is finished", async () => {
    expect(await billing.getSubscriberId()).toBeNull();
    expect(await billing.purchase()).toEqual({
      outcome: "purchased",
      ...premium,
    });
    await settle();
    expect(fakeStore.transaction!.isFinished).toBe(true);
    expect(await billing.getSubscriberId()).toBe(
      `${store}:token-${fakeStore.transaction!.id}`,
    );
    expect(fakeStore.listenerCount()).toBe(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("a double tap opens one sheet", async () => {
    await Promise.all([billing.purchase(), billing.purchase()]);
    expect(fakeStore.requests).toHaveLength(1);
  });

  test("cancelling is no failure, and a declined card is", async () => {
    fakeStore.sheet = "cancel";
    expect(await billing.purchase()).toEqual({ outcome: "cancelled", ...free });
    fakeStore.sheet = "decline";
    await expect(billing.purchase()).rejects.toThrow("The purchase failed");
    fakeStore.sheet = "buy";
    expect((await billing.purchase()).outcome).toBe("purchased");
  });

  test("a pending purchase gives Premium only once it is approved", async () => {
    const heard = jest.fn();
    billing.watch(heard);
    fakeStore.sheet = "pending";
    expect(await billing.purchase()).toEqual({ outcome: "pending", ...free });
    expect(await billing.getEntitlement()).toEqual(free);
    expect(await billing.getSubscriberId()).toBeNull();
    expect(heard).not.toHaveBeenCalled();

    fakeStore.deliver();
    await settle();
    expect(heard.mock.calls).toEqual([[premium]]);
    expect(fakeStore.transaction!.isFinished).toBe(true);
  });

  test("watching connects by itself, and can be stopped", async () => {
    const heard = jest.fn();
    const stop = billing.watch(heard);
    await settle();
    fakeStore.deliver();
    await settle();
    stop();
    fakeStore.deliver();
    await settle();
    expect(heard).toHaveBeenCalledTimes(1);
  });

  test("a subscriber is not shown the sheet", async () => {
    fakeStore.own();
    expect(await billing.purchase()).toEqual({
      outcome: "purchased",
      ...premium,
    });
    expect(fakeStore.requests).toEqual([]);
  });

  test("buying what another phone already bought gives Premium", async () => {
    fakeStore.own({ isFinished: true });
    fakeStore.needsSync = true;
    expect(await billing.purchase()).toEqual({
      outcome: "purchased",
      ...premium,
    });
  });

  test("a purchase that could not be finished counts, and is finished later", async () => {
    fakeStore.isFinishFailing = true;
    expect((await billing.purchase()).isPremium).toBe(true);
    expect(await billing.getEntitlement()).toEqual(premium);
    fakeStore.isFinishFailing = false;
    await billing.getEntitlement();
    await settle();
    expect(fakeStore.transaction!.isFinished).toBe(true);
  });

  test("restore finds the account's subscription, or none", async () => {
    expect(await billing.restore()).toEqual(free);
    fakeStore.own({ isFinished: true });
    fakeStore.needsSync = true;
    expect(await billing.getEntitlement()).toEqual(free);
    expect(await billing.restore()).toEqual(premium);
  });

  test.each(CALLS)(
    "%s rejects offline, and works again online",
    async (call) => {
      fakeStore.network = "offline";
      await expect(billing[call]()).rejects.toThrow("network-error");
      fakeStore.network = "online";
      await billing[call]();
    },
  );

  test.each(CALLS)(
    "%s gives up on a store that never answers",
    async (call) => {
      fakeStore.network = "silent";
      const check = expect(billing[call]()).rejects.toThrow("Timed out");
      await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
      await check;
    },
  );

  test("connects again after the store dropped the connection", async () => {
    await billing.getEntitlement();
    fakeStore.isConnected = false;
    await expect(billing.getEntitlement()).rejects.toThrow("not-prepared");
    expect(await billing.getEntitlement()).toEqual(free);
    expect(fakeStore.listenerCount()).toBe(1);
  });

  test("a purchase that outlasts the wait still arrives", async () => {
    const heard = jest.fn();
    billing.watch(heard);
    fakeStore.sheet = "stayOpen";
    const check = expect(billing.purchase()).rejects.toThrow("Timed out");
    await jest.advanceTimersByTimeAsync(SHEET_TIMEOUT_MS);
    await check;
    fakeStore.deliver();
    await settle();
    expect(heard).toHaveBeenCalledWith(
      expect.objectContaining({ isPremium: true }),
    );
  });

  test("after any history, Premium means a paid and finished purchase", async () => {
    const step = fc.constantFrom(
      "buy",
      "cancel",
      "pending",
      "decline",
      "lapse",
      "approve",
    );
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
        billing = launch(platform);
        for (const next of steps) {
          if (next === "lapse") fakeStore.lapse();
          else if (next === "approve") fakeStore.deliver();
          else {
            fakeStore.sheet = next;
            await billing.purchase().catch(() => {});
          }
        }
        const { isPremium } = await billing.getEntitlement();
        await settle();
        const held = fakeStore.transaction;
        expect(isPremium).toBe(
          held?.state === "purchased" && held.expiresAt > NOW,
        );
        if (isPremium) expect(held!.isFinished).toBe(true);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

test("Google Play is asked for the base plan", async () => {
  await launch("android").purchase();
  expect(fakeStore.requests[0].google).toEqual({
    skus: ["premium_monthly"],
    subscriptionOffers: [{ sku: "premium_monthly", offerToken: "base-plan" }],
  });
});

describe("only on iOS", () => {
  test("Premium lasts through the billing grace period", async () => {
    const billing = launch("ios");
    fakeStore.own({ expiresAt: NOW - 1, graceEndsAt: NOW + 1000 });
    expect(await billing.getEntitlement()).toEqual(premium);
    await jest.advanceTimersByTimeAsync(1000);
    expect((await billing.getEntitlement()).isPremium).toBe(false);
  });

  test("an expired transaction replayed at launch is finished and gives nothing", async () => {
    const billing = launch("ios");
    const heard = jest.fn();
    fakeStore.own({ expiresAt: NOW - 1 });
    billing.watch(heard);
    await settle();
    expect(heard.mock.calls).toEqual([[free]]);
    expect(fakeStore.transaction!.isFinished).toBe(true);
  });

  test("an expired transaction does not end an open sheet", async () => {
    const billing = launch("ios");
    const ended = jest.fn();
    fakeStore.sheet = "stayOpen";
    billing.purchase().then(ended);
    await settle();
    fakeStore.deliver({ expiresAt: NOW - 1 });
    await settle();
    expect(ended).not.toHaveBeenCalled();
    fakeStore.deliver();
    await settle();
    expect(ended).toHaveBeenCalledWith({ outcome: "purchased", ...premium });
  });

  test("closing the sign-in on Restore is no failure", async () => {
    const billing = launch("ios");
    fakeStore.signIn = "cancel";
    expect(await billing.restore()).toEqual(free);
  });
});
