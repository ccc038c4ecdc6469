// Importing this first puts the speech service on a fake phone, with fake timers.
import { fakeFileSystem } from "@/testing/fakes/expoFileSystem";
import { fakeSpeech } from "@/testing/fakes/expoSpeechRecognition";
import { setPhone } from "@/testing/fakes/reactNativeCore";

jest.mock("react-native", () => require("@/testing/fakes/reactNativeCore"));
jest.mock("expo-file-system", () => require("@/testing/fakes/expoFileSystem"));
jest.mock("expo-speech-recognition", () =>
  require("@/testing/fakes/expoSpeechRecognition"),
);
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => []) }));

export const wait = jest.advanceTimersByTimeAsync;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setPhone("ios");
  fakeSpeech.reset();
});

afterEach(() => fakeFileSystem.reset());
