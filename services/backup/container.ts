import { BackupError } from "./errors";

export const MAX_BACKUP_MEGABYTES = 100;
export const BACKUP_VERSION = 1;
export const SALT_BYTES = 16;

// The header: these letters, then a version, a salt and the number of frames.
const MAGIC = Uint8Array.from("CBTJOURNAL", (letter) => letter.charCodeAt(0));
const NUMBER_BYTES = 4;
const SALT_AT = MAGIC.length + NUMBER_BYTES;
const FRAME_COUNT_AT = SALT_AT + SALT_BYTES;
const HEADER_BYTES = FRAME_COUNT_AT + NUMBER_BYTES;
// More than fit under the size limit. It stops a file of zeros from filling memory.
const MAX_FRAMES = 10_000;

/** A backup file taken apart. Each frame is sealed by itself. */
export interface Container {
  salt: Uint8Array;
  frames: Uint8Array[];
}

// Refuses a file that is too large to restore, before it is read or written.
export function checkSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1_000_000)
    throw new BackupError("tooLarge");
}

// Writes an unsigned big-endian number.
function encodeNumber(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

// Takes bytes that the file must have.
function take(file: Uint8Array, start: number, length: number): Uint8Array {
  if (start + length > file.length) throw new BackupError("cutOff");
  return file.subarray(start, start + length);
}

// Reverses encodeNumber.
function readNumber(file: Uint8Array, start: number): number {
  return take(file, start, NUMBER_BYTES).reduce(
    (value, byte) => value * 256 + byte,
    0,
  );
}

// Lays out a backup file: the header, then each frame after its length.
export function packContainer({ salt, frames }: Container): Uint8Array {
  const parts = [
    MAGIC,
    encodeNumber(BACKUP_VERSION),
    salt,
    encodeNumber(frames.length),
    ...frames.flatMap((frame) => [encodeNumber(frame.length), frame]),
  ];
  const size = parts.reduce((total, part) => total + part.length, 0);
  checkSize(size);
  const file = new Uint8Array(size);
  let end = 0;
  for (const part of parts) {
    file.set(part, end);
    end += part.length;
  }
  return file;
}

// Takes a file apart, finding every fault that shows without the recovery code.
export function unpackContainer(file: Uint8Array): Container {
  checkSize(file.length);
  if (!MAGIC.every((byte, at) => file[at] === byte))
    throw new BackupError("notABackup");
  const version = readNumber(file, MAGIC.length);
  if (version > BACKUP_VERSION) throw new BackupError("newerVersion");

  const frameCount = readNumber(file, FRAME_COUNT_AT);
  if (version === 0 || frameCount === 0 || frameCount > MAX_FRAMES)
    throw new BackupError("damaged");
  const frames: Uint8Array[] = [];
  let end = HEADER_BYTES;
  while (frames.length < frameCount) {
    const length = readNumber(file, end);
    frames.push(take(file, end + NUMBER_BYTES, length));
    end += NUMBER_BYTES + length;
  }
  if (end !== file.length) throw new BackupError("damaged");
  return { salt: take(file, SALT_AT, SALT_BYTES), frames };
}
