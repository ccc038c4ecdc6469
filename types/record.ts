import type { Language } from "./language";

export const SECTIONS = [
  "situation",
  "emotions",
  "thoughts",
  "evidenceFor",
  "evidenceAgainst",
  "balancedThought",
  "feelingsAfterwards",
] as const;

export type Section = (typeof SECTIONS)[number];
export type EvidenceSection = "evidenceFor" | "evidenceAgainst";

export interface Emotion {
  id: string;
  name: string;
  intensityBefore: number;
  /** False while intensityBefore is still the app's suggestion. */
  isRated: boolean;
  intensityAfter: number | null;
  /** A feeling that came with the reframe has no "before". */
  isAddedAfterwards: boolean;
}

export interface Thought {
  id: string;
  text: string;
  beliefBefore: number;
  /** False while beliefBefore is still the app's suggestion. */
  isRated: boolean;
  isHot: boolean;
}

export interface Evidence {
  id: string;
  text: string;
}

/** One whole thought record. Lists are in the order shown. */
export interface Entry {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** Minutes ahead of UTC where it was written, so its date survives travel. */
  utcOffsetMinutes: number;
  status: "draft" | "complete";
  source: "voice" | "text";
  rawText: string;
  structuredBy: "cloud" | "device" | "manual";
  language: Language;
  countsAgainst: "trial" | "premium";
  /** Where a draft reopens. */
  resumeAt: "capture" | Section;
  situation: string;
  emotions: Emotion[];
  thoughts: Thought[];
  evidenceFor: Evidence[];
  evidenceAgainst: Evidence[];
  balancedThought: string;
  balancedBelief: number | null;
  /** The person has said that the hot thought is true. */
  isHotThoughtTrue: boolean;
  /** For a true thought: a next step, or what would help in accepting it. */
  nextStep: string;
}

/** What a card in the Journal shows. */
export interface EntrySummary extends Pick<
  Entry,
  "id" | "createdAt" | "utcOffsetMinutes" | "status"
> {
  /** The start of the situation, else of the original words, else of any text. */
  snippet: string;
  topEmotion: { name: string; intensity: number } | null;
}

/** A reflection sorted into the first three columns. */
export interface Structure {
  situation: string;
  emotions: string[];
  thoughts: string[];
}

export interface Reframe {
  id: string;
  entryId: string;
  text: string;
  isPinned: boolean;
  belief: number | null;
  /** The average fall in intensity, or null if no feeling was rated twice. */
  feelingDrop: number | null;
}

export interface ThoughtCluster {
  id: string;
  representative: string;
  count: number;
  isHidden: boolean;
  bestReframes: Reframe[];
}
