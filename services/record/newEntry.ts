import { SUGGESTED_RATING } from "@/constants/limits";
import type { Emotion, Entry, Thought } from "@/types/record";

type Origin = Pick<Entry, "id" | "createdAt" | "language" | "countsAgainst">;

export function newEntry(origin: Origin): Entry {
  return {
    ...origin,
    updatedAt: origin.createdAt,
    utcOffsetMinutes: 0 - new Date(origin.createdAt).getTimezoneOffset(),
    status: "draft",
    source: "text",
    rawText: "",
    structuredBy: "manual",
    resumeAt: "capture",
    situation: "",
    emotions: [],
    thoughts: [],
    evidenceFor: [],
    evidenceAgainst: [],
    balancedThought: "",
    balancedBelief: null,
    isHotThoughtTrue: false,
    nextStep: "",
  };
}

export function newEmotion(
  id: string,
  name: string,
  isAddedAfterwards = false,
): Emotion {
  return {
    id,
    name,
    intensityBefore: SUGGESTED_RATING,
    isRated: false,
    intensityAfter: null,
    isAddedAfterwards,
  };
}

export function newThought(id: string, text: string, isHot = false): Thought {
  return { id, text, beliefBefore: SUGGESTED_RATING, isRated: false, isHot };
}
