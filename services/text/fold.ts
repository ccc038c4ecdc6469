const APOSTROPHES = /[’‘ʼ`´′]/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
// Normalizing is slow, and nearly all words have nothing for it to change.
const ALREADY_FOLDED =
  /^[ -@a-zà-ÿąćčďęěğıłńňřśşšťůźżžа-яєіїґぁ-ゖァ-ー一-鿿가-힣]*$/;
const MAY_HAVE_ACCENT = /[\u00c0-\u036f\u1e00-\u1eff]/;
// Only Latin letters lose their marks: й and が are letters of their own.
const MARKED_LATIN = /([a-z])[\u0300-\u036f]+/g;
const UNMARKED_FORMS: Record<string, string> = {
  ł: "l",
  ı: "i",
  ø: "o",
  đ: "d",
  æ: "ae",
  œ: "oe",
};
const WITHOUT_MARK_FORM = /[łıøđæœ]/g;

// Evens out case, width and apostrophes, and keeps accents.
export function fold(text: string, hasDotlessI: boolean = false): string {
  if (ALREADY_FOLDED.test(text)) return text;
  const composed = text
    .replace(APOSTROPHES, "'")
    .replace(INVISIBLE, "")
    .normalize("NFKC")
    .replace(/İ/g, "i");
  return (hasDotlessI ? composed.replace(/I/g, "ı") : composed)
    .toLowerCase()
    .replace(/ß/g, "ss")
    .replace(/ё/g, "е");
}

// Spells folded text as it is typed on a keyboard without accents.
export function stripAccents(folded: string): string {
  if (!MAY_HAVE_ACCENT.test(folded)) return folded;
  return folded
    .normalize("NFD")
    .replace(WITHOUT_MARK_FORM, (letter) => UNMARKED_FORMS[letter] ?? letter)
    .replace(MARKED_LATIN, "$1")
    .normalize("NFC");
}

// Folds text and queries alike, so that "zolc" finds "Żółć".
export function foldForSearch(text: string): string {
  return stripAccents(fold(text));
}
