import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { createExportFolder } from "./folders";
import { inTurn } from "./turns";

// Has a new file filled, then opens the share sheet with it.
export function shareNewFile(
  name: string,
  mimeType: string,
  fill: (file: File) => Promise<void> | void,
): Promise<void> {
  return inTurn(async () => {
    const folder = createExportFolder();
    try {
      const file = new File(folder, name);
      await fill(file);
      // The file stays for the sweep: Android can return before the receiver has read it.
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    } catch (error) {
      if (folder.exists) folder.delete();
      throw error;
    }
  });
}
