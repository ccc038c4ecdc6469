import { wait } from "./testing/phone";

import * as fc from "fast-check";

import { MAX_RECORDING_MS } from "@/constants/limits";
import { fakeSpeech } from "@/testing/fakes/expoSpeechRecognition";
import { setAppState, setPhone } from "@/testing/fakes/reactNativeCore";

import { startDictation } from "./speech";
import { record } from "./testing/record";

const PHONES = [
  ["ios", "cumulative"],
  ["ios", "restartsText"],
  ["ios", "finalPerPause"],
  ["ios", "finalThenRestates"],
  ["android", "finalPerPause"],
] as const;

async function pause() {
  await fakeSpeech.pause();
  await wait(1_500);
}

describe.each(PHONES)("on %s, %s", (os, pauses) => {
  beforeEach(() => {
    setPhone(os);
    fakeSpeech.reset({ pauses });
  });

  test.each([
    ["en", "I froze in the meeting.", "I always do.", " "],
    ["en", "I can't do it.", "I can't do it.", " "],
    ["ja", "会議で固まった。", "いつもそうだ。", ""],
  ] as const)(
    "speak, pause, speak keeps both parts once: %s %s",
    async (language, first, second, gap) => {
      const { heard, stop } = await record(startDictation, language);
      await fakeSpeech.say(first);
      await pause();
      await fakeSpeech.say(second);
      stop();
      await wait(0);
      expect(heard).toEqual({
        starts: 1,
        text: first + gap + second,
        ends: ["stopped"],
      });
    },
  );

  test("no word is lost or doubled, however the recording goes", async () => {
    // Few words, so that phrases often open alike or repeat. Shorter phrases can be ambiguous on iOS.
    const word = fc.constantFrom(
      "I",
      "am",
      "not",
      "good",
      "żal",
      "enough,",
      "never.",
    );
    const phrase = fc.array(word, {
      minLength: os === "ios" ? 3 : 1,
      maxLength: 9,
    });
    const gap = fc.constantFrom(
      "none",
      "pause",
      "end",
      "no-speech",
      "speech-timeout",
    );
    const stopping = fc.constantFrom(
      ...([
        "final",
        "emptyFinal",
        "clientError",
        "doubleEnd",
        "noEnd",
      ] as const),
      ...(os === "ios" ? (["repeatedFinal"] as const) : []),
    );
    const ending = fc.constantFrom(
      "stopped",
      "timeLimit",
      "call",
      "background",
      "failed",
    );
    const steps = fc.array(fc.tuple(phrase, gap), { maxLength: 6 });
    const property = fc.asyncProperty(
      steps,
      stopping,
      ending,
      async (steps, stopping, ending) => {
        setPhone(os);
        fakeSpeech.reset({ pauses, stopping });
        const { heard, stop } = await record(startDictation);
        for (const [words, gap] of steps) {
          await fakeSpeech.say(words.join(" "));
          if (gap === "pause") await pause();
          else if (gap !== "none")
            await fakeSpeech.endRun(gap === "end" ? undefined : gap);
          await wait(200);
        }
        if (ending === "stopped") stop();
        if (ending === "call") await fakeSpeech.endRun("interrupted");
        if (ending === "background") setAppState("background");
        if (ending === "failed") await fakeSpeech.endRun("network");
        await wait(MAX_RECORDING_MS + 3_000);
        expect(heard).toEqual({
          starts: 1,
          text: steps.flatMap(([words]) => words).join(" "),
          ends: [
            ["call", "background"].includes(ending) ? "interrupted" : ending,
          ],
        });
        expect(fakeSpeech.isMicrophoneOpen).toBe(false);
        expect(jest.getTimerCount()).toBe(0);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 60 });
  });
});

test.each([
  ["ios", "not-allowed", "permissionDenied"],
  ["ios", "service-not-allowed", "languageUnavailable"],
  ["android", "service-not-allowed", "permissionDenied"],
  ["android", "language-not-supported", "languageUnavailable"],
  ["ios", "interrupted", "interrupted"],
  ["ios", "audio-capture", "failed"],
  ["ios", "network", "failed"],
  ["android", "busy", "failed"],
  ["android", "too-many-requests", "failed"],
  ["android", "unknown", "failed"],
] as const)(
  "on %s, %s ends as %s and keeps the words",
  async (os, error, reason) => {
    setPhone(os);
    const { heard } = await record(startDictation);
    await fakeSpeech.say("kept words");
    await fakeSpeech.endRun(error);
    await wait(10_000);
    expect(heard).toEqual({ starts: 1, text: "kept words", ends: [reason] });
  },
);

test("a segment that ends in no match keeps its words", async () => {
  setPhone("android");
  const { heard } = await record(startDictation);
  await fakeSpeech.say("first part");
  await fakeSpeech.emit("nomatch");
  await fakeSpeech.emit("result", {
    isFinal: false,
    results: [{ transcript: "second" }],
  });
  expect(heard.text).toBe("first part second");
});

test("words that arrive after stop are kept", async () => {
  fakeSpeech.stopping = "noEnd";
  const { heard, stop } = await record(startDictation);
  await fakeSpeech.say("nearly");
  stop();
  stop();
  await fakeSpeech.say("done");
  await wait(3_000);
  expect(heard).toEqual({ starts: 1, text: "nearly done", ends: ["stopped"] });
});

test("silence restarts the recognizer until the cap, which counts from the first start", async () => {
  const { heard } = await record(startDictation);
  for (
    let elapsed = 0;
    elapsed < MAX_RECORDING_MS - 10_000;
    elapsed += 10_000
  ) {
    await wait(10_000);
    await fakeSpeech.endRun("no-speech");
  }
  await wait(9_999);
  expect(heard.ends).toEqual([]);
  await wait(1);
  expect(heard.ends).toEqual(["timeLimit"]);
});

test.each([
  ["endsAtOnce", 3, "failed"],
  ["hangs", 1, "failed"],
  ["constructionFails", 1, "permissionDenied"],
] as const)(
  "a start that %s is tried %d times, then %s",
  async (starting, tries, reason) => {
    fakeSpeech.starting = starting;
    const { heard } = await record(startDictation);
    await wait(8_000);
    expect(heard.ends).toEqual([reason]);
    expect(fakeSpeech.starts).toHaveLength(tries);
  },
);

test("stopping at once asks for nothing and starts nothing", async () => {
  const onEnd = jest.fn();
  startDictation("en", { onStart() {}, onText() {}, onEnd }).stop();
  await wait(10_000);
  expect(onEnd.mock.calls).toEqual([["stopped"]]);
  expect(fakeSpeech).toMatchObject({ starts: [], permissionRequests: 0 });
});

test.each([0, 10_000])(
  "a microphone that opens %d ms after stop is closed again",
  async (delay) => {
    fakeSpeech.starting = "hangs";
    const { heard, stop } = await record(startDictation);
    stop();
    await wait(delay);
    await fakeSpeech.startLate();
    expect(fakeSpeech.isMicrophoneOpen).toBe(false);
    expect(heard).toEqual({ starts: 0, text: "", ends: ["stopped"] });
  },
);

test("a new dictation takes the microphone, and its words, from the last", async () => {
  fakeSpeech.stopping = "noEnd";
  const first = await record(startDictation);
  await fakeSpeech.say("one");
  first.stop();
  const second = await record(startDictation);
  await fakeSpeech.say("two");
  await wait(10_000);
  expect(first.heard).toMatchObject({ text: "one", ends: ["stopped"] });
  expect(second.heard).toMatchObject({ text: "two", ends: [] });
});

describe("leaving the app", () => {
  test("is not a system dialog or Control Centre", async () => {
    const { heard } = await record(startDictation);
    setAppState("inactive");
    await wait(5_000);
    expect(heard.ends).toEqual([]);
  });

  test("is not Android's permission dialog", async () => {
    setPhone("android");
    setAppState("background");
    const { heard } = await record(startDictation);
    setAppState("active");
    await wait(500);
    expect(heard).toMatchObject({ starts: 1, ends: [] });
  });

  test("before the start never opens the microphone", async () => {
    setAppState("background");
    const { heard } = await record(startDictation);
    await wait(500);
    expect(heard.ends).toEqual(["interrupted"]);
    expect(fakeSpeech.starts).toEqual([]);
  });
});
