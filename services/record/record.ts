import {
  SECTIONS,
  type Entry,
  type Section,
  type Thought,
} from "@/types/record";

export function isFilled(text: string): boolean {
  return /\S/.test(text);
}

// Every piece of text that the person wrote or said, the original words first.
export function entryTexts(entry: Entry): string[] {
  return [
    entry.rawText,
    entry.situation,
    ...entry.emotions.map((emotion) => emotion.name),
    ...[...entry.thoughts, ...entry.evidenceFor, ...entry.evidenceAgainst].map(
      (item) => item.text,
    ),
    entry.balancedThought,
    entry.nextStep,
  ];
}

export function hasContent(entry: Entry): boolean {
  return entryTexts(entry).some(isFilled);
}

export function hotThought(entry: Pick<Entry, "thoughts">): Thought | null {
  return (
    entry.thoughts.find(({ isHot, text }) => isHot && isFilled(text)) ?? null
  );
}

export function isSectionFilled(entry: Entry, section: Section): boolean {
  switch (section) {
    case "situation":
    case "balancedThought":
      return isFilled(entry[section]);
    case "emotions":
      return entry.emotions.some((emotion) => !emotion.isAddedAfterwards);
    case "feelingsAfterwards":
      return entry.emotions.some((emotion) => emotion.intensityAfter !== null);
    default:
      return entry[section].some((item) => isFilled(item.text));
  }
}

export function emptySections(entry: Entry): Section[] {
  return SECTIONS.filter((section) => !isSectionFilled(entry, section));
}

export function canComplete(entry: Entry): boolean {
  return (
    isSectionFilled(entry, "situation") || isSectionFilled(entry, "thoughts")
  );
}
