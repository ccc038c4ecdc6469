// Runs main.ts under caps on time and memory.
import { runBundled } from "../runBundled";

const MAX_MINUTES = 15;
const MAX_HEAP_MEGABYTES = 256;

const { status } = runBundled("scripts/faults/main.ts", {
  nodeFlags: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
  args: process.argv.slice(2),
  stdio: "inherit",
  timeout: MAX_MINUTES * 60_000,
});
process.exitCode = status ?? 1;
