import { getRandomValues } from "expo-crypto";

// Crockford's base 32, which leaves out letters that look like digits.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
// 120 random bits cannot be guessed, so the key needs no slow derivation.
const CODE_LENGTH = 24;

// Makes a new code, in groups of four.
export function generateRecoveryCode(): string {
  const bytes = getRandomValues(new Uint8Array(CODE_LENGTH));
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length])
    .join("")
    .replace(/.{4}(?=.)/g, "$&-");
}

// Undoes how a code was typed: case, width, spaces, dashes and look-alike letters.
export function canonicalCode(typed: string): string {
  return typed
    .normalize("NFKD")
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

// Tells whether what a person typed is the given code.
export function isSameRecoveryCode(typed: string, code: string): boolean {
  return canonicalCode(typed) === canonicalCode(code);
}
