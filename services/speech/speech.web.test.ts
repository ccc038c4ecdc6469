import { checkVoice, downloadVoice, startDictation } from "./speech.web";
import { record } from "./testing/record";

jest.mock("react-native", () => require("@/testing/fakes/reactNativeCore"));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", languageRegionCode: "PL" }],
}));
jest.mock("expo-speech-recognition", () => {
  throw new Error("The library must never load in a browser");
});

let packs: Record<string, string>;
let started: any[];
const getUserMedia = jest.fn();

// The browser's API. Without processLocally every language is "available", through a server.
function installBrowser({ hasLocalMode }: { hasLocalMode: boolean }) {
  class SpeechRecognition {
    [handler: string]: any;
    static async available({ langs, processLocally }: any) {
      return processLocally ? (packs[langs[0]] ?? "unavailable") : "available";
    }
    static async install({ langs }: any) {
      packs[langs[0]] = "available";
      return true;
    }
    start() {
      started.push(this);
      void Promise.resolve().then(() => this.onstart?.());
    }
    stop() {
      void Promise.resolve().then(() => this.onend?.());
    }
    abort() {}
  }
  if (hasLocalMode) SpeechRecognition.prototype.processLocally = false;
  Object.assign(globalThis, {
    SpeechRecognition,
    navigator: { mediaDevices: { getUserMedia } },
  });
}

function hear(...transcripts: string[]) {
  started
    .at(-1)
    .onresult({ results: transcripts.map((transcript) => [{ transcript }]) });
}

beforeEach(() => {
  jest.useFakeTimers();
  packs = { "en-US": "available", "de-DE": "downloadable" };
  started = [];
  getUserMedia.mockReset().mockResolvedValue({ getTracks: () => [] });
  installBrowser({ hasLocalMode: true });
});

test.each([
  [
    "no speech API",
    () => delete (globalThis as any).SpeechRecognition,
    "en",
    "browserUnsupported",
  ],
  [
    "no local mode",
    () => installBrowser({ hasLocalMode: false }),
    "en",
    "browserUnsupported",
  ],
  ["no pack yet", () => {}, "de", "downloadable"],
  ["no such pack", () => {}, "uk", "languageUnavailable"],
] as const)(
  "a browser with %s never starts",
  async (_name, arrange, language, expected) => {
    arrange();
    expect(await checkVoice(language)).toBe(expected);
    const { heard } = await record(startDictation, language);
    expect(heard.ends).toEqual(["languageUnavailable"]);
    expect(started).toEqual([]);
    expect(getUserMedia).not.toHaveBeenCalled();
  },
);

test("every run is local, and words survive a restart", async () => {
  const { heard, stop } = await record(startDictation);
  hear("I fro");
  hear("I froze", " again");
  started[0].onend();
  await jest.advanceTimersByTimeAsync(200);
  hear("today");
  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(heard).toEqual({
    starts: 1,
    text: "I froze again today",
    ends: ["stopped"],
  });
  expect(started).toMatchObject(
    Array(2).fill({ lang: "en-US", processLocally: true }),
  );
});

test.each([
  ["NotAllowedError", "permissionDenied"],
  ["NotFoundError", "failed"],
])("a microphone's %s ends as %s", async (name, reason) => {
  getUserMedia.mockRejectedValue({ name });
  const { heard } = await record(startDictation);
  expect(heard.ends).toEqual([reason]);
  expect(started).toEqual([]);
});

test("downloads only a pack that the browser offers", async () => {
  expect(await downloadVoice("de")).toBe("available");
  expect(await downloadVoice("uk")).toBe("failed");
});
