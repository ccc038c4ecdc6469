import { DAY_MS } from "../periods";
import type { Database } from "./database";

/** Outlasts a yearly plan's token. Each use starts it again. */
const ALIAS_MS = 400 * DAY_MS;

/** Links the purchase tokens of one subscription to one counter. */
export interface Aliases {
  find(token: string): Promise<string | undefined>;
  /** With no key, the last token gives one. Returns the key that it stored. */
  link(tokens: string[], knownKey: string | undefined): Promise<string>;
}

// Keeps the links as hashes on both sides.
export function createAliases(database: Database, now: () => number): Aliases {
  // Gives the form in which a token is stored.
  function hashToken(token: string): string {
    return database.hash(`token:${token}`);
  }

  return {
    async find(token) {
      const [row] = await database.query<{ subscriber_key: string }>(
        "SELECT subscriber_key FROM aliases WHERE id = ?",
        [hashToken(token)],
      );
      return row?.subscriber_key;
    },
    async link(tokens, knownKey) {
      const key = knownKey ?? hashToken(tokens.at(-1)!);
      for (const token of tokens) {
        await database.query(
          `INSERT INTO aliases VALUES (?, ?, ?)
            ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at`,
          [hashToken(token), key, now() + ALIAS_MS],
        );
      }
      return key;
    },
  };
}
