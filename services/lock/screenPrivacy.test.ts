import { fakeScreenCapture } from "@/testing/fakes/expoScreenCapture";
import { setAppState, setPhone } from "@/testing/fakes/reactNativeCore";

import { hideFromAppSwitcher } from "./screenPrivacy";

jest.mock("react-native", () => require("@/testing/fakes/reactNativeCore"));
jest.mock("expo-screen-capture", () =>
  require("@/testing/fakes/expoScreenCapture"),
);

beforeEach(() => fakeScreenCapture.reset());

test.each([
  ["ios", { switcherBlur: 1, isCaptureBlocked: false }],
  ["android", { switcherBlur: 0, isCaptureBlocked: true }],
] as const)("hides the app on %s", async (os, expected) => {
  setPhone(os);
  await hideFromAppSwitcher();
  expect(fakeScreenCapture).toMatchObject(expected);
});

test("tries again once Android has a window", async () => {
  setPhone("android");
  fakeScreenCapture.hasWindow = false;
  await hideFromAppSwitcher();
  fakeScreenCapture.hasWindow = true;
  setAppState("active");
  expect(fakeScreenCapture.isCaptureBlocked).toBe(true);
});
