import { Directory, Paths, type File } from "expo-file-system";

import { EXPORTS_FOLDER } from "./folders";
import type { SweepScope } from "./types";

const KEEP_MS = 24 * 60 * 60_000;

// Ours, and those where expo-print and expo-sharing can leave copies.
const FOLDERS = [EXPORTS_FOLDER, "Print", "expo-sharing-tmp"];

// Tells whether a receiving app has had its day to read an export.
function isOld(item: File | Directory): boolean {
  // A date far in the future, from a clock since corrected, counts too.
  return Math.abs(Date.now() - (item.info().modificationTime ?? 0)) > KEEP_MS;
}

// Runs one step of the sweep.
function attempt(step: () => void): void {
  try {
    step();
  } catch {
    // The system empties the cache too. Whatever is left waits for the next sweep.
  }
}

// Removes exported files from the cache. It never rejects.
export async function sweepExports(scope: SweepScope): Promise<void> {
  for (const name of FOLDERS) {
    attempt(() => sweepFolder(new Directory(Paths.cache, name), scope));
  }
}

// Removes what is due from one folder.
function sweepFolder(folder: Directory, scope: SweepScope): void {
  if (!folder.exists) return;
  for (const item of folder.list()) {
    attempt(() => {
      if (scope === "all" || isOld(item)) item.delete();
    });
  }
}
