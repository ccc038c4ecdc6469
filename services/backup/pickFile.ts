import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import { pickWith } from "./pickedFile";

// Removes the copy that iOS's picker always makes. Android's gives the person's own file.
function release({ uri }: DocumentPickerAsset): void {
  if (Platform.OS !== "ios") return;
  try {
    new File(uri).delete();
  } catch {
    // The copy is in the temporary folder, which the system empties too.
  }
}

// Lets the person choose a backup file. Gives null if they cancel.
export function pickBackupFile(): Promise<Uint8Array | null> {
  return pickWith({ read: ({ uri }) => new File(uri).bytes(), release });
}
