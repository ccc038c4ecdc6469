// expo-document-picker over the file system fake.
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

export const fakeDocumentPicker = {
  /** What the person picks next, with the size that the system reports. Null cancels. */
  choice: null as { bytes: Uint8Array; size?: number } | null,
  reset(): void {
    this.choice = null;
  },
};

function place(folder: Directory, bytes: Uint8Array): File {
  folder.create({ idempotent: true });
  const file = new File(folder, "picked");
  file.write(bytes);
  return file;
}

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (!fakeDocumentPicker.choice) return { canceled: true, assets: null };
  const { bytes, size = bytes.length } = fakeDocumentPicker.choice;
  // iOS hands over a copy whatever it is asked. Android points at the original.
  const picked = place(
    Platform.OS === "ios"
      ? new Directory(Paths.cache, "Inbox")
      : new Directory(Paths.document, "Downloads"),
    bytes,
  );
  const { uri, name } = copyToCacheDirectory
    ? place(new Directory(Paths.cache, "DocumentPicker"), bytes)
    : picked;
  return { canceled: false, assets: [{ uri, name, size }] };
}
