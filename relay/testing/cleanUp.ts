import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const pending: (() => unknown)[] = [];

afterEach(async () => {
  for (const step of pending.splice(0).reverse()) await step();
});

// Runs a step when the current test ends.
export function afterTest(step: () => unknown): void {
  pending.push(step);
}

// Waits for a server to start, and stops it when the current test ends.
export async function forThisTest<T extends { stop(): unknown }>(
  starting: Promise<T>,
): Promise<T> {
  const server = await starting;
  afterTest(() => server.stop());
  return server;
}

// Makes a folder that lasts as long as the current test.
export function makeFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), "relay-"));
  afterTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
