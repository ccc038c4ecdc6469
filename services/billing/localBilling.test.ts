import { createLocalBilling } from "./localBilling";

function start(storage = new Map()) {
  let ids = 0;
  return createLocalBilling({
    storage,
    newId: () => `id${++ids}`,
    now: () => 5,
  });
}

test("starts with no subscription and says that it is a test", async () => {
  const billing = start();
  expect(await billing.getOffer()).toEqual({ price: "$4.99", isTest: true });
  expect(await billing.getEntitlement()).toEqual({
    isPremium: false,
    checkedAt: 5,
  });
  expect(await billing.getSubscriberId()).toBeNull();
});

test("a purchase keeps one id, also after a reload", async () => {
  const storage = new Map();
  const billing = start(storage);
  expect(await billing.purchase()).toEqual({
    outcome: "purchased",
    isPremium: true,
    checkedAt: 5,
  });
  await billing.purchase();

  const reloaded = start(storage);
  expect(await reloaded.restore()).toEqual({ isPremium: true, checkedAt: 5 });
  expect(await reloaded.getSubscriberId()).toBe("test:id1");
});

test("can be set to cancel", async () => {
  const billing = start();
  billing.setBehaviour("cancel");
  expect(await billing.purchase()).toEqual({
    outcome: "cancelled",
    isPremium: false,
    checkedAt: 5,
  });
});

test.each([
  "getOffer",
  "purchase",
  "restore",
  "getEntitlement",
  "getSubscriberId",
] as const)("%s rejects when set to be unreachable", async (call) => {
  const billing = start();
  billing.setBehaviour("unreachable");
  await expect(billing[call]()).rejects.toThrow("unavailable");
  billing.setBehaviour("succeed");
  expect(await billing.getSubscriberId()).toBeNull();
});
