import type { Query } from "./driver";

/** Append a step to change the schema. A database's version is the number it has run. */
const MIGRATIONS = [
  [
    `CREATE TABLE counters (
      id TEXT PRIMARY KEY, used INTEGER NOT NULL, expires_at BIGINT NOT NULL)`,
    `CREATE TABLE reservations (
      counter_id TEXT NOT NULL, id TEXT NOT NULL, expires_at BIGINT NOT NULL,
      PRIMARY KEY (counter_id, id))`,
    `CREATE TABLE aliases (
      id TEXT PRIMARY KEY, subscriber_key TEXT NOT NULL, expires_at BIGINT NOT NULL)`,
  ],
];

export const EXPIRING_TABLES = ["counters", "reservations", "aliases"];

// Gives a value that lasts as long as the database, storing `initial` the first time.
export async function readMeta(
  query: Query,
  name: string,
  initial: string,
): Promise<string> {
  const [row] = await query<{ value: string }>(
    "SELECT value FROM meta WHERE name = ?",
    [name],
  );
  if (!row) await query("INSERT INTO meta VALUES (?, ?)", [name, initial]);
  return row?.value ?? initial;
}

// Brings the schema up to date, and refuses one that a newer relay wrote.
export async function migrate(query: Query): Promise<void> {
  await query(
    "CREATE TABLE IF NOT EXISTS meta (name TEXT PRIMARY KEY, value TEXT NOT NULL)",
  );
  const version = Number(await readMeta(query, "schema_version", "0"));
  if (version > MIGRATIONS.length) {
    throw new Error(
      `its schema is version ${version}, and this relay knows only ${MIGRATIONS.length}`,
    );
  }
  for (const statement of MIGRATIONS.slice(version).flat())
    await query(statement);
  await query("UPDATE meta SET value = ? WHERE name = 'schema_version'", [
    String(MIGRATIONS.length),
  ]);
}
