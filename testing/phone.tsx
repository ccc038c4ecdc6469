// Runs the whole app on the fake phone, and works it as a person would.
import { randomUUID } from "node:crypto";
import { runInThisContext } from "node:vm";
import {
  act,
  cleanupAsync,
  fireEvent,
  screen,
  render,
} from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import App from "@/app/App";
import { startStandIn } from "@/relay/testing";
import { unlock } from "@/services/database/cipher";
import { createDatabase } from "@/services/database/database";
import { openExpoDriver } from "@/services/database/expoDriver";
import { openJournal } from "@/services/database/open";
import {
  readAppState,
  updateAppState,
} from "@/services/database/tables/appState";
import { readEntry } from "@/services/database/tables/entries";
import { listEntries } from "@/services/database/tables/list";
import { seedEntries } from "./database";
import { fakeDocumentPicker } from "./fakes/expoDocumentPicker";
import { fakeFileSystem } from "./fakes/expoFileSystem";
import { fakeStore } from "./fakes/expoIap";
import { fakeAuthentication } from "./fakes/expoLocalAuthentication";
import { fakeLocalization } from "./fakes/expoLocalization";
import { fakePrint } from "./fakes/expoPrint";
import { fakeScreenCapture } from "./fakes/expoScreenCapture";
import { fakeSecureStore } from "./fakes/expoSecureStore";
import { fakeSharing } from "./fakes/expoSharing";
import { fakeSpeech } from "./fakes/expoSpeechRecognition";
import { fakeSqlite } from "./fakes/expoSqlite";

const FAKES = [
  fakeDocumentPicker,
  fakeFileSystem,
  fakeStore,
  fakeAuthentication,
  fakeLocalization,
  fakePrint,
  fakeScreenCapture,
  fakeSecureStore,
  fakeSharing,
  fakeSpeech,
  fakeSqlite,
];
const WAIT = { timeout: 3_000 };

// Expo's preset replaces fetch with a stub, so Node's own comes from outside the sandbox.
const realFetch = runInThisContext("fetch");
const build = jest.requireMock("@/services/cloud/relayUrl");
const appStateListeners = new Set<(state: string) => void>();
let relay = null;

/** Every request that the app makes. */
export const network = jest.fn();

beforeEach(() => {
  // Lists and tab bars run timers of their own, which no test can wrap in act.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  network.mockImplementation(realFetch);
  global.fetch = network;
  AppState.currentState = "active";
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

afterEach(async () => {
  await quit();
  jest.useRealTimers();
  await relay?.stop();
  relay = build.RELAY_URL = null;
  for (const fake of FAKES) fake.reset();
  jest.restoreAllMocks();
});

export function switchToAndroid(version = 34) {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  fakeStore.platform = "android";
}

// Builds the app with the address of a stand-in relay.
export async function connectRelay(behaviour = "instant") {
  relay = await startStandIn({ behaviour });
  build.RELAY_URL = relay.url;
  return relay;
}

// Lets the app finish whatever it has started, short of waiting for a timer.
export async function settle() {
  await act(async () => {
    for (let turn = 0; turn < 5; turn++)
      await new Promise(runInThisContext("setImmediate"));
  });
}

// Stores a journal, then starts the app on it. By default the disclaimer has been accepted.
export async function launch({ entries = [], ...appState } = {}) {
  const database = await openJournal(() => {});
  await readAppState(database);
  await updateAppState(database, { disclaimerAcceptedAt: 1, ...appState });
  await seedEntries(database, entries);
  await start();
}

export async function start() {
  render(<App />);
  await settle();
}

export async function quit() {
  await settle();
  await cleanupAsync();
  await settle();
}

export async function restart() {
  await quit();
  await start();
}

// What is on the disk, read over a connection of its own while the app runs.
export async function stored() {
  const driver = await openExpoDriver();
  await unlock(driver);
  const database = await createDatabase(driver, randomUUID);
  const summaries = await listEntries(database, { search: "" });
  const entries = await Promise.all(
    summaries.map(({ id }) => readEntry(database, id)),
  );
  const appState = await readAppState(database);
  await database.close();
  return { entries, ...appState };
}

export async function moveApp(state: "active" | "inactive" | "background") {
  AppState.currentState = state;
  await act(async () =>
    [...appStateListeners].forEach((listener) => listener(state)),
  );
  await settle();
}

export function see(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT);
}

export function control(name: string | RegExp, role = "button") {
  return screen
    .findAllByRole(role, { name }, WAIT)
    .then((found) => found.at(-1));
}

export async function tap(name: string | RegExp, role = "button") {
  fireEvent.press(await control(name, role));
  await settle();
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
}

export function field(label: string) {
  return screen.findByLabelText(label, {}, WAIT);
}

export async function write(label: string, text: string) {
  fireEvent.changeText(await field(label), text);
  await settle();
}

// From Journal to the editor, by typing a reflection.
export async function reflect(text: string) {
  await tap("New entry");
  await tap("Write instead");
  await write("Your reflection", text);
  await tap("Continue");
}

// From here on, time passes only when a test says so.
export function stopClock() {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
}

export async function passTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await settle();
}
