/** What stands between a word and the one before it, weakest first. */
export const Gap = { none: 0, space: 1, pause: 2, dot: 3, stop: 4 } as const;

export interface Span {
  start: number;
  end: number;
}

// Kinds of character. Those below LETTER are also the gap that they make.
const LETTER = 5;
const SYLLABLE = 6;
const MARK = 7;
const APOSTROPHE = 8;
const KIND_TESTS: [RegExp, number][] = [
  [/['’‘ʼ`´′＇]/, APOSTROPHE],
  [/[\p{M}\u1160-\u11ff\uff9e\uff9f\u00ad\u200c\u200d\u2060]/u, MARK],
  [/[,;:–—、，；：､()（）]/, Gap.pause],
  [/[!?…。！？｡．\n\r\u2028\u2029]/, Gap.stop],
  [/\./, Gap.dot],
  // A character of two code units takes its kind from the first. Emoji fall through.
  [/[\udc00-\udfff]/, MARK],
  [/[\ud800-\ud83b]/, LETTER],
  [/[\ud840-\ud8bf]/, SYLLABLE],
  [/[^\p{L}\p{N}]/u, Gap.space],
  [
    /[\u1100-\u115f\u3005-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff66-\uff9d]/,
    SYLLABLE,
  ],
];
const OPENING_MARK = /[("'“‘„«¿¡[「『（]/;
const HYPHEN = 45;
const BLANK = 32;

// Unicode classes are slow on the phone's engine, so each character is tested once.
const knownKinds = new Uint8Array(0x10000);

// Works out and remembers the kind of a character not met before.
function learnKind(code: number): number {
  const character = String.fromCharCode(code);
  const kind = KIND_TESTS.find(([test]) => test.test(character))?.[1] ?? LETTER;
  knownKinds[code] = kind;
  return kind;
}

// Tells whether a word is one character of a script written without spaces.
export function isSyllable(word: string): boolean {
  const code = word.charCodeAt(0);
  return (knownKinds[code] || learnKind(code)) === SYLLABLE;
}

// Visits each word, or each character of Japanese and Korean, with the gap before it.
export function scanWords(
  text: string,
  visit: (start: number, end: number, gap: number) => void,
): void {
  const { length } = text;
  let start = -1;
  let end = 0;
  let gap: number = Gap.stop;
  let isOpenToLetters = false;
  for (let at = 0; at < length; at++) {
    const code = text.charCodeAt(at);
    const kind = knownKinds[code] || learnKind(code);
    if (kind === LETTER && isOpenToLetters) {
      end = at + 1;
    } else if (kind === SYLLABLE && start >= 0) {
      visit(start, end, gap);
      start = at;
      end = at + 1;
      gap = Gap.none;
      isOpenToLetters = false;
    } else if (kind === MARK) {
      if (start >= 0 && end === at) end = at + 1;
    } else if (kind !== APOSTROPHE) {
      if (start >= 0) {
        visit(start, end, gap);
        start = -1;
        gap = Gap.none;
      }
      isOpenToLetters = kind === LETTER;
      if (kind >= LETTER) {
        start = at;
        end = at + 1;
      } else if (code === HYPHEN && text.charCodeAt(at - 1) === BLANK) {
        gap = Math.max(gap, Gap.pause);
      } else if (kind > gap) {
        gap = kind;
      }
    }
  }
  if (start >= 0) visit(start, end, gap);
}

// Finds where to cut between two words: closing marks stay left, opening marks go right.
export function cutBetween(text: string, left: number, right: number): number {
  let cut = right;
  while (cut > left && OPENING_MARK.test(text.charAt(cut - 1))) cut--;
  return cut;
}
