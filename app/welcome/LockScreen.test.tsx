import { act, screen } from "@testing-library/react-native";
import { makeEntry } from "@/testing/entries";
import { fakeAuthentication } from "@/testing/fakes/expoLocalAuthentication";
import { fakeScreenCapture } from "@/testing/fakes/expoScreenCapture";
import { fakeSpeech } from "@/testing/fakes/expoSpeechRecognition";
import {
  control,
  field,
  launch,
  moveApp,
  openTab,
  reflect,
  restart,
  see,
  stored,
  tap,
  write,
} from "@/testing/phone";

test("shows no journal text until unlocked, but does reach crisis help", async () => {
  fakeAuthentication.answer = "cancel";
  await launch({ isLockEnabled: true, entries: [makeEntry()] });
  expect(await see("Your journal is locked")).toBeVisible();
  expect(screen.queryByText(/My manager/)).toBeNull();
  expect(fakeAuthentication.prompts).toHaveLength(1);

  await tap("Crisis help");
  expect(await control("Call 988")).toBeVisible();
  await tap("Back");
  fakeAuthentication.answer = "passcode";
  await tap("Unlock");
  expect(await see(/My manager/)).toBeVisible();
});

test("locks on leaving the app, covers an open dialog, and loses no draft", async () => {
  await launch({ isLockEnabled: true });
  await reflect("The shop was shut.");
  await write("Balanced thought", "Half a sen");
  await tap("Original words");
  await moveApp("background");
  expect(await see("Your journal is locked")).toBeVisible();
  expect(
    screen.queryByText("The shop was shut.", { includeHiddenElements: true }),
  ).toBeNull();

  await moveApp("active");
  await tap("Close");
  expect(await field("Balanced thought")).toHaveDisplayValue("Half a sen");
});

test("the microphone does not stay open behind the lock", async () => {
  await launch({ isLockEnabled: true });
  await tap("New entry");
  await tap("Start recording");
  await act(() => fakeSpeech.say("just between us"));
  await moveApp("background");

  expect(fakeSpeech.isMicrophoneOpen).toBe(false);
});

test("turns on and off again with the device passcode alone", async () => {
  fakeAuthentication.reset({ hasBiometrics: false, answer: "cancel" });
  await launch();
  await openTab("Settings");
  await tap(/^App lock/, "switch");
  expect((await stored()).isLockEnabled).toBe(false);

  fakeAuthentication.answer = "passcode";
  await tap(/^App lock/, "switch");
  expect((await stored()).isLockEnabled).toBe(true);
  await tap(/^App lock/, "switch");
  fakeAuthentication.answer = "cancel";
  await restart();
  expect(await see("No entries yet")).toBeVisible();
});

test("the app switcher is covered even with the lock off", async () => {
  await launch();
  expect(fakeScreenCapture.switcherBlur).toBe(1);
});
