import { randomBytes } from "node:crypto";
import path from "node:path";
import { openPostgres } from "../src/database/postgres";
import { afterTest, makeFolder } from "./cleanUp";

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

// Gives the path of a SQLite file that does not exist yet.
export async function makeSqliteUrl(): Promise<string> {
  return path.join(makeFolder(), "relay.sqlite");
}

// Gives the address of an empty PostgreSQL schema that lasts for the current test.
export async function makePostgresUrl(): Promise<string> {
  const schema = `test_${randomBytes(8).toString("hex")}`;
  const admin = openPostgres(POSTGRES_URL!);
  await admin.query(`CREATE SCHEMA ${schema}`);
  afterTest(() =>
    admin.query(`DROP SCHEMA ${schema} CASCADE`).finally(admin.close),
  );
  const url = new URL(POSTGRES_URL!);
  url.searchParams.set("options", `-c search_path=${schema}`);
  url.searchParams.set("application_name", schema);
  return url.toString();
}

// Declares tests that need PostgreSQL, and says so if they are skipped.
export function describeOnPostgres(declare: () => void): void {
  if (POSTGRES_URL) return describe("on PostgreSQL", declare);
  process.stderr.write(
    "Skipped the relay's PostgreSQL tests: TEST_DATABASE_URL is not set.\n",
  );
  describe.skip("on PostgreSQL", declare);
}

// Declares the same tests for both databases.
export function describeOnEachDatabase(
  declare: (makeUrl: () => Promise<string>) => void,
): void {
  describe("on SQLite", () => declare(makeSqliteUrl));
  describeOnPostgres(() => declare(makePostgresUrl));
}
