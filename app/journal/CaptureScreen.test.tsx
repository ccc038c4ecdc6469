import { act, screen } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { fakeFileSystem } from "@/testing/fakes/expoFileSystem";
import { fakeSpeech } from "@/testing/fakes/expoSpeechRecognition";
import {
  control,
  field,
  launch,
  moveApp,
  passTime,
  restart,
  see,
  settle,
  stopClock,
  stored,
  switchToAndroid,
  tap,
  write,
} from "@/testing/phone";

async function record(words) {
  await tap("Start recording");
  await act(() => fakeSpeech.say(words));
}

async function openCapture(appState = {}) {
  await launch(appState);
  await tap("New entry");
}

describe.each(["iOS", "Android"])("speaking on %s", (phone) => {
  beforeEach(() => phone === "Android" && switchToAndroid());

  test("keeps the words before and after a pause, once each, and recording again adds to them", async () => {
    await openCapture();
    await record("she did not call");
    await act(() => fakeSpeech.pause());
    await act(() => fakeSpeech.say("and I felt hurt"));
    await tap("Stop recording");
    await write("Your reflection", "She did not call and I felt hurt.");
    await record("nobody cares");
    await tap("Stop recording");

    expect(await field("Your reflection")).toHaveDisplayValue(
      "She did not call and I felt hurt. nobody cares",
    );
    expect(fakeFileSystem.files()).toEqual([]);
  });

  test("leaving the app closes the microphone and stores the transcript", async () => {
    await openCapture();
    await record("he slammed the door");
    await moveApp("background");

    expect(fakeSpeech.isMicrophoneOpen).toBe(false);
    expect((await stored()).entries).toMatchObject([
      { status: "draft", source: "voice", rawText: "he slammed the door" },
    ]);
  });

  test.each(["Back", "Continue"])(
    "%s in mid-sentence closes the microphone and loses nothing",
    async (button) => {
      await openCapture();
      await record("the bus left without me");
      await tap(button);

      expect(fakeSpeech.isMicrophoneOpen).toBe(false);
      expect((await stored()).entries).toMatchObject([
        { rawText: "the bus left without me" },
      ]);
    },
  );
});

test("warns by haptics before the cap, then stops with the words kept", async () => {
  await openCapture();
  stopClock();
  await record("it went on and on");
  expect(impactAsync).toHaveBeenCalledTimes(1);

  await passTime(269_000);
  expect(notificationAsync).not.toHaveBeenCalled();
  await passTime(1_000);
  expect(await see("Recording stops at 5 minutes.")).toBeVisible();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  await passTime(30_000);
  expect(await see(/Recording stopped at 5 minutes/)).toBeVisible();
  expect(await field("Your reflection")).toHaveDisplayValue(
    "it went on and on",
  );
});

test("a phone call keeps the words and says so", async () => {
  await openCapture();
  await record("I was about to say");
  await act(() => fakeSpeech.endRun("interrupted"));

  expect(await see(/Recording was interrupted/)).toBeVisible();
  expect(await field("Your reflection")).toHaveDisplayValue(
    "I was about to say",
  );
});

test("a spoken crisis phrase shows the banner without speaking over the recording", async () => {
  await openCapture();
  await record("I do not want to be alive anymore");

  expect(await see(/You can talk to someone/)).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  await tap("Crisis help");
  expect(fakeSpeech.isMicrophoneOpen).toBe(false);
});

test.each([
  [
    "an iPhone without the guard",
    () => fakeSpeech.reset({ isPatched: false }),
    /This phone cannot transcribe privately/,
  ],
  [
    "Android 12",
    () => switchToAndroid(32),
    /This phone cannot transcribe privately/,
  ],
  [
    "a language that is only online",
    () => fakeSpeech.reset({ installed: [], onlineOnly: ["en-US"] }),
    /cannot transcribe that language/,
  ],
])("%s gets text mode and the reason", async (_, prepare, reason) => {
  prepare();
  await openCapture();

  expect(await see(reason)).toBeVisible();
  expect(await field("Your reflection")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Start recording" })).toBeNull();
  expect(fakeSpeech.starts).toEqual([]);
});

test("the speaking language can be downloaded, reaches the recognizer and is remembered", async () => {
  switchToAndroid();
  await openCapture();
  await tap("Speaking language: English");
  await tap("Deutsch", "radio");
  await tap("Download language");
  await record("ich schaffe das nie");
  expect(fakeSpeech.starts.at(-1).lang).toBe("de-DE");

  await restart();
  await tap("New entry");
  expect(await control("Speaking language: Deutsch")).toBeVisible();
  expect((await stored()).entries).toMatchObject([{ language: "de" }]);
});

test("text past the limit is kept whole, and Continue waits until it is shortened", async () => {
  const long = "word ".repeat(4_001);
  await openCapture();
  await tap("Write instead");
  await write("Your reflection", long.slice(0, 19_000));
  expect(await see("19,000 of 20,000 characters")).toBeVisible();

  await write("Your reflection", long);
  await tap("Continue");
  expect(
    await see(/This is 5 characters over the limit of 20,000/),
  ).toBeVisible();
  await moveApp("background");
  expect((await stored()).entries[0].rawText).toBe(long);

  await write("Your reflection", long.slice(0, 20_000));
  await tap("Continue");
  expect(await field("Situation")).toBeVisible();
});

test("a draft with no words leaves no row", async () => {
  await openCapture();
  await tap("Write instead");
  await tap("Continue");
  expect(await see(/Add a few words first/)).toBeVisible();
  await write("Your reflection", "never mind");
  await moveApp("inactive");
  await write("Your reflection", " \n");
  await tap("Back");
  await settle();

  expect((await stored()).entries).toEqual([]);
});
