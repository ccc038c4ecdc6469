import { execFileSync } from "node:child_process";
import { buildForTests } from "../../scripts/build";
import { LAUNCH_OPTIONS } from "../../scripts/chromium";

export default function setUp() {
  if (!LAUNCH_OPTIONS.executablePath)
    execFileSync("npx", ["playwright", "install", "chromium"], {
      stdio: "inherit",
    });
  if (!process.env.REUSE_BUILD) buildForTests("all");
}
