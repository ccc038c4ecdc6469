import { execFileSync } from "node:child_process";

// A broken promise makes the command fail.
const run = (...args) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      ["--import", "tsx", "scripts/faults/run.ts", ...args],
      { encoding: "utf8" },
    ),
  );

test("a kill during a save, a migration or a restore loses nothing that was acknowledged", () => {
  expect(run("kills", "6").killed).toBe(6);
});

test("a bad backup is refused with a reason and changes nothing", () => {
  expect(Object.keys(run("backups", "200"))).toEqual(
    expect.arrayContaining(["cutOff", "damaged", "notABackup", "wrongCode"]),
  );
});
