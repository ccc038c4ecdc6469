import { randomUUID } from "node:crypto";

export const REFLECTION =
  "My manager frowned at the zebra slide. I always mess up.";

export interface Reply {
  status: number;
  headers: Headers;
  body: Record<string, unknown>;
}

// Builds a valid trial request from a new install, with any changes.
export function buildRequest(changes: object = {}) {
  return {
    installId: randomUUID(),
    subscriberId: null,
    language: "en",
    rawText: REFLECTION,
    ...changes,
  };
}

// Posts any body to /structure.
export async function postBody(
  url: string,
  body: BodyInit,
  init: RequestInit = {},
): Promise<Reply> {
  const response = await fetch(`${url}/structure`, {
    method: "POST",
    body,
    ...init,
    headers: { "Content-Type": "application/json", ...init.headers },
  });
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json(),
  };
}

// Posts a valid request with any changes.
export function post(
  url: string,
  changes?: object,
  init?: RequestInit,
): Promise<Reply> {
  return postBody(url, JSON.stringify(buildRequest(changes)), init);
}

// Sends `count` requests at once.
export function postMany(
  count: number,
  send: (index: number) => Promise<Reply>,
): Promise<Reply[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => send(index)));
}

// Counts replies by outcome: "ok", or the refusal's code.
export function tally(replies: Reply[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { body } of replies) {
    const outcome = String(body.error ?? "ok");
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
