import { Pool, type PoolClient } from "pg";
import type { Driver, Query } from "./driver";

const WAIT_MS = 10_000;

// Gives a Query on a pool or on one of its connections.
function queryOn(client: Pool | PoolClient): Query {
  return async (sql, parameters) => {
    let position = 0;
    const numbered = sql.replaceAll("?", () => `$${++position}`);
    return (await client.query(numbered, parameters)).rows;
  };
}

// Opens a pool of connections to PostgreSQL.
export function openPostgres(connectionString: string): Driver {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: WAIT_MS,
    query_timeout: WAIT_MS,
    // An instance that freezes must not keep its locks from the others.
    idle_in_transaction_session_timeout: WAIT_MS,
  });
  // A dropped connection fails its own query. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  return {
    query: queryOn(pool),
    async transaction(locks, work) {
      const client = await pool.connect();
      const query = queryOn(client);
      let isBroken = false;
      try {
        // At a stricter level, reads would miss what the lock's last holder wrote.
        await query("BEGIN ISOLATION LEVEL READ COMMITTED");
        // One order for everyone rules out deadlock.
        for (const lock of [...locks].sort()) {
          await query("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", [
            lock,
          ]);
        }
        const result = await work(query);
        await query("COMMIT");
        return result;
      } catch (error) {
        await query("ROLLBACK").catch(() => (isBroken = true));
        throw error;
      } finally {
        client.release(isBroken);
      }
    },
    close: () => pool.end(),
  };
}
