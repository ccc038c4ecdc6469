#!/usr/bin/env node
import { runCommand } from "./command";
import { startRelay } from "./relay";
import { readSettings } from "./settings";

runCommand("The relay", () =>
  startRelay(readSettings(process.env), {
    sendToStore: fetch,
    now: Date.now,
    log: console.log,
  }),
);
