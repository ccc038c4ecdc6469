import { entryTexts, isFilled } from "@/services/record/record";
import { foldForSearch } from "@/services/text/fold";
import type { Emotion, Entry } from "@/types/record";

import type { summariesTable } from "../schema/summaries";

const SNIPPET_LENGTH = 160;

// The distinct words of a text, as both entries and searches are compared.
export function searchWords(text: string): string[] {
  const words = new Set(foldForSearch(text).split(/\s+/));
  words.delete("");
  return [...words];
}

// The start of the first text that has any, on one line and with no half emoji.
function snippetOf(texts: string[]): string {
  const text = texts.find(isFilled) ?? "";
  return text
    .trim()
    .slice(0, SNIPPET_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, "")
    .replace(/\s+/g, " ");
}

// The strongest feeling of the moment itself. The first one wins a tie.
function topEmotionOf(emotions: Emotion[]): Emotion | undefined {
  let top: Emotion | undefined;
  for (const emotion of emotions) {
    if (emotion.isAddedAfterwards) continue;
    if (!top || emotion.intensityBefore > top.intensityBefore) top = emotion;
  }
  return top;
}

// Builds the row from which the Journal lists and searches an entry.
export function summarize(entry: Entry): typeof summariesTable.$inferSelect {
  const texts = entryTexts(entry);
  const topEmotion = topEmotionOf(entry.emotions);
  return {
    id: entry.id,
    createdAt: entry.createdAt,
    utcOffsetMinutes: entry.utcOffsetMinutes,
    status: entry.status,
    snippet: snippetOf([entry.situation, ...texts]),
    topEmotionName: topEmotion?.name ?? null,
    topEmotionIntensity: topEmotion?.intensityBefore ?? null,
    words: searchWords(texts.join(" ")).join(" "),
  };
}
