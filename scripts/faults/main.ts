// The commands that need the app's storage code. run.ts bundles and starts them.
import { writeSync } from "node:fs";

import { tryBadBackups } from "./badBackups";
import { writeFixtures } from "./fixtures";
import { killRepeatedly } from "./kills";
import { runSteps, type Scenario } from "./victim";

const [command, ...args] = process.argv.slice(2);
const [first = "", second = "", third = ""] = args;
const seed = Number(second || 1);

// Runs the command, and gives what there is to print.
async function run(): Promise<unknown> {
  switch (command) {
    case "kills":
      return killRepeatedly(Number(first || 200), seed);
    case "backups":
      return tryBadBackups(Number(first || 10_000), seed);
    case "fixtures":
      return writeFixtures();
    case "victim":
      // A synchronous write, so that no acknowledgement is lost to the kill.
      return runSteps(first as Scenario, second, third, () =>
        writeSync(process.stdout.fd, "."),
      );
    default:
      throw new Error(
        "Usage: run.ts kills|backups [count] [seed], or run.ts fixtures",
      );
  }
}

void run().then((result) => result && console.log(JSON.stringify(result)));
