import { randomUUID } from "node:crypto";
import { Refusal } from "../refusal";
import type { Database } from "./database";
import type { Query } from "./driver";

/** Longer than any request lives, so only a crash leaves one to run out. */
export const RESERVATION_MS = 30_000;

export interface Limit {
  /** Who is counted, and in which period. Only its hash is stored. */
  name: string;
  max: number;
  expiresAt: number;
  /** Builds the answer for when `used` has reached `max`. */
  refuse(used: number): Refusal;
}

/** One request's place under each of its limits. */
export interface Reservation {
  /** Counts the request, unless it was given up. Gives the first limit's new count. */
  charge(signal: AbortSignal): Promise<number>;
  release(): Promise<void>;
}

type Counter = Limit & { id: string };

// Holds a place under every limit, or throws the refusal of the first that is full.
export async function reserve(
  database: Database,
  limits: Limit[],
  now: number,
): Promise<Reservation> {
  const counters = limits.map((limit) => ({
    ...limit,
    id: database.hash(limit.name),
  }));
  const locks = counters.map(({ id }) => id);
  const reservationId = randomUUID();

  await database.transaction(locks, async (query) => {
    for (const counter of counters) {
      await checkRoom(query, counter, now);
      await query("INSERT INTO reservations VALUES (?, ?, ?)", [
        counter.id,
        reservationId,
        now + RESERVATION_MS,
      ]);
    }
  });

  return {
    charge: (signal) =>
      database.transaction(locks, async (query) => {
        signal.throwIfAborted();
        const counts = [];
        for (const counter of counters) {
          // A lapsed place may have gone to another request.
          const isHeld = await dropReservation(query, counter, reservationId);
          if (!isHeld) throw new Refusal("timeout");
          counts.push(await increment(query, counter));
        }
        return counts[0]!;
      }),
    async release() {
      for (const counter of counters)
        await dropReservation(database.query, counter, reservationId);
    },
  };
}

// Throws unless the counter has room for one more request.
async function checkRoom(
  query: Query,
  counter: Counter,
  now: number,
): Promise<void> {
  await query(
    "DELETE FROM reservations WHERE counter_id = ? AND expires_at <= ?",
    [counter.id, now],
  );
  const [row] = await query<{ used: number; held: number }>(
    `SELECT COALESCE((SELECT used FROM counters WHERE id = ?), 0) AS used,
      CAST(COUNT(*) AS INTEGER) AS held FROM reservations WHERE counter_id = ?`,
    [counter.id, counter.id],
  );
  const { used, held } = row!;
  if (used >= counter.max) throw counter.refuse(used);
  // Those in progress may yet fail, and the app would believe "exhausted" for a month.
  if (used + held >= counter.max) throw new Refusal("busy");
}

// Removes one place, and tells whether it was still there.
async function dropReservation(
  query: Query,
  counter: Counter,
  reservationId: string,
): Promise<boolean> {
  const rows = await query(
    "DELETE FROM reservations WHERE counter_id = ? AND id = ? RETURNING id",
    [counter.id, reservationId],
  );
  return rows.length > 0;
}

// Adds one to a counter, and gives the new count.
async function increment(query: Query, counter: Counter): Promise<number> {
  const [row] = await query<{ used: number }>(
    `INSERT INTO counters VALUES (?, 1, ?)
      ON CONFLICT (id) DO UPDATE SET used = counters.used + 1 RETURNING used`,
    // The count outlives its period by one reservation, for requests that straddle the end.
    [counter.id, counter.expiresAt + RESERVATION_MS],
  );
  return row!.used;
}
