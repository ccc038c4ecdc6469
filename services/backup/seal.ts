import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
} from "expo-crypto";

import { toHex } from "@/services/database/hex";

import { canonicalCode } from "./recoveryCode";

/** Seals and opens the frames of one file. A frame opens only at its own position. */
export interface Sealer {
  seal(text: string, position: number): Promise<Uint8Array>;
  /** Gives null if the key is wrong or the frame was changed. */
  open(frame: Uint8Array, position: number): Promise<string | null>;
}

// Authenticates a frame's position along with its content.
function optionsFor(position: number): { additionalData: Uint8Array } {
  return { additionalData: new TextEncoder().encode(String(position)) };
}

// Android returns its whole output buffer, which can end in unused zeros. JSON has none.
function decodeText(bytes: Uint8Array): string {
  let end = bytes.length;
  while (bytes[end - 1] === 0) end--;
  return new TextDecoder().decode(bytes.subarray(0, end));
}

// Makes the AES-256-GCM sealer for a recovery code and one file's salt.
export async function createSealer(
  code: string,
  salt: Uint8Array,
): Promise<Sealer> {
  const secret = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    toHex(salt) + canonicalCode(code),
  );
  const key = await AESEncryptionKey.import(secret, "hex");
  return {
    async seal(text, position) {
      const bytes = new TextEncoder().encode(text);
      const sealed = await aesEncryptAsync(bytes, key, optionsFor(position));
      return sealed.combined();
    },
    async open(frame, position) {
      try {
        // A copy, so that native code gets a whole buffer and not a view into the file.
        const sealed = AESSealedData.fromCombined(frame.slice());
        return decodeText(
          await aesDecryptAsync(sealed, key, optionsFor(position)),
        );
      } catch {
        return null;
      }
    },
  };
}
