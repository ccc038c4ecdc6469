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

// Korean, Japanese, Cyrillic and Latin. A list belongs to the first script found in it.
const SCRIPTS = [
  /[\u1100-\u11ff\u3131-\u318e\uac00-\ud7a3]/,
  /[\u3041-\u30ff\u4e00-\u9fff\uff66-\uff9f]/,
  /[\u0400-\u04ff]/,
  /[a-z\uff21-\uff5a\ud835]/i,
];

// Reads a word without accents or apostrophes, which people in distress leave out.
function spellLoosely(written: string): Spelled[] {
  return [{ text: foldForSearch(written).replace(/'/g, ""), offset: 0 }];
}

// Gives a language's classes names of their own, since languages share one matcher.
function qualify(patterns: Patterns, language: string): Patterns {
  return patterns.replace(/@/g, `@${language}.`);
}

// Compiles the phrases and idioms of some languages into one matcher.
function compile(languages: [string, Signals][]) {
  const classes: Classes = {};
  const lists: TaggedPatterns<"phrase" | "idiom">[] = [];
  for (const [language, signals] of languages) {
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

// Groups the languages by script, so that a text pays only for lists that could match it.
const groupsOf = cacheByObject((registry: Registry) => {
  const groups = SCRIPTS.map((script) => ({
    script,
    languages: [] as [string, Signals][],
  }));
  for (const [language, signals] of Object.entries(registry)) {
    groups
      .find(({ script }) => script.test(signals.crisisPhrases))
      ?.languages.push([language, signals]);
  }
  return groups;
});

// Tells whether text holds a phrase of some languages that none of their idioms cancels.
function hasPhraseOf(languages: [string, Signals][], text: string): boolean {
  const { tokenize, match } = compiledFor(languages);
  const tokens = tokenize(text);
  return findSentences(tokens).some((sentence) => {
    const matches = match(tokens, sentence);
    if (matches.length === 0) return false;
    const phrases = matches.filter(({ tag }) => tag === "phrase");
    const idioms = matches.filter(({ tag }) => tag === "idiom");
    return withoutOverlaps(phrases, idioms).length > 0;
  });
}

// Tells whether text, in any of the languages, speaks of suicide or self-harm.
export function hasCrisisPhrase(
  text: string,
  registry: Registry = registered,
): boolean {
  return groupsOf(registry).some(
    ({ script, languages }) =>
      script.test(text) && hasPhraseOf(languages, text),
  );
}
