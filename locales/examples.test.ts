// Runs each language's own examples. For one language: -t "language pl".
import { hasCrisisPhrase } from "@/services/crisis/phrases";
import { readCues } from "@/services/organizer/cues";
import { organize } from "@/services/organizer/organize";
import { normalizeThought } from "@/services/reframes/normalize";
import {
  similarity,
  SIMILARITY_THRESHOLD,
} from "@/services/reframes/similarity";
import { detectLanguage } from "@/services/text/detectLanguage";

import { loadLexicon } from "./lexicons";
import * as signals from "./signals";

const MIN_EXAMPLES = 25;
const MIN_FEELINGS = 40;

function lettersOf(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
}

function comparable({ situation, emotions, thoughts }) {
  return {
    situation: lettersOf(situation),
    emotions,
    thoughts: thoughts.map(lettersOf),
  };
}

describe.each(Object.keys(signals))("language %s", (language) => {
  const { examples } = require(`./${language}/examples`);
  const reflections = [...examples.typed, ...examples.dictated];
  let lexicon;

  beforeAll(async () => {
    lexicon = await loadLexicon(language);
  });

  function compare(a, b) {
    return similarity(
      normalizeThought(a, lexicon),
      normalizeThought(b, lexicon),
    );
  }

  test("has its own lexicon, with enough feelings and examples", () => {
    const names = Object.keys(lexicon.feelings.names);
    const lists = Object.values(examples);
    expect(lexicon.language).toBe(language);
    expect(names.length).toBeGreaterThanOrEqual(MIN_FEELINGS);
    expect(names).toEqual(
      expect.arrayContaining([
        ...lexicon.commonFeelings,
        ...lexicon.laterFeelings,
      ]),
    );
    expect(lists.flat().length).toBeGreaterThanOrEqual(MIN_EXAMPLES);
  });

  test.each(reflections)("organizes: $text", (example) => {
    expect(comparable(organize(example.text, lexicon))).toEqual(
      comparable(example),
    );
  });

  test.each(examples.typed)("is detected in: $text", ({ text }) => {
    expect(detectLanguage(text, language)).toBe(language);
    expect(detectLanguage(text, language === "en" ? "de" : "en")).toBe(
      language,
    );
  });

  test.each(examples.crisis)("shows the banner for: %s", (text) => {
    expect(hasCrisisPhrase(text)).toBe(true);
  });

  test.each(examples.idioms)("stays quiet for: %s", (text) => {
    expect(hasCrisisPhrase(text)).toBe(false);
  });

  test.each(examples.sameThoughts)("clusters: %s / %s", (a, b) => {
    expect(compare(a, b)).toBeGreaterThanOrEqual(SIMILARITY_THRESHOLD);
  });

  test.each(examples.differentThoughts)("keeps apart: %s / %s", (a, b) => {
    expect(compare(a, b)).toBeLessThan(SIMILARITY_THRESHOLD);
  });

  test.each(examples.cues)(
    "reads the cues in: $text",
    ({ text, kind, ...flags }) => {
      const cues = readCues(text, lexicon);
      expect(cues).toMatchObject(flags);
      if (kind) expect(cues.thoughtKinds).toContain(kind);
    },
  );
});
