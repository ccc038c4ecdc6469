import { removePrintFrame } from "./printFrame";
import type { SweepScope } from "./types";

// Removes the one copy that a browser keeps. It goes with the page, so it never gets old.
export async function sweepExports(scope: SweepScope): Promise<void> {
  if (scope === "all") removePrintFrame();
}
