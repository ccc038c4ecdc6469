import { startRelay } from "../src/relay";
import { readSettings, type Environment } from "../src/settings";
import { afterTest, forThisTest } from "./cleanUp";
import { startModelServer } from "./modelServer";

export const JANUARY = Date.UTC(2027, 0, 15, 12);
export const FEBRUARY_FIRST = Date.UTC(2027, 1, 1);

interface TestRelayOptions {
  sendToStore?: typeof fetch;
  now?: number;
}

// Stands where a store would be, so that no test can reach a real one.
async function refuseStoreCall(): Promise<Response> {
  throw new Error("This test has no store.");
}

// Starts the relay inside this process for one test, with its own model and a clock to set.
export async function startTestRelay(
  environment: Environment = {},
  { sendToStore = refuseStoreCall, now = JANUARY }: TestRelayOptions = {},
) {
  const model = await forThisTest(startModelServer());
  const clock = { now };
  const logLines: string[] = [];
  const settings = readSettings({
    PORT: "0",
    MODEL_URL: model.url,
    DATABASE_URL: ":memory:",
    DEVELOPMENT_MODE: "true",
    ...environment,
  });
  const relay = await startRelay(settings, {
    sendToStore,
    now: () => clock.now,
    log: (line) => logLines.push(line),
  });
  afterTest(() => relay.stop(0));
  return { url: relay.url, model, clock, logLines };
}
