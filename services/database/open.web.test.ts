import { fakeSqlite } from "@/testing/fakes/expoSqlite";

import { openJournal } from "./open.web";
import { readAppState } from "./tables/appState";

jest.mock("expo-crypto", () => require("@/testing/fakes/expoCrypto"));
jest.mock("expo-sqlite", () => require("@/testing/fakes/expoSqlite"));

afterEach(() => fakeSqlite.reset());

test("a second tab says so, opens once the first closes, and keeps the lock for Retry", async () => {
  const request = jest.fn(() => new Promise(() => {}));
  Object.defineProperty(globalThis, "navigator", {
    value: { locks: { request } },
  });

  let opening;
  await new Promise(
    (onOpenElsewhere) => (opening = openJournal(onOpenElsewhere)),
  );
  const [, grantLock] = request.mock.calls[0];
  grantLock();
  const state = await readAppState(await opening);

  expect(await readAppState(await openJournal(() => {}))).toEqual(state);
  expect(request).toHaveBeenCalledTimes(1);
});
