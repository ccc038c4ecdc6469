// expo-crypto over Node's real cryptography, so that files made in tests are real ones.
import * as crypto from "node:crypto";

const IV_BYTES = 12;
const TAG_BYTES = 16;

interface AesOptions {
  additionalData?: Uint8Array;
}

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" } as const;

export function randomUUID(): string {
  return crypto.randomUUID();
}

export function getRandomValues(bytes: Uint8Array): Uint8Array {
  return crypto.randomFillSync(bytes);
}

export async function digestStringAsync(
  algorithm: string,
  text: string,
): Promise<string> {
  return crypto.createHash(algorithm).update(text).digest("hex");
}

export class AESEncryptionKey {
  constructor(readonly secret: Buffer) {}

  static async import(
    encoded: string,
    encoding: "hex" | "base64",
  ): Promise<AESEncryptionKey> {
    return new AESEncryptionKey(Buffer.from(encoded, encoding));
  }
}

export class AESSealedData {
  constructor(readonly bytes: Uint8Array) {}

  static fromCombined(bytes: Uint8Array): AESSealedData {
    if (bytes.length < IV_BYTES + TAG_BYTES)
      throw new Error("Sealed data is too short");
    return new AESSealedData(bytes);
  }

  async combined(): Promise<Uint8Array> {
    return this.bytes;
  }
}

export async function aesEncryptAsync(
  plaintext: Uint8Array,
  key: AESEncryptionKey,
  { additionalData }: AesOptions = {},
): Promise<AESSealedData> {
  const iv = crypto.randomBytes(IV_BYTES);
  const cipher = crypto.createCipheriv("aes-256-gcm", key.secret, iv);
  if (additionalData) cipher.setAAD(additionalData);
  const parts = [
    iv,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ];
  return new AESSealedData(new Uint8Array(Buffer.concat(parts)));
}

export async function aesDecryptAsync(
  { bytes }: AESSealedData,
  key: AESEncryptionKey,
  { additionalData }: AesOptions = {},
): Promise<Uint8Array> {
  const iv = bytes.subarray(0, IV_BYTES);
  const decipher = crypto.createDecipheriv("aes-256-gcm", key.secret, iv);
  if (additionalData) decipher.setAAD(additionalData);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  // Android returns a buffer of Cipher.getOutputSize, which may count the tag.
  const unused = Buffer.alloc(TAG_BYTES);
  return new Uint8Array(Buffer.concat([text, decipher.final(), unused]));
}
