import { CLOUD_TIMEOUT_MS } from "@/constants/limits";
import type { Structure } from "@/types/record";
import {
  exhaustedReplySchema,
  STRUCTURE_PATH,
  structuredReplySchema,
  type StructureRequest,
  type Usage,
} from "@/types/relay";

export { RELAY_URL } from "./relayUrl";

export type CloudFailure = "timeout" | "offline" | "refused" | "cancelled";

/** Mirror `usage` only for a subscriber. A spent trial is "refused". */
export type CloudOutcome =
  | { kind: "structured"; structure: Structure; usage: Usage }
  | { kind: "exhausted"; usage: Usage }
  | { kind: "failed"; reason: CloudFailure };

// Sends one reflection to the relay, once. Never throws.
export function requestStructure(
  relayUrl: string,
  request: StructureRequest,
  signal: AbortSignal,
): Promise<CloudOutcome> {
  if (signal.aborted) return Promise.resolve(failure("cancelled"));

  // The timer settles the outcome itself: the phone's fetch has no time limit,
  // and reports an abort as it does any network error.
  return new Promise((resolve) => {
    const connection = new AbortController();
    const timer = setTimeout(
      () => finish(failure("timeout")),
      CLOUD_TIMEOUT_MS,
    );

    // Gives up because the caller asked.
    function cancel(): void {
      finish(failure("cancelled"));
    }

    // Settles on the first outcome, and hangs up after a failure.
    function finish(outcome: CloudOutcome): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", cancel);
      resolve(outcome);
      if (outcome.kind === "failed") connection.abort();
    }

    signal.addEventListener("abort", cancel);
    send(relayUrl, request, connection.signal).then(finish, () =>
      finish(failure("offline")),
    );
  });
}

// Posts the four fields and reads the whole reply. Throws if the network fails.
async function send(
  relayUrl: string,
  { installId, subscriberId, language, rawText }: StructureRequest,
  signal: AbortSignal,
): Promise<CloudOutcome> {
  const response = await fetch(relayUrl + STRUCTURE_PATH, {
    method: "POST",
    // The phone's fetch ignores the cache option and obeys only the header.
    headers: {
      "Content-Type": "application/json",
      "Cache-Control": "no-store",
    },
    body: JSON.stringify({ installId, subscriberId, language, rawText }),
    cache: "no-store",
    credentials: "omit",
    // A redirect would hand the text to another address.
    redirect: "manual",
    referrerPolicy: "no-referrer",
    signal,
  });
  return readReply(response.ok, await response.text());
}

// Turns a reply into an outcome. Anything outside the schema is a refusal.
function readReply(isSuccess: boolean, body: string): CloudOutcome {
  try {
    const json: unknown = JSON.parse(body);
    if (isSuccess) {
      const { situation, emotions, thoughts, ...usage } =
        structuredReplySchema.parse(json);
      const structure = { situation, emotions, thoughts };
      return { kind: "structured", structure, usage };
    }
    const { used, allowance, resetsAt } = exhaustedReplySchema.parse(json);
    return { kind: "exhausted", usage: { used, allowance, resetsAt } };
  } catch {
    return failure("refused");
  }
}

// Builds a failed outcome.
function failure(reason: CloudFailure): CloudOutcome {
  return { kind: "failed", reason };
}
