import { randomUUID } from "node:crypto";

import { createDatabase, type Database } from "@/services/database/database";

import { openNodeDriver } from "./databaseDriver";

// Opens a real, migrated journal: in memory, unless given a file.
export function openTestDatabase(path = ":memory:"): Promise<Database> {
  return createDatabase(openNodeDriver(path), randomUUID);
}
