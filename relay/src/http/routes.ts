import type { HttpBindings } from "@hono/node-server";
import { Hono, type Context } from "hono";
import { cors } from "hono/cors";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { STRUCTURE_PATH } from "../../../types/relay";
import { nameError, Refusal } from "../refusal";
import type { ListenSettings } from "../settings";
import type { Structuring } from "../structuring";
import { identifyNetwork } from "./network";
import { limitBody, readRequest } from "./request";

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export type Routes = Hono<{ Bindings: HttpBindings }>;

export interface RouteDependencies {
  structure: Structuring;
  checkHealth(): Promise<unknown>;
  log(line: string): void;
}

// Turns a refusal into its reply.
function refuse(
  context: Context,
  { code, message, status, extras }: Refusal,
): Response {
  return context.json(
    { error: code, message, detail: extras.detail, ...extras.usage },
    status as ContentfulStatusCode,
  );
}

// Builds the HTTP interface that the relay and its stand-in share.
export function createRoutes(
  settings: ListenSettings,
  { structure, checkHealth, log }: RouteDependencies,
): Routes {
  const routes: Routes = new Hono();

  routes.use((context, next) => {
    context.header("Cache-Control", "no-store");
    return next();
  });
  routes.use(
    cors({
      origin: (origin) =>
        LOOPBACK_ORIGIN.test(origin) ||
        settings.ALLOWED_ORIGINS.includes(origin)
          ? origin
          : null,
      allowMethods: ["GET", "POST"],
      allowHeaders: ["Content-Type", "Cache-Control", "Pragma"],
    }),
  );

  routes.get("/health", async (context) => {
    await checkHealth().catch((error: unknown) => {
      throw new Refusal("unavailable", { detail: nameError(error) });
    });
    return context.json({ status: "ok" });
  });

  routes.post(STRUCTURE_PATH, limitBody, async (context) => {
    const request = await readRequest(context);
    const network = identifyNetwork(
      context.env.incoming.socket.remoteAddress ?? "",
      context.req.header("X-Forwarded-For"),
      settings.TRUSTED_PROXIES,
    );
    return context.json(
      await structure(request, { network, signal: context.req.raw.signal }),
    );
  });

  routes.notFound((context) => refuse(context, new Refusal("not_found")));
  routes.onError((error, context) => {
    const refusal =
      error instanceof Refusal
        ? error
        : new Refusal("internal", { detail: nameError(error) });
    if (refusal.status >= 500)
      log(`${refusal.code} ${refusal.extras.detail ?? ""}`.trim());
    return refuse(context, refusal);
  });
  return routes;
}
