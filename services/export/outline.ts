import type { TFunction } from "i18next";

import { entryDay, formatEntryDate } from "@/services/record/dates";
import { hotThought, isFilled } from "@/services/record/record";
import type { Language } from "@/types/language";
import {
  SECTIONS,
  type Emotion,
  type Entry,
  type Section,
} from "@/types/record";

import type { Outline, OutlineItem, OutlineSection } from "./types";

const PROSE_SECTIONS: Section[] = ["situation", "balancedThought"];

// Makes an item out of a text and those of its notes that apply.
function item(text: string, ...notes: (string | false)[]): OutlineItem {
  return { text: text.trim(), notes: notes.filter((note) => note !== false) };
}

// Writes a rating with its scale.
function outOf100(value: number): string {
  return `${value}/100`;
}

// Lists the thoughts with their belief. A rating that the app only suggested is left out.
function thoughtItems(entry: Entry, t: TFunction): OutlineItem[] {
  const hot = hotThought(entry);
  return entry.thoughts.map((thought) =>
    item(
      thought.text,
      thought === hot && t("record.hotThought"),
      thought.isRated && t("record.beliefOf", { value: thought.beliefBefore }),
      thought === hot && entry.isHotThoughtTrue && t("record.thoughtIsTrue"),
    ),
  );
}

// Gives the balanced thought and, where the hot thought is true, the next step.
function balancedItems(entry: Entry, t: TFunction): OutlineItem[] {
  const value = entry.balancedBelief;
  const balanced = item(
    entry.balancedThought,
    value !== null && t("record.beliefOf", { value }),
  );
  const nextStep = { ...item(entry.nextStep), label: t("record.nextStep") };
  return entry.isHotThoughtTrue ? [balanced, nextStep] : [balanced];
}

// Shows how one feeling moved.
function afterwardsItem(emotion: Emotion, t: TFunction): OutlineItem {
  const before = emotion.isAddedAfterwards
    ? t("record.newFeeling")
    : emotion.isRated &&
      `${t("record.before")} ${outOf100(emotion.intensityBefore)}`;
  const after =
    emotion.intensityAfter !== null &&
    `${t("record.after")} ${outOf100(emotion.intensityAfter)}`;
  return item(emotion.name, before, after);
}

// Gives what one column holds, blank rows included.
function sectionItems(
  entry: Entry,
  section: Section,
  t: TFunction,
): OutlineItem[] {
  switch (section) {
    case "situation":
      return [item(entry.situation)];
    case "emotions":
      return entry.emotions
        .filter(({ isAddedAfterwards }) => !isAddedAfterwards)
        .map(({ name, isRated, intensityBefore }) =>
          item(name, isRated && outOf100(intensityBefore)),
        );
    case "thoughts":
      return thoughtItems(entry, t);
    case "evidenceFor":
    case "evidenceAgainst":
      return entry[section].map(({ text }) => item(text));
    case "balancedThought":
      return balancedItems(entry, t);
    case "feelingsAfterwards":
      return entry.emotions
        .filter(
          (emotion) =>
            emotion.isAddedAfterwards || emotion.intensityAfter !== null,
        )
        .map((emotion) => afterwardsItem(emotion, t));
  }
}

// Lays a record out once, for every format to render.
export function outlineEntry(
  entry: Entry,
  t: TFunction,
  language: Language,
): Outline {
  const sections = SECTIONS.map((section): OutlineSection => ({
    heading: t(`sections.${section}`),
    isList: !PROSE_SECTIONS.includes(section),
    items: sectionItems(entry, section, t).filter(({ text }) => isFilled(text)),
  }));
  // The original words may hold what was edited out, so they go only where there is nothing else.
  if (
    isFilled(entry.rawText) &&
    sections.every(({ items }) => items.length === 0)
  ) {
    sections.unshift({
      heading: t("record.originalWords"),
      isList: false,
      items: [item(entry.rawText)],
    });
  }
  return {
    name: `thought-record-${entryDay(entry)}`,
    language,
    title: t("record.title"),
    date: formatEntryDate(entry, t),
    sections,
    emptyNote: t("record.empty"),
    footer: t("record.notTherapy"),
  };
}
