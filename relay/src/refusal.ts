import type { Usage } from "../../types/relay";

const REFUSALS = {
  bad_request: [
    400,
    "The body must be JSON with exactly installId, subscriberId, language and rawText.",
  ],
  not_subscribed: [403, "No store confirms this subscription."],
  not_found: [404, "The routes are POST /structure and GET /health."],
  too_large: [413, "The body is larger than any reflection."],
  not_json: [415, "The content type must be application/json."],
  allowance_exhausted: [429, "This month's allowance is used up."],
  trial_exhausted: [429, "This install has used its trial requests."],
  daily_limit: [429, "Today's limit on unpaid requests is reached."],
  busy: [429, "Requests still in progress hold the rest of the allowance."],
  // The client never reads this one. 499 is the custom in proxies.
  client_gone: [499, "The client went away."],
  internal: [500, "The relay failed."],
  model_failed: [502, "The model gave no usable answer."],
  store_unavailable: [503, "The store could not be asked."],
  unavailable: [503, "The relay cannot serve requests now."],
  timeout: [504, "No answer came in time."],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

interface RefusalExtras {
  /** Sent and logged, so it never holds anything that a client or a model wrote. */
  detail?: string;
  usage?: Usage;
}

/** Any answer other than success. None of them is charged. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly extras: RefusalExtras;

  constructor(code: RefusalCode, extras: RefusalExtras = {}) {
    const [status, message] = REFUSALS[code];
    super(message);
    this.code = code;
    this.status = status;
    this.extras = extras;
  }
}

// Names an error by its code or class, because its message may quote text or a token.
export function nameError(error: unknown): string {
  const { code, name, cause } = Object(error) as NodeJS.ErrnoException;
  if (typeof code === "string") return code;
  return cause ? nameError(cause) : (name ?? "unknown");
}
