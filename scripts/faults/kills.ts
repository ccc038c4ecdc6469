import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { copyFileSync, existsSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { createBackup } from "@/services/backup/create";
import { createDatabase } from "@/services/database/database";
import { openTestDatabase, seedEntries } from "@/testing/database";
import { dumpTables } from "@/testing/databaseDriver";
import { makeFolder, removeFolder } from "@/testing/databaseFiles";
import { generateEntries, seededRandom } from "@/testing/entries";

import {
  CODE,
  openKeyedDriver,
  runSteps,
  SCENARIOS,
  STARTING_ENTRIES,
} from "./victim";

interface Run {
  acknowledged: number;
  elapsedMs: number;
}

// Runs a victim, and kills it that long after its work starts.
async function spawnVictim(args: string[], killAfterMs?: number): Promise<Run> {
  const child = spawn(process.execPath, [__filename, "victim", ...args], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  let output = "";
  let start = 0;
  let lastStep = 0;
  let timer: NodeJS.Timeout | undefined;
  child.stdout.on("data", (marks: Buffer) => {
    lastStep = performance.now();
    if (output === "") {
      start = lastStep;
      if (killAfterMs !== undefined)
        timer = setTimeout(() => child.kill("SIGKILL"), killAfterMs);
    }
    output += marks;
  });
  const [exitCode] = await once(child, "close");
  clearTimeout(timer);
  assert(!exitCode, "The victim failed by itself");
  return { acknowledged: output.length - 1, elapsedMs: lastStep - start };
}

// Checks that a file is sound, and hashes its version and every row.
async function fingerprint(path: string): Promise<string> {
  const driver = await openKeyedDriver(path);
  assert.deepEqual(await driver.rows("PRAGMA integrity_check", []), [["ok"]]);
  assert.deepEqual(await driver.rows("PRAGMA foreign_key_check", []), []);
  const content = [
    await driver.rows("PRAGMA user_version", []),
    await dumpTables(driver),
  ];
  await driver.close();
  return createHash("sha256").update(JSON.stringify(content)).digest("hex");
}

// Writes the journal that every victim starts from, and the backup that some restore.
async function prepare(startPath: string, backupPath: string): Promise<void> {
  const journal = await createDatabase(
    await openKeyedDriver(startPath),
    randomUUID,
  );
  await seedEntries(journal, STARTING_ENTRIES);
  await journal.close();
  const other = await openTestDatabase();
  await seedEntries(other, generateEntries(300, 3));
  writeFileSync(backupPath, await createBackup(other, { code: CODE }));
  await other.close();
}

/**
 * Kills a process at random moments of its work. The file must then be exactly
 * as after the last acknowledged step, or after the one that was under way.
 */
export async function killRepeatedly(
  count: number,
  seed: number,
): Promise<Record<string, number>> {
  const random = seededRandom(seed);
  const folder = makeFolder();
  const startPath = join(folder, "start.db");
  const backupPath = join(folder, "backup");
  const path = join(folder, "journal.db");
  const tally = { killed: 0, killedMidWrite: 0 };

  // Puts the starting journal in place, with no rollback journal from an earlier run.
  function reset(): void {
    rmSync(`${path}-journal`, { force: true });
    copyFileSync(startPath, path);
  }

  try {
    await prepare(startPath, backupPath);
    for (const [at, scenario] of SCENARIOS.entries()) {
      const args = [scenario, path, backupPath];
      const states: string[] = [];
      reset();
      await runSteps(scenario, path, backupPath, async () => {
        states.push(await fingerprint(path));
      });
      reset();
      const { elapsedMs } = await spawnVictim(args);

      while (tally.killed < (count * (at + 1)) / SCENARIOS.length) {
        reset();
        const { acknowledged } = await spawnVictim(args, random() * elapsedMs);
        if (acknowledged < states.length - 1) tally.killed++;
        if (existsSync(`${path}-journal`)) tally.killedMidWrite++;
        const allowed = states.slice(acknowledged, acknowledged + 2);
        assert(
          allowed.includes(await fingerprint(path)),
          `A killed ${scenario} lost or mixed data`,
        );
      }
    }
    return tally;
  } finally {
    removeFolder(folder);
  }
}
