import type { Context, Next } from "hono";
import { bodyLimit } from "hono/body-limit";
import {
  MAX_RAW_TEXT_LENGTH,
  MAX_SUBSCRIBER_ID_LENGTH,
  structureRequestSchema,
  type StructureRequest,
} from "../../../types/relay";
import { Refusal } from "../refusal";

/** An emoji written as two \u escapes is the longest that JSON can make a character. */
const MAX_BYTES_PER_CHARACTER = 12;
export const MAX_BODY_BYTES =
  MAX_RAW_TEXT_LENGTH * MAX_BYTES_PER_CHARACTER +
  MAX_SUBSCRIBER_ID_LENGTH +
  1_024;

const limitChunkedBody = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError(context) {
    // The rest stays unread, so the connection cannot be used again.
    context.header("Connection", "close");
    throw new Refusal("too_large");
  },
});

// Refuses an oversized body without keeping it.
export function limitBody(
  context: Context,
  next: Next,
): Promise<Response | void> {
  const declaredLength = context.req.header("Content-Length");
  if (declaredLength === undefined) return limitChunkedBody(context, next);
  // Hono's limit would open the body as a stream, which is slow and stalls the connection after a refusal.
  if (Number(declaredLength) > MAX_BODY_BYTES) throw new Refusal("too_large");
  return next();
}

// Reads a valid request, or throws a refusal that names the bad fields but quotes nothing.
export async function readRequest(context: Context): Promise<StructureRequest> {
  // A page on another site can post other types without asking first.
  if (
    !/^application\/json\s*(;|$)/i.test(
      context.req.header("Content-Type") ?? "",
    )
  ) {
    throw new Refusal("not_json");
  }
  const body: unknown = await context.req.json().catch(() => undefined);
  const result = structureRequestSchema.safeParse(body);
  if (result.success) return result.data;
  const fields = new Set(
    result.error.issues.map(({ path }) => path[0] ?? "body"),
  );
  throw new Refusal("bad_request", {
    detail: `Check ${[...fields].join(", ")}.`,
  });
}
