import type { IncomingHttpHeaders, ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import { listen } from "../src/http/listen";
import { sortBySentence } from "../src/standIn/standIn";

export interface ModelCall {
  path: string;
  headers: IncomingHttpHeaders;
  body: { messages: { role: string; content: string }[] };
  /** Settles when the answer is sent or the relay hangs up. */
  closed: Promise<unknown>;
}

export interface ModelAnswer {
  status?: number;
  body: unknown;
}

export interface ModelServer {
  /** The value for MODEL_URL. */
  url: string;
  calls: ModelCall[];
  /** Replace it to script an answer, a failure or a wait. */
  answer(reflection: string): ModelAnswer | Promise<ModelAnswer>;
  /** Settles when the next call arrives. */
  nextCall(): Promise<ModelCall>;
  /** Forgets the calls, and answers at once again. */
  reset(): void;
  stop(): Promise<void>;
}

// Wraps content as an OpenAI-compatible chat completion.
export function completion(content: unknown, choice: object = {}): ModelAnswer {
  const message = {
    role: "assistant",
    content: typeof content === "string" ? content : JSON.stringify(content),
    refusal: null,
  };
  return {
    body: {
      object: "chat.completion",
      choices: [{ index: 0, finish_reason: "stop", message, ...choice }],
    },
  };
}

// Answers with the first sentence as the situation, "Uneasy", and the rest as a thought.
export function answerAtOnce(reflection: string): ModelAnswer {
  return completion(sortBySentence(reflection));
}

// Never answers.
export function hang(): Promise<ModelAnswer> {
  return new Promise(() => {});
}

// Sends a JSON reply.
export function sendJson(
  response: ServerResponse,
  { status = 200, body }: ModelAnswer,
): void {
  response
    .writeHead(status, { "Content-Type": "application/json" })
    .end(JSON.stringify(body));
}

// Starts a stand-in for an OpenAI-compatible model on loopback.
export async function startModelServer({
  port = 0,
}: { port?: number } = {}): Promise<ModelServer> {
  const waiting: ((call: ModelCall) => void)[] = [];
  const server = await listen(
    async (request, response) => {
      const closed = new Promise((resolve) => response.on("close", resolve));
      const body = (await json(request).catch(() => null)) as
        ModelCall["body"] | null;
      if (!body) return sendJson(response, { status: 400, body: {} });
      const call = {
        path: request.url ?? "",
        headers: request.headers,
        body,
        closed,
      };
      model.calls.push(call);
      waiting.shift()?.(call);
      sendJson(
        response,
        await model.answer(
          JSON.parse(body.messages.at(-1)!.content).reflection,
        ),
      );
    },
    "127.0.0.1",
    port,
  );

  const model: ModelServer = {
    url: `${server.url}/v1`,
    calls: [],
    answer: answerAtOnce,
    nextCall: () => new Promise((resolve) => waiting.push(resolve)),
    reset() {
      model.calls = [];
      model.answer = answerAtOnce;
    },
    stop: () => server.stop(0),
  };
  return model;
}
