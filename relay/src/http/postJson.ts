import { request as requestHttp, type IncomingMessage } from "node:http";
import { request as requestHttps } from "node:https";
import { text } from "node:stream/consumers";

interface PostOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}

// Posts JSON once, following no redirect. Under load, fetch costs far more time and memory.
export async function postJson(
  url: URL,
  body: object,
  { headers, signal }: PostOptions,
): Promise<{ status: number; text: string }> {
  const request = url.protocol === "https:" ? requestHttps : requestHttp;
  const options = {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    signal,
  };
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, options, resolve)
      .on("error", reject)
      .end(JSON.stringify(body));
  });
  return { status: response.statusCode!, text: await text(response) };
}
