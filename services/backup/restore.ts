import type { z } from "zod";

import type { Database } from "@/services/database/database";
import {
  mergeEntries,
  type MergeCounts,
  type OnProgress,
  type PortableEntry,
} from "@/services/database/tables/transfer";

import { unpackContainer } from "./container";
import type { BackupOptions } from "./create";
import { BackupError } from "./errors";
import { batchSchema, manifestSchema } from "./schema";
import { createSealer } from "./seal";

// Roughly the part of a restore's time that goes to reading the file.
const READING_SHARE = 0.25;

// Validates an opened frame. The parsers' own errors quote the text, so they are dropped.
function parseFrame<Content>(
  schema: z.ZodType<Content>,
  text: string | null,
): Content {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    throw new BackupError("damaged");
  }
}

// Decrypts and validates a whole backup.
export async function readBackup(
  file: Uint8Array,
  code: string,
  onProgress: OnProgress,
): Promise<PortableEntry[]> {
  const { salt, frames } = unpackContainer(file);
  const { open } = await createSealer(code, salt);
  const batches: PortableEntry[][] = [];
  let entryCount = 0;
  for (const [position, frame] of frames.entries()) {
    onProgress(position / frames.length);
    const text = await open(frame, position);
    if (position > 0) batches.push(parseFrame(batchSchema, text));
    else if (text === null) throw new BackupError("wrongCode");
    else entryCount = parseFrame(manifestSchema, text).entryCount;
  }
  const entries = batches.flat();
  const ids = new Set(entries.map(({ entry }) => entry.id));
  if (entries.length !== entryCount || ids.size !== entryCount)
    throw new BackupError("damaged");
  return entries;
}

// Merges a backup into the journal. On a BackupError or a StorageError nothing has changed.
export async function restoreBackup(
  database: Database,
  { file, code, onProgress = () => {} }: BackupOptions & { file: Uint8Array },
): Promise<MergeCounts> {
  const entries = await readBackup(file, code, (fraction) =>
    onProgress(fraction * READING_SHARE),
  );
  return mergeEntries(database, entries, (fraction) =>
    onProgress(READING_SHARE + fraction * (1 - READING_SHARE)),
  );
}
