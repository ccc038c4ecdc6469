// expo-sharing, as strict as on Android.
//   jest.mock("expo-sharing", () => require("@/testing/fakes/expoSharing"));
import type { SharingOptions } from "expo-sharing";

import { File } from "./expoFileSystem";

interface Share {
  uri: string;
  name: string;
  mimeType?: string;
  bytes: Uint8Array;
  text: string;
}

let closeOpenSheet: (() => void) | null = null;

export const fakeSharing = {
  /** "stayOpen" waits for closeSheet(). */
  behaviour: "close" as "close" | "stayOpen" | "fail",
  /** What each sheet was opened with. */
  shares: [] as Share[],

  closeSheet() {
    closeOpenSheet?.();
    closeOpenSheet = null;
  },

  reset() {
    fakeSharing.closeSheet();
    fakeSharing.behaviour = "close";
    fakeSharing.shares = [];
  },
};

export async function shareAsync(
  uri: string,
  { mimeType }: SharingOptions = {},
) {
  if (closeOpenSheet)
    throw new Error("Another share request is being processed");
  if (fakeSharing.behaviour === "fail")
    throw new Error("Failed to share the file");

  const file = new File(uri);
  fakeSharing.shares.push({
    uri,
    name: file.name,
    mimeType,
    bytes: file.bytesSync(),
    text: file.textSync(),
  });
  await new Promise<void>((resolve) => {
    closeOpenSheet = resolve;
    if (fakeSharing.behaviour === "close")
      Promise.resolve().then(fakeSharing.closeSheet);
  });
}
