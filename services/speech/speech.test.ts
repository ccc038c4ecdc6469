import { wait } from "./testing/phone";

import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";

import { fakeFileSystem, File, Paths } from "@/testing/fakes/expoFileSystem";
import {
  ExpoSpeechRecognitionModule,
  fakeSpeech,
} from "@/testing/fakes/expoSpeechRecognition";
import { setPhone } from "@/testing/fakes/reactNativeCore";
import { LANGUAGES } from "@/types/language";

import {
  checkVoice,
  downloadVoice,
  startDictation,
  sweepAudioFiles,
} from "./speech";
import { record } from "./testing/record";

describe("voice fails closed", () => {
  test.each([
    ["iOS with no on-device model", "ios", 0, {}, "uk", "languageUnavailable"],
    ["iOS with a language it lacks", "ios", 0, {}, "cs", "languageUnavailable"],
    [
      "iOS built without the patch",
      "ios",
      0,
      { isPatched: false },
      "en",
      "deviceUnsupported",
    ],
    [
      "Android built without the patch",
      "android",
      34,
      { isPatched: false },
      "en",
      "deviceUnsupported",
    ],
    [
      "Android 12, which claims support",
      "android",
      32,
      {},
      "en",
      "deviceUnsupported",
    ],
    ["Android 7", "android", 24, {}, "en", "deviceUnsupported"],
    [
      "Android with no on-device service",
      "android",
      34,
      { hasOnDeviceService: false },
      "en",
      "deviceUnsupported",
    ],
    [
      "Android with an online-only language",
      "android",
      34,
      {},
      "uk",
      "languageUnavailable",
    ],
    ["Android before the download", "android", 33, {}, "de", "downloadable"],
  ] as const)("on %s", async (_name, os, api, setup, language, expected) => {
    setPhone(os, api);
    fakeSpeech.reset(setup);
    expect(await checkVoice(language)).toBe(expected);
    const { heard } = await record(startDictation, language);
    expect(heard).toEqual({
      starts: 0,
      text: "",
      ends: ["languageUnavailable"],
    });
    expect(fakeSpeech).toMatchObject({ starts: [], permissionRequests: 0 });
  });

  test("when the model is removed between two runs", async () => {
    const { heard } = await record(startDictation);
    await fakeSpeech.say("so far");
    fakeSpeech.installed = [];
    await fakeSpeech.endRun();
    await wait(200);
    expect(heard).toMatchObject({
      text: "so far",
      ends: ["languageUnavailable"],
    });
  });

  test.each([
    [["fail"], "available"],
    [["hang"], "available"],
    [["fail", "hang"], "deviceUnsupported"],
  ] as const)("with locale queries that %j: %s", async (faults, expected) => {
    setPhone("android");
    fakeSpeech.localeFaults = [...faults];
    const availability = checkVoice("en");
    await wait(6_000);
    expect(await availability).toBe(expected);
  });

  test.each([
    ["ios", 0, "uk-UA"],
    ["android", 32, "en-US"],
  ] as const)(
    "and the fake would catch the stock library on %s",
    (os, api, lang) => {
      setPhone(os, api);
      fakeSpeech.isPatched = false;
      ExpoSpeechRecognitionModule.start({
        lang,
        requiresOnDeviceRecognition: true,
      });
      const [failure] = expect.getState().suppressedErrors.splice(0);
      expect(failure.message).toBe("A phone would have sent audio to a server");
    },
  );
});

describe("the recognizer's tag", () => {
  const inBritain = [
    { languageCode: "en", languageRegionCode: "GB", regionCode: "GB" },
  ];
  const inMexico = [
    { languageCode: "en", languageRegionCode: "US", regionCode: "MX" },
  ];
  afterEach(() => jest.mocked(getLocales).mockReturnValue([] as any));

  test.each([
    ["en", inBritain, ["en-AU", "en-GB", "en-US"], "en-GB"],
    ["en", inBritain, ["en-AU", "en-US"], "en-US"],
    ["en", inBritain, ["en-AU"], "en-AU"],
    ["es", inMexico, ["es-ES", "es-MX"], "es-MX"],
    ["pt", inBritain, ["pt-PT", "pt-BR"], "pt-BR"],
  ] as const)(
    "for %s, case %#",
    async (language, locales, installed, expected) => {
      jest.mocked(getLocales).mockReturnValue(locales as any);
      fakeSpeech.reset({ installed: [...installed], onlineOnly: ["en-GB"] });
      await record(startDictation, language);
      expect(fakeSpeech.starts.map((start) => start.lang)).toEqual([expected]);
    },
  );

  test("exists for all 15 languages, and checking asks for no permission", async () => {
    const tags =
      "en-US pl-PL de-DE fr-FR es-ES it-IT pt-BR nl-NL sv-SE cs-CZ uk-UA ru-RU tr-TR ja-JP ko-KR";
    fakeSpeech.installed = tags.split(" ");
    expect(await Promise.all(LANGUAGES.map(checkVoice))).toEqual(
      Array(15).fill("available"),
    );
    expect(fakeSpeech.permissionRequests).toBe(0);
  });
});

describe("the microphone permission", () => {
  test("is asked for once", async () => {
    await record(startDictation);
    await record(startDictation);
    expect(fakeSpeech.permissionRequests).toBe(1);
  });

  test("when denied, starts nothing", async () => {
    fakeSpeech.permission = "denied";
    const { heard } = await record(startDictation);
    expect(heard.ends).toEqual(["permissionDenied"]);
    expect(fakeSpeech.starts).toEqual([]);
  });
});

test.each([
  ["android", 34, "success", "de", "available"],
  ["android", 34, "scheduled", "de", "pending"],
  ["android", 34, "error", "de", "failed"],
  ["android", 33, "success", "de", "pending"],
  ["android", 34, "error", "en", "available"],
  ["android", 34, "success", "uk", "failed"],
  ["android", 32, "success", "de", "failed"],
  ["ios", 0, "success", "de", "failed"],
] as const)(
  "a download on %s %d (%s) of %s is %s",
  async (os, api, download, language, expected) => {
    setPhone(os, api);
    fakeSpeech.download = download;
    expect(await downloadVoice(language)).toBe(expected);
  },
);

test("the screen and the audio session are held only while recording", async () => {
  const { stop } = await record(startDictation);
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("dictation");
  expect(fakeSpeech.isAudioSessionActive).toBe(true);
  jest.mocked(deactivateKeepAwake).mockClear();
  stop();
  await wait(0);
  expect(deactivateKeepAwake).toHaveBeenCalledWith("dictation");
  expect(fakeSpeech.isAudioSessionActive).toBe(false);
});

describe("temporary audio files", () => {
  test("go when a dictation ends", async () => {
    setPhone("android");
    const { stop } = await record(startDictation);
    expect(fakeFileSystem.files()).toEqual(["cache/temp_1.pcm"]);
    stop();
    await wait(0);
    expect(fakeFileSystem.files()).toEqual([]);
  });

  test("left by a crash are swept, and nothing else is", () => {
    new File(Paths.cache, "temp_0f3a.pcm").write("");
    new File(Paths.cache, "font.ttf").write("");
    sweepAudioFiles();
    expect(fakeFileSystem.files()).toEqual(["cache/font.ttf"]);
  });
});
