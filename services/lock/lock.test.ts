import { fakeAuthentication } from "@/testing/fakes/expoLocalAuthentication";

import { checkLock, unlock } from "./lock";

jest.mock("expo-local-authentication", () =>
  require("@/testing/fakes/expoLocalAuthentication"),
);

test.each([
  ["biometrics open it", {}, "available", true],
  [
    "the passcode opens it when biometrics fail",
    { answer: "passcode" },
    "available",
    true,
  ],
  [
    "the passcode opens it with no biometrics",
    { hasBiometrics: false },
    "available",
    true,
  ],
  ["cancelling leaves it shut", { answer: "cancel" }, "available", false],
  [
    "removing the passcode does not shut the owner out",
    { hasPasscode: false },
    "noPasscode",
    true,
  ],
  ["a system fault leaves it shut", { isBroken: true }, "unsupported", false],
] as const)("%s", async (_name, phone, availability, isOpened) => {
  fakeAuthentication.reset(phone);
  expect(await checkLock()).toBe(availability);
  expect(await unlock("Unlock your journal")).toBe(isOpened);
});

test("the system shows the app's prompt", async () => {
  fakeAuthentication.reset();
  await unlock("Odblokuj dziennik");
  expect(fakeAuthentication.prompts).toEqual(["Odblokuj dziennik"]);
});
