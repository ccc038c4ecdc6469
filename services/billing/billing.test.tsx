import { fakeStore } from "@/testing/fakes/expoIap";

import { billing } from "./billing";

jest.mock("expo-iap", () => require("@/testing/fakes/expoIap"));

test("an iPhone buys from the App Store", async () => {
  expect(await billing.getOffer()).toEqual({ price: "$4.99", isTest: false });
  await billing.purchase();
  expect(await billing.getSubscriberId()).toBe(
    `apple:token-${fakeStore.transaction!.id}`,
  );
});
