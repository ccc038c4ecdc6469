import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

// Makes an empty folder for database files.
export function makeFolder(): string {
  return mkdtempSync(join(tmpdir(), "journal-"));
}

// Removes such a folder.
export function removeFolder(folder: string): void {
  rmSync(folder, { recursive: true, force: true });
}

// Every byte of every file in a folder, as text to scan for words.
export function bytesIn(folder: string): string {
  return readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), "latin1"))
    .join("\n");
}
