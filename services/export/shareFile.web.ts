import type { SharedFile } from "./types";

// Safari reads the address only after it has asked whether to download.
const DOWNLOAD_LIFETIME_MS = 60_000;

// Downloads a file.
export async function shareFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  const blob = new Blob([content as BlobPart], { type: mimeType });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}
