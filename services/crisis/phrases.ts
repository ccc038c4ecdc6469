import * as registered from "@/locales/signals";
import { cacheByObject } from "@/services/text/cache";
import { foldForSearch } from "@/services/text/fold";
import { createMatcher, type TaggedPatterns } from "@/services/text/matcher";
import { withoutOverlaps } from "@/services/text/ranges";
import { createReader } from "@/services/text/reader";
import type { Spelled } from "@/services/text/spelling";
import { findSentences } from "@/services/text/tokens";
import type { Classes, Patterns, Signals } from "@/types/lexicon";

type Registry = Record<string, Signals>;

// Reads a word without accents or apostrophes, which people in distress leave out.
function spellLoosely(written: string): Spelled[] {
  return [{ text: foldForSearch(written).replace(/'/g, ""), offset: 0 }];
}

// Gives a language's classes names of their own, since all languages share one matcher.
function qualify(patterns: Patterns, language: string): Patterns {
  return patterns.replace(/@/g, `@${language}.`);
}

// Compiles the phrases and idioms of every language into one matcher.
function compile(registry: Registry) {
  const classes: Classes = {};
  const lists: TaggedPatterns<"phrase" | "idiom">[] = [];
  for (const [language, signals] of Object.entries(registry)) {
    for (const [name, members] of Object.entries(signals.classes ?? {})) {
      classes[`${language}.${name}`] = qualify(members, language);
    }
    lists.push(
      ["phrase", qualify(signals.crisisPhrases, language)],
      ["idiom", qualify(signals.idioms, language)],
    );
  }
  const reader = createReader({ classes, writing: {} }, spellLoosely);
  const match = createMatcher(reader.builder, lists);
  return { tokenize: reader.tokenize, match };
}

const compiledFor = cacheByObject(compile);

// Tells whether text, in any of the languages, speaks of suicide or self-harm.
export function hasCrisisPhrase(
  text: string,
  registry: Registry = registered,
): boolean {
  const { tokenize, match } = compiledFor(registry);
  const tokens = tokenize(text);
  return findSentences(tokens).some((sentence) => {
    const matches = match(tokens, sentence);
    if (matches.length === 0) return false;
    const phrases = matches.filter(({ tag }) => tag === "phrase");
    const idioms = matches.filter(({ tag }) => tag === "idiom");
    return withoutOverlaps(phrases, idioms).length > 0;
  });
}
