import { openTestDatabase } from "@/testing/database";
import {
  readRecoveryCode,
  saveRecoveryCode,
} from "@/services/database/tables/recoveryCode";

import { generateRecoveryCode, isSameRecoveryCode } from "./recoveryCode";

jest.mock("expo-crypto", () => require("@/testing/fakes/expoCrypto"));

test("a code is six groups of four, from all 32 characters", () => {
  const codes = Array.from({ length: 100 }, generateRecoveryCode);
  for (const code of codes)
    expect(code).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){6}$/);
  expect(new Set(codes).size).toBe(100);
  expect(new Set(codes.join("").replaceAll("-", "")).size).toBe(32);
});

test.each([
  ["01ab cd11", true],
  [" 01ABCD11\n", true],
  ["Olab–cdIİ", true],
  ["０１ＡＢ－ＣＤ１１", true],
  ["01AB-CD12", false],
  ["01AB", false],
  ["", false],
])("%j is the code 01AB-CD11: %s", (typed, isSame) => {
  expect(isSameRecoveryCode(typed, "01AB-CD11")).toBe(isSame);
});

test("the kept code can be replaced", async () => {
  const database = await openTestDatabase();
  expect(await readRecoveryCode(database)).toBeNull();
  await saveRecoveryCode(database, "FIRST");
  await saveRecoveryCode(database, "SECOND");
  expect(await readRecoveryCode(database)).toBe("SECOND");
  await database.close();
});
