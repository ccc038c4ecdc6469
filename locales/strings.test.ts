import { LANGUAGES } from "@/types/language";
import { strings as english } from "./en/strings";
import { TRANSLATIONS } from "./translations";

function flatten(strings) {
  return Object.fromEntries(
    Object.entries(strings).flatMap(([group, texts]) =>
      Object.entries(texts).map(([key, text]) => [`${group}.${key}`, text]),
    ),
  );
}

function placeholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

// Every key that a language needs, with the English text that it translates.
function sourcesFor(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return Object.fromEntries(
    Object.entries(flatten(english)).flatMap(([key, text]) => {
      if (key.endsWith("_one")) return [];
      if (!key.endsWith("_other")) return [[key, text]];
      return pluralCategories.map((form) => [
        key.replace(/other$/, form),
        text,
      ]);
    }),
  );
}

describe.each(LANGUAGES)("strings in %s", (language) => {
  const sources = sourcesFor(language);
  let texts;
  beforeAll(async () => {
    texts = flatten((await TRANSLATIONS[language]()).strings);
  });

  test("have every key and plural form, and no others", () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(sources).sort());
  });

  test("keep every placeholder", () => {
    for (const [key, source] of Object.entries(sources)) {
      expect([key, placeholders(texts[key])]).toEqual([
        key,
        placeholders(source),
      ]);
    }
  });

  test("leave no sentence blank or in English", () => {
    const untranslated = Object.keys(sources).filter((key) => {
      const words =
        sources[key].replace(/{{.*?}}/g, "").match(/\p{L}+/gu) ?? [];
      const isCopied =
        language !== "en" && words.length > 2 && texts[key] === sources[key];
      return isCopied || texts[key].trim() === "";
    });
    expect(untranslated).toEqual([]);
  });

  test("come with the date locale and the system's permission texts", async () => {
    const { dateLocale } = await TRANSLATIONS[language]();
    expect(dateLocale.code.slice(0, 2)).toBe(language);
    expect(
      Object.keys(flatten(require(`./${language}/permissions.json`))),
    ).toEqual(Object.keys(flatten(require("./en/permissions.json"))));
  });
});
