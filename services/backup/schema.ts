import { z } from "zod";

import type { PortableEntry } from "@/services/database/tables/transfer";
import { LANGUAGES } from "@/types/language";
import { SECTIONS } from "@/types/record";

// No text has a length limit here: whatever the journal holds must be restorable.

const LATEST_DATE = 8e15;
const DAY_MINUTES = 24 * 60;

const rating = z.int().min(0).max(100);
const time = z.number().min(-LATEST_DATE).max(LATEST_DATE);
const item = z.object({ id: z.string(), text: z.string() });

const entry = z.object({
  id: z.string().regex(/^[ -~]{1,128}$/),
  createdAt: time,
  updatedAt: time,
  utcOffsetMinutes: z.number().min(-DAY_MINUTES).max(DAY_MINUTES),
  status: z.enum(["draft", "complete"]),
  source: z.enum(["voice", "text"]),
  rawText: z.string(),
  structuredBy: z.enum(["cloud", "device", "manual"]),
  language: z.enum(LANGUAGES),
  countsAgainst: z.enum(["trial", "premium"]),
  resumeAt: z.enum(["capture", ...SECTIONS]),
  situation: z.string(),
  emotions: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      intensityBefore: rating,
      isRated: z.boolean(),
      intensityAfter: rating.nullable(),
      isAddedAfterwards: z.boolean(),
    }),
  ),
  thoughts: z.array(
    item.extend({
      beliefBefore: rating,
      isRated: z.boolean(),
      isHot: z.boolean(),
    }),
  ),
  evidenceFor: z.array(item),
  evidenceAgainst: z.array(item),
  balancedThought: z.string(),
  balancedBelief: rating.nullable(),
  isHotThoughtTrue: z.boolean(),
  nextStep: z.string(),
});

/** The first frame. It proves the code, and that no later frame was dropped. */
export const manifestSchema = z.object({ entryCount: z.int().min(0) });

/** Every later frame. */
export const batchSchema: z.ZodType<PortableEntry[]> = z.array(
  z.object({
    entry,
    isPinned: z.boolean(),
    hiddenThoughts: z.array(z.int().min(0)),
  }),
);
