import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { MAX_DEADLINE_MS } from "../settings";

const IDLE_CHECK_MS = 20;
/** Longer than a proxy keeps an idle connection, so that it never reuses a closed one. */
const KEEP_ALIVE_MS = 75_000;

export interface Service {
  url: string;
  /** Takes no new requests, and gives those in progress `graceMs` to finish. */
  stop(graceMs?: number): Promise<void>;
}

// Starts an HTTP server. Port 0 takes any free one.
export async function listen(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<Service> {
  const server = createServer(
    {
      requestTimeout: MAX_DEADLINE_MS,
      connectionsCheckingInterval: 1_000,
      keepAliveTimeout: KEEP_ALIVE_MS,
    },
    listener,
  );
  await once(server.listen(port, host), "listening");

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async stop(graceMs = MAX_DEADLINE_MS + 1_000) {
      // close() leaves a connection open if it falls idle later.
      const idleCheck = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CHECK_MS,
      );
      const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(idleCheck);
      clearTimeout(cutOff);
    },
  };
}
