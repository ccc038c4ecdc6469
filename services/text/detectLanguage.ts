import * as registered from "@/locales/signals";
import type { Language } from "@/types/language";
import type { Signals } from "@/types/lexicon";

import { cacheByObject, cacheByWord } from "./cache";
import { fold } from "./fold";
import { splitList } from "./graph";
import { isSyllable, scanWords } from "./scan";

type Registry = Partial<Record<Language, Signals>>;
type Votes = [Language, number][];

const SAMPLE_LENGTH = 2_000;
const MIN_POINTS = 2;
// Related languages share many words, so the phone's own has to be beaten clearly.
const LEAD_OVER_FALLBACK = 1.3;

// Builds the function that says which languages a word speaks for, and how strongly.
function createVoter(registry: Registry): (written: string) => Votes {
  const languages = Object.entries(registry).map(([language, signals]) => ({
    language: language as Language,
    words: new Set(splitList(fold(signals.commonWords))),
    letters: signals.letters,
  }));
  return cacheByWord((written) => {
    const word = fold(written);
    const elision = word.slice(0, word.indexOf("'") + 1);
    return languages.flatMap(({ language, words, letters }): Votes => {
      const points =
        Number(words.has(word) || words.has(elision)) +
        Number(letters?.test(word) ?? false);
      if (points === 0) return [];
      // A name spelled in syllables should not outvote the sentence around it.
      return [[language, isSyllable(word) ? points / 2 : points]];
    });
  });
}

const voterFor = cacheByObject(createVoter);

// Names the language of a text where its words make that clear, else the fallback.
export function detectLanguage(
  text: string,
  fallback: Language,
  registry: Registry = registered,
): Language {
  const vote = voterFor(registry);
  const sample = text.slice(0, SAMPLE_LENGTH);
  const totals = new Map<Language, number>();
  scanWords(sample, (start, end) => {
    for (const [language, points] of vote(sample.slice(start, end))) {
      totals.set(language, (totals.get(language) ?? 0) + points);
    }
  });
  const [leader] = [...totals].sort((a, b) => b[1] - a[1]);
  const toBeat = (totals.get(fallback) ?? 0) * LEAD_OVER_FALLBACK;
  return leader && leader[1] >= Math.max(MIN_POINTS, toBeat + 1)
    ? leader[0]
    : fallback;
}
