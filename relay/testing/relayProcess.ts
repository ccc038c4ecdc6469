import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const RELAY_ROOT = path.join(__dirname, "..");

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything that it has printed. */
  output(): string;
  /** Gives its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface RelayOptions {
  modelUrl: string;
  /** Any free one if left out. */
  port?: number;
  settings?: Record<string, string>;
}

// Runs Node with only the given variables, until it says where it listens. Rejects with its output.
export function startServerProcess(
  nodeArguments: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const env = {
    PATH: process.env.PATH,
    PORT: "0",
    ...settings,
  } as unknown as NodeJS.ProcessEnv;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: RELAY_ROOT,
    env,
  });
  const closed = once(child, "close");
  let output = "";

  async function stop(
    signal: NodeJS.Signals = "SIGTERM",
  ): Promise<number | null> {
    child.kill(signal);
    return (await closed)[0];
  }

  return new Promise((resolve, reject) => {
    function read(chunk: Buffer): void {
      output += chunk;
      const url = /listening on (\S+)\n/.exec(output)?.[1];
      if (url) resolve({ url, pid: child.pid!, output: () => output, stop });
    }
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    closed.then(
      ([code]) => reject(new Error(`Exit ${code}: ${output}`)),
      reject,
    );
  });
}

// Starts the real relay in development mode, with counters in memory unless DATABASE_URL is set.
export function startRelayProcess({
  modelUrl,
  port = 0,
  settings,
}: RelayOptions): Promise<ServerProcess> {
  return startServerProcess(["--require", "tsx/cjs", "src/main.ts"], {
    PORT: String(port),
    MODEL_URL: modelUrl,
    DATABASE_URL: ":memory:",
    DEVELOPMENT_MODE: "true",
    // Every test comes from one address.
    TRIAL_ADDRESS_DAILY_LIMIT: "1000",
    ...settings,
  });
}
