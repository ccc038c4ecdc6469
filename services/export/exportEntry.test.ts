import { Platform } from "react-native";

import { i18n } from "@/locales/i18n";
import { fakeFileSystem, File, Paths } from "@/testing/fakes/expoFileSystem";
import { fakePrint } from "@/testing/fakes/expoPrint";
import { fakeSharing } from "@/testing/fakes/expoSharing";

import { exportEntry } from "./exportEntry";
import { PRINT_TIMEOUT_MS } from "./paper";
import { shareFile } from "./shareFile";
import { sweepExports } from "./sweep";
import { sampleEntry } from "./testing/sampleEntry";
import { LONGEST_TURN_MS } from "./turns";

let mockRegion: string | null;
jest.mock("expo-file-system", () => require("@/testing/fakes/expoFileSystem"));
jest.mock("expo-print", () => require("@/testing/fakes/expoPrint"));
jest.mock("expo-sharing", () => require("@/testing/fakes/expoSharing"));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: mockRegion }],
}));
jest.mock("react-native", () => ({ Platform: { OS: "android" } }));

const HOUR = 60 * 60_000;
const send = (format, changes = {}) =>
  exportEntry({ ...sampleEntry, ...changes }, format, i18n.t, "en");

beforeEach(() => {
  jest.useFakeTimers();
  mockRegion = "PL";
  Platform.OS = "android";
});

afterEach(async () => {
  [fakeFileSystem, fakePrint, fakeSharing].forEach((fake) => fake.reset());
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

describe("exporting", () => {
  test.each([
    ["pdf", "thought-record-2027-03-05.pdf", "application/pdf"],
    ["text", "thought-record-2027-03-05.txt", "text/plain"],
  ])(
    "shares one %s file named by the entry's own date",
    async (format, name, mimeType) => {
      await send(format);
      expect(fakeSharing.shares).toMatchObject([
        {
          name,
          mimeType,
          text: expect.stringContaining("Feelings afterwards"),
        },
      ]);
      expect(fakeFileSystem.files()).toEqual([
        expect.stringMatching(`^cache/exports/[^/]+/${name}$`),
      ]);
    },
  );

  test.each([
    ["US", 612, 792],
    ["MX", 612, 792],
    ["JP", 595, 842],
    [null, 595, 842],
  ])("uses the paper of region %s", async (region, width, height) => {
    mockRegion = region;
    await send("pdf");
    expect(fakePrint.jobs).toMatchObject([{ width, height }]);
  });

  test("each platform gets its margins once", async () => {
    await send("pdf");
    Platform.OS = "ios";
    await send("pdf");
    const [android, ios] = fakePrint.jobs;
    expect(android!.margins).toBeUndefined();
    expect(android!.html).toContain("@page { margin: 54pt; }");
    expect(ios!.margins).toEqual({ top: 54, right: 54, bottom: 54, left: 54 });
    expect(ios!.html).not.toContain("@page");
  });

  test("exports started together take turns and keep their own files", async () => {
    const bytes = Uint8Array.of(0, 255, 7);
    await Promise.all([
      send("pdf", { situation: "First" }),
      send("pdf", { situation: "Second" }),
      shareFile({
        name: "backup",
        mimeType: "application/octet-stream",
        content: bytes,
      }),
    ]);
    const [first, second, backup] = fakeSharing.shares.map(
      ({ uri }) => new File(uri),
    );
    expect(first!.textSync()).toContain("First");
    expect(second!.textSync()).toContain("Second");
    expect(backup!.bytesSync()).toEqual(bytes);
  });

  test("a print that hangs is given up, and the next one works", async () => {
    fakePrint.behaviour = "hang";
    const check = expect(send("pdf")).rejects.toThrow("Timed out");
    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
    await check;
    fakePrint.behaviour = "succeed";
    await send("pdf");
    expect(fakeSharing.shares).toHaveLength(1);
  });

  test("a sheet that never reports back does not hold later exports for ever", async () => {
    fakeSharing.behaviour = "stayOpen";
    void send("text");
    const check = expect(send("text")).rejects.toThrow("Another share");
    await jest.advanceTimersByTimeAsync(LONGEST_TURN_MS);
    await check;
    expect(fakeFileSystem.files()).toHaveLength(1);
  });

  test.each([
    ["printing", "pdf", () => (fakePrint.behaviour = "fail")],
    ["sharing", "pdf", () => (fakeSharing.behaviour = "fail")],
    ["writing", "text", () => (fakeFileSystem.isDiskFull = true)],
  ])(
    "a failure in %s rejects and leaves nothing",
    async (_, format, breakIt) => {
      breakIt();
      await expect(send(format)).rejects.toThrow();
      expect(fakeFileSystem.files()).toEqual([]);
    },
  );
});

describe("sweeping", () => {
  function leave(path, ageMs) {
    const file = new File(Paths.cache, path);
    file.create({ intermediates: true });
    for (const item of [file, file.parentDirectory]) {
      fakeFileSystem.setModified(item, Date.now() - ageMs);
    }
  }

  test("old takes what is over a day old, and all takes every export", async () => {
    leave("exports/1/old.pdf", 25 * HOUR);
    leave("exports/2/recent.pdf", 23 * HOUR);
    leave("exports/3/future.pdf", -100 * HOUR);
    leave("Print/old.pdf", 25 * HOUR);
    leave("expo-sharing-tmp/recent.pdf", HOUR);
    leave("other/font.ttf", 100 * HOUR);

    await sweepExports("old");
    expect(fakeFileSystem.files()).toEqual([
      "cache/expo-sharing-tmp/recent.pdf",
      "cache/exports/2/recent.pdf",
      "cache/other/font.ttf",
    ]);
    await sweepExports("all");
    expect(fakeFileSystem.files()).toEqual(["cache/other/font.ttf"]);
  });

  test("goes on past a file that cannot be deleted", async () => {
    leave("Print/a.pdf", 0);
    leave("Print/b.pdf", 0);
    const stuck = jest
      .spyOn(File.prototype, "delete")
      .mockImplementationOnce(() => {
        throw new Error("In use");
      });
    await sweepExports("all");
    stuck.mockRestore();
    expect(fakeFileSystem.files()).toHaveLength(1);
  });
});
