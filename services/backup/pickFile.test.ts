import { Platform } from "react-native";

import { shareFile } from "@/services/export/shareFile";
import { openTestDatabase } from "@/testing/database";
import { fakeDocumentPicker } from "@/testing/fakes/expoDocumentPicker";
import { fakeFileSystem } from "@/testing/fakes/expoFileSystem";

import { pickBackupFile } from "./pickFile";
import { shareBackup } from "./share";

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-crypto", () => require("@/testing/fakes/expoCrypto"));
jest.mock("expo-document-picker", () =>
  require("@/testing/fakes/expoDocumentPicker"),
);
jest.mock("expo-file-system", () => require("@/testing/fakes/expoFileSystem"));
jest.mock("@/services/export/shareFile", () => ({ shareFile: jest.fn() }));

let shared;

beforeAll(async () => {
  const database = await openTestDatabase();
  await shareBackup(database, {
    code: "CODE",
    now: new Date(2026, 2, 4, 23).getTime(),
  });
  await database.close();
  [[shared]] = shareFile.mock.calls;
});
afterEach(() => {
  fakeDocumentPicker.reset();
  fakeFileSystem.reset();
});

test("a backup is named for the day", () => {
  expect(shared.name).toBe("journal-backup-2026-03-04.cbtjournal");
});

test.each([
  ["ios", []],
  ["android", ["document/Downloads/picked"]],
])(
  "on %s, picking leaves no copy and never removes the person's own file",
  async (system, left) => {
    Platform.OS = system;
    fakeDocumentPicker.choice = { bytes: shared.content };
    expect(await pickBackupFile()).toEqual(shared.content);
    expect(fakeFileSystem.files()).toEqual(left);
  },
);

test("cancelling gives null", async () => {
  expect(await pickBackupFile()).toBeNull();
});

test.each([
  ["notABackup", 3],
  ["tooLarge", 2e9],
])(
  "%s shows before a code is asked for, and leaves no copy",
  async (reason, size) => {
    Platform.OS = "ios";
    fakeDocumentPicker.choice = { bytes: Uint8Array.of(1, 2, 3), size };
    await expect(pickBackupFile()).rejects.toMatchObject({ reason });
    expect(fakeFileSystem.files()).toEqual([]);
  },
);

test("a picker that fails is reported as unreadable", async () => {
  fakeDocumentPicker.choice = { bytes: shared.content };
  fakeFileSystem.isDiskFull = true;
  await expect(pickBackupFile()).rejects.toMatchObject({
    reason: "unreadable",
  });
});
