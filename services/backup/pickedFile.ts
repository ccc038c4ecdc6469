import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from "expo-document-picker";

import { checkSize, unpackContainer } from "./container";
import { BackupError } from "./errors";

/** How one platform reads what its picker gave, and lets go of it. */
export interface PickedFileAccess {
  read(asset: DocumentPickerAsset): Promise<Uint8Array>;
  release(asset: DocumentPickerAsset): void;
}

// Asks for a file and checks it, so that nobody types a code for one that cannot be restored.
export async function pickWith(
  access: PickedFileAccess,
): Promise<Uint8Array | null> {
  let asset: DocumentPickerAsset | undefined;
  try {
    // Any type: systems know nothing of our extension, and would grey the file out.
    const result = await getDocumentAsync({
      copyToCacheDirectory: false,
      base64: false,
    });
    asset = result.assets?.[0];
    if (!asset) return null;
    checkSize(asset.size ?? 0);
    const file = await access.read(asset);
    unpackContainer(file);
    return file;
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError("unreadable");
  } finally {
    if (asset) access.release(asset);
  }
}
