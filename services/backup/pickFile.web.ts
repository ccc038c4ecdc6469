import { pickWith } from "./pickedFile";

// Lets the person choose a backup file. Gives null if they cancel.
export function pickBackupFile(): Promise<Uint8Array | null> {
  return pickWith({
    // In a browser every asset has its file.
    read: async ({ file }) => new Uint8Array(await file!.arrayBuffer()),
    release: ({ uri }) => URL.revokeObjectURL(uri),
  });
}
