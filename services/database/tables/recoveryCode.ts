import type { Database } from "../database";
import { recoveryCodeTable } from "../schema/appState";

// Reads the code that backups are made with, or null before the first is confirmed.
export async function readRecoveryCode(
  database: Database,
): Promise<string | null> {
  const row = await database.run((orm) =>
    orm.select().from(recoveryCodeTable).get(),
  );
  return row?.code ?? null;
}

// Keeps a code in place of any earlier one. Earlier backups still need theirs.
export function saveRecoveryCode(
  database: Database,
  code: string,
): Promise<void> {
  return database.transact(async (orm) => {
    await orm.delete(recoveryCodeTable);
    await orm.insert(recoveryCodeTable).values({ code });
  });
}
