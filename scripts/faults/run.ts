// Bundles main.ts, since Node loads neither .sql files nor Expo, and runs it under caps.
import { spawnSync } from "node:child_process";
import { rmSync } from "node:fs";

import { buildSync } from "esbuild";

const MAX_MINUTES = 15;
const MAX_HEAP_MEGABYTES = 256;

const outfile = `.cache/faults/${process.pid}.cjs`;
buildSync({
  entryPoints: ["scripts/faults/main.ts"],
  outfile,
  bundle: true,
  platform: "node",
  loader: { ".sql": "text" },
  alias: { "expo-crypto": "./testing/fakes/expoCrypto.ts" },
  external: ["better-sqlite3-multiple-ciphers"],
});
const { status } = spawnSync(
  process.execPath,
  [
    `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
    outfile,
    ...process.argv.slice(2),
  ],
  { stdio: "inherit", timeout: MAX_MINUTES * 60_000 },
);
rmSync(outfile);
process.exitCode = status ?? 1;
