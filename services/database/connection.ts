import { randomUUID } from "expo-crypto";

import { createDatabase, type Database } from "./database";
import type { Driver } from "./driver";
import { createQueue } from "./queue";

const enqueue = createQueue();
let current: Database | null = null;

// Lets go of the open journal, whatever state it is in.
async function disconnect(): Promise<void> {
  await current?.close().catch(() => {});
  current = null;
}

// Opens the journal afresh. The app has one connection, so an earlier one is closed.
export function connect(openDriver: () => Promise<Driver>): Promise<Database> {
  return enqueue(async () => {
    await disconnect();
    current = await createDatabase(await openDriver(), randomUUID);
    return current;
  });
}

// Runs work that needs the journal's file to be closed.
export function whileDisconnected(work: () => Promise<void>): Promise<void> {
  return enqueue(async () => {
    await disconnect();
    await work();
  });
}
