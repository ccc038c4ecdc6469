import { z } from "zod";

export const STRUCTURE_PATH = "/structure";
export const MAX_RAW_TEXT_LENGTH = 20_000;
/** Apple's signed transaction carries three certificates: about 6 KB. */
export const MAX_SUBSCRIBER_ID_LENGTH = 16_000;
export const MAX_LIST_LENGTH = 50;

export const structureRequestSchema = z.strictObject({
  installId: z.guid(),
  /** "apple:", "google:" or "test:" and the proof of purchase; null in a trial. */
  subscriberId: z.string().min(1).max(MAX_SUBSCRIBER_ID_LENGTH).nullable(),
  /** Any BCP-47 tag, so that a new language needs no new relay. */
  language: z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/),
  rawText: z.string().max(MAX_RAW_TEXT_LENGTH).regex(/\S/),
});

const textSchema = z.string().max(MAX_RAW_TEXT_LENGTH);

export const structureSchema = z.object({
  situation: textSchema,
  emotions: z.array(textSchema).max(MAX_LIST_LENGTH),
  thoughts: z.array(textSchema).max(MAX_LIST_LENGTH),
});

/** For a trial these count the install's few requests, not a monthly allowance. */
const usageSchema = z.object({
  used: z.int().nonnegative(),
  allowance: z.int().nonnegative(),
  /** Epoch milliseconds at which the next calendar month starts in UTC. */
  resetsAt: z.int().nonnegative(),
});

/** The body of a 200 reply. */
export const structuredReplySchema = structureSchema.extend(usageSchema.shape);

/** The body of the one refusal that carries a count: a subscriber's spent month. */
export const exhaustedReplySchema = usageSchema.extend({
  error: z.literal("allowance_exhausted"),
});

export type StructureRequest = z.infer<typeof structureRequestSchema>;
export type StructuredReply = z.infer<typeof structuredReplySchema>;
export type Usage = z.infer<typeof usageSchema>;
