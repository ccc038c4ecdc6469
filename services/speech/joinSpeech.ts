import type { Language } from "@/types/language";

/** Says whether a language is written without spaces between words. */
export function isUnspaced(language: Language): boolean {
  return language === "ja";
}

/** Appends spoken words to earlier text, which is left exactly as it was. */
export function joinSpeech(
  earlier: string,
  spoken: string,
  language: Language,
): string {
  const addition = spoken.trim();
  const isSpaceNeeded =
    addition !== "" && /\S/.test(earlier.slice(-1)) && !isUnspaced(language);
  return earlier + (isSpaceNeeded ? " " : "") + addition;
}
