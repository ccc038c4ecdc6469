import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findOnPath(): string | undefined {
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  return NAMES.flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  ).find((path) => existsSync(path));
}

/** With no path, Playwright uses its own Chromium. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
  ],
};
