import { getRequestListener } from "@hono/node-server";
import { sweepExpired, type Database } from "./database/database";
import { listen, type Service } from "./http/listen";
import { createRoutes } from "./http/routes";
import { nameError } from "./refusal";
import type { ListenSettings } from "./settings";
import type { Structuring } from "./structuring";

const SWEEP_MS = 60 * 60_000;

interface ServiceDependencies {
  database: Database;
  structure: Structuring;
  now(): number;
  log(line: string): void;
}

// Serves the routes, and looks after the database until it stops.
export async function startService(
  settings: ListenSettings,
  { database, structure, now, log }: ServiceDependencies,
): Promise<Service> {
  // Deletes expired rows. A failure waits for the next sweep.
  function sweep(): Promise<void> {
    return sweepExpired(database, now()).catch((error: unknown) =>
      log(`sweep_failed ${nameError(error)}`),
    );
  }

  await sweep();
  const routes = createRoutes(settings, {
    structure,
    log,
    checkHealth: () => database.query("SELECT 1"),
  });
  const server = await listen(
    getRequestListener(routes.fetch),
    settings.HOST,
    settings.PORT,
  ).catch(async (error: unknown) => {
    await database.close();
    throw new Error(`HOST and PORT cannot be used: ${nameError(error)}`);
  });
  const sweeper = setInterval(sweep, SWEEP_MS);

  return {
    url: server.url,
    async stop(graceMs) {
      clearInterval(sweeper);
      await server.stop(graceMs);
      await database.close();
    },
  };
}
