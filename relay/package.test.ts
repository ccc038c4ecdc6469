import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import manifest from "./package.json";
import { startModelServer } from "./testing";
import { forThisTest } from "./testing/cleanUp";
import { startServerProcess } from "./testing/relayProcess";
import { post } from "./testing/requests";

test("the package holds one program, which needs exactly its own dependencies", async () => {
  const listing = execFileSync(
    "npm",
    [
      "pack",
      "--dry-run",
      "--json",
      "--silent",
      "--offline",
      "--no-update-notifier",
    ],
    { cwd: __dirname, encoding: "utf8" },
  );
  const program = manifest.bin["cbt-journaling-relay"];
  expect(JSON.parse(listing)[0].files.map((file) => file.path)).toEqual([
    program,
    "package.json",
  ]);

  const source = readFileSync(path.join(__dirname, program), "utf8");
  const required = [
    ...source.matchAll(/require\("(?!node:)((?:@[^/]+\/)?[^/"]+)/g),
  ].map((match) => match[1]);
  expect(source).toMatch(/^#!\/usr\/bin\/env node\n/);
  expect(new Set(required)).toEqual(
    new Set(Object.keys(manifest.dependencies)),
  );
  expect(source.match(/^\/\/ \.\.\/.*/gm)).toContain("// ../types/relay.ts");
  expect(source).not.toMatch(/^\/\/ \.\.\/(?!types\/relay\.ts)/m);

  const model = await forThisTest(startModelServer());
  const relay = await forThisTest(
    startServerProcess([program], {
      MODEL_URL: model.url,
      DATABASE_URL: ":memory:",
    }),
  );
  expect((await post(relay.url)).body.thoughts).toEqual(["I always mess up."]);
});
