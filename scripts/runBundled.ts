import {
  spawnSync,
  type SpawnSyncOptions,
  type SpawnSyncReturns,
} from "node:child_process";
import { rmSync } from "node:fs";
import { buildSync } from "esbuild";

interface RunOptions extends SpawnSyncOptions {
  nodeFlags?: string[];
  args?: string[];
}

// Runs a script that uses the app's code. It is bundled first, since Node loads neither .sql files nor Expo.
export function runBundled(
  script: string,
  { nodeFlags = [], args = [], ...options }: RunOptions,
): SpawnSyncReturns<string | Buffer> {
  const outfile = `.cache/scripts/${process.pid}.cjs`;
  buildSync({
    entryPoints: [script],
    outfile,
    bundle: true,
    platform: "node",
    loader: { ".sql": "text" },
    alias: { "expo-crypto": "./testing/fakes/expoCrypto.ts" },
    external: ["better-sqlite3-multiple-ciphers", "@playwright/test"],
  });
  const result = spawnSync(
    process.execPath,
    [...nodeFlags, outfile, ...args],
    options,
  );
  rmSync(outfile);
  return result;
}
