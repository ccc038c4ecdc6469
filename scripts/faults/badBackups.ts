import assert from "node:assert/strict";

import { packContainer, SALT_BYTES } from "@/services/backup/container";
import { createBackup } from "@/services/backup/create";
import { BackupError } from "@/services/backup/errors";
import { restoreBackup } from "@/services/backup/restore";
import { createSealer } from "@/services/backup/seal";
import {
  dumpDatabase,
  openTestDatabase,
  seedEntries,
} from "@/testing/database";
import { generateEntries, seededRandom } from "@/testing/entries";

const CODE = "0123-4567-89AB-CDEF-GHJK-MNPQ";
const ODD_VALUES = [
  undefined,
  null,
  true,
  -1,
  101,
  0.5,
  1e300,
  "",
  " ",
  "\0\uD800",
  "complete",
  "x".repeat(30_000),
  [],
  [[]],
  {},
];

type Pick = (limit: number) => number;

// Seals any text as the frames of a backup, as only someone with the code could.
export async function sealFrames(
  code: string,
  texts: string[],
): Promise<Uint8Array> {
  const salt = new Uint8Array(SALT_BYTES);
  const { seal } = await createSealer(code, salt);
  return packContainer({ salt, frames: await Promise.all(texts.map(seal)) });
}

// Damages a good file's bytes, half the time in or near its header.
function spoilBytes(good: Uint8Array, pick: Pick): Uint8Array {
  const at = pick(pick(2) === 0 ? 90 : good.length);
  const noise = Uint8Array.from({ length: 1 + pick(60) }, () => pick(256));
  const [head, tail] = [good.subarray(0, at), good.subarray(at)];
  const spoilings = [
    [head],
    [head, Uint8Array.of(good[at]! ^ (1 << pick(8))), tail.subarray(1)],
    [head, noise, tail],
    [head, tail.subarray(noise.length)],
    [good, noise],
    [noise],
  ];
  return new Uint8Array(Buffer.concat(spoilings[pick(spoilings.length)]!));
}

// Replaces one value, at any depth, with an odd one.
function spoilValue(value: unknown, pick: Pick): unknown {
  const keys = typeof value === "object" ? Object.keys(value ?? {}) : [];
  if (keys.length === 0 || pick(10) === 0)
    return ODD_VALUES[pick(ODD_VALUES.length)];
  const key = keys[pick(keys.length)]!;
  const spoiled = spoilValue((value as Record<string, unknown>)[key], pick);
  return Object.assign(structuredClone(value as object), { [key]: spoiled });
}

// Makes a file that opens with the code, but whose content is odd or cut short.
function spoilContent(pick: Pick): Promise<Uint8Array> {
  const batch = generateEntries(2, pick(2 ** 31)).map((entry) => ({
    entry,
    isPinned: false,
    hiddenThoughts: [0],
  }));
  const text = JSON.stringify(spoilValue(batch, pick)) ?? "";
  return sealFrames(CODE, [
    '{"entryCount":2}',
    pick(10) === 0 ? text.slice(0, pick(text.length)) : text,
  ]);
}

/**
 * Restores generated bad backups, and counts the outcomes. Each must be refused
 * with a reason and no change, or else leave a journal whose own backup restores.
 */
export async function tryBadBackups(
  count: number,
  seed: number,
): Promise<Record<string, number>> {
  const random = seededRandom(seed);
  const pick: Pick = (limit) => Math.floor(random() * limit);
  const outcomes: Record<string, number> = {};
  for (let run = 0; run < count; run++) {
    const database = await openTestDatabase();
    await seedEntries(database, generateEntries(2, seed));
    const before = await dumpDatabase(database);
    const isSealed = pick(2) === 0;
    const file = isSealed
      ? await spoilContent(pick)
      : spoilBytes(await createBackup(database, { code: CODE }), pick);
    const failure: unknown = await restoreBackup(database, {
      file,
      code: CODE,
    }).then(
      () => null,
      (error: unknown) => error,
    );

    if (failure === null) {
      assert(isSealed, `Run ${run} accepted changed bytes`);
      const next = await createBackup(database, { code: CODE });
      assert.equal(
        (await restoreBackup(database, { file: next, code: CODE })).added,
        0,
      );
    } else {
      assert(failure instanceof BackupError, `Run ${run}: ${failure}`);
      assert.deepEqual(await dumpDatabase(database), before);
    }
    const outcome = failure?.reason ?? "accepted";
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    await database.close();
  }
  return outcomes;
}
