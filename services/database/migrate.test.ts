import { openNodeDriver } from "@/testing/databaseDriver";

import { migrate } from "./migrate";

test("each migration runs once, and one that fails leaves the version before it", async () => {
  const driver = openNodeDriver(":memory:");
  const first =
    "CREATE TABLE notes (a); INSERT INTO notes VALUES (1) -- ends in a comment";
  await migrate(driver, [first]);
  await expect(
    migrate(driver, [first, "DELETE FROM notes; NONSENSE"]),
  ).rejects.toThrow();
  expect(await driver.rows("PRAGMA user_version", [])).toEqual([[1]]);

  await migrate(driver, [first, "INSERT INTO notes VALUES (2);"]);
  expect(await driver.rows("SELECT a FROM notes", [])).toEqual([[1], [2]]);
  expect(await driver.rows("PRAGMA user_version", [])).toEqual([[2]]);
  await driver.close();
});
