import { shareNewFile } from "./shareSheet";
import type { SharedFile } from "./types";

// Hands a file to the share sheet. Closing the sheet counts as success.
export function shareFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  return shareNewFile(name, mimeType, (file) => file.write(content));
}
