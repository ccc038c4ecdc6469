import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { LANGUAGES } from "@/types/language";

const ROOT = path.join(__dirname, "..");
const MAIN = "android/app/src/main";
const IOS = "ios/CBTJournaling";
let project: string;

const read = (file: string) =>
  fs.readFileSync(path.resolve(project, file), "utf8");
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

function run(script: string, ...args: string[]) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

const autolink = (command: string, platform: string) =>
  JSON.parse(
    run("expo/bin/autolinking", command, "--platform", platform, "--json"),
  );

beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), "prebuild-"));
  for (const name of [
    "app.json",
    "package.json",
    "assets",
    "locales",
    "modules",
    "plugins",
  ]) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT, "node_modules"),
    path.join(project, "node_modules"),
    "junction",
  );
  run("expo/bin/cli", "prebuild", "--no-install");
}, 180_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

describe("Android", () => {
  test("backs nothing up and transfers nothing", () => {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(manifest).not.toContain("fullBackupContent");
    const rules = read(`${MAIN}/res/xml/data_extraction_rules.xml`);
    expect(rules).not.toContain("<include");
    for (const section of ["cloud-backup", "device-transfer"]) {
      expect(
        captures(rules.split(section)[1], /<exclude domain="(\w+)" path="\."/g),
      ).toEqual(
        expect.arrayContaining([
          "root",
          "file",
          "database",
          "sharedpref",
          "external",
        ]),
      );
    }
  });

  test("asks only for allowed permissions, counting its libraries' manifests", () => {
    const folders = [
      ...autolink("resolve", "android").modules.flatMap(
        (module: any) => module.projects,
      ),
      ...Object.values(
        autolink("react-native-config", "android").dependencies,
      ).map((library: any) => library.platforms.android),
    ].map(({ sourceDir }) => sourceDir);
    const manifests = ["android/app", ...folders]
      .map((folder) =>
        path.resolve(project, folder, "src/main/AndroidManifest.xml"),
      )
      .filter(fs.existsSync)
      .map(read);
    const asked = captures(
      manifests.join(),
      /<uses-permission[^>]*?android:name="([^"]+)"/g,
    );
    const removed = captures(
      manifests[0],
      /android:name="([^"]+)"[^>]*tools:node="remove"/g,
    );
    expect(
      [...new Set(asked)].filter((name) => !removed.includes(name)).sort(),
    ).toEqual([
      "android.permission.DETECT_SCREEN_CAPTURE", // expo-screen-capture crashes at launch without it
      "android.permission.INTERNET", // Cloud AI
      "android.permission.RECORD_AUDIO",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
      "com.android.vending.BILLING",
    ]);
  });

  test("resizes for the keyboard, and has a dark splash, Inter and every language", () => {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain(
      'windowSoftInputMode="adjustResize"',
    );
    expect(read(`${MAIN}/res/values-night/colors.xml`)).toContain("#121212");
    expect(
      captures(read(`${MAIN}/res/font/xml_inter.xml`), /fontWeight="(\d+)"/g),
    ).toEqual(["400", "600", "700"]);
    expect(
      captures(read(`${MAIN}/res/xml/locales_config.xml`), /name="(\w+)"/g),
    ).toEqual(LANGUAGES);
  });
});

describe("iOS", () => {
  const PERMISSIONS = [
    "NSFaceIDUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSSpeechRecognitionUsageDescription",
  ];

  test("asks only for allowed permissions, and shares no files", () => {
    const info = read(`${IOS}/Info.plist`);
    expect(captures(info, /<key>(\w+UsageDescription)</g)).toEqual(PERMISSIONS);
    expect(info).toContain("no recording is kept or sent");
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
    expect(info).not.toMatch(
      /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|UIBackgroundModes/,
    );
    expect(read(`${IOS}/CBTJournaling.entitlements`)).not.toContain("<key>");
  });

  test.each(
    LANGUAGES.filter((language) =>
      fs.existsSync(path.join(ROOT, "locales", language, "permissions.json")),
    ),
  )("explains each permission in %s", (language) => {
    // Expo does not escape these, so a straight double quote would break the file.
    const strings = read(
      `${IOS}/Supporting/${language}.lproj/InfoPlist.strings`,
    );
    expect(captures(strings, /^(\w+) = "[^"]+";$/gm).sort()).toEqual(
      PERMISSIONS,
    );
  });

  test("links the module that keeps the journal out of iCloud, and embeds Inter", () => {
    const names = autolink("resolve", "apple").modules.map(
      (module: any) => module.packageName,
    );
    expect(names).toContain("private-storage");
    expect(captures(read(`${IOS}/Info.plist`), /Inter_(\d+)/g)).toEqual([
      "400",
      "600",
      "700",
    ]);
  });
});

test("both phones turn SQLCipher on", () => {
  expect(read("android/gradle.properties")).toContain(
    "expo.sqlite.useSQLCipher=true",
  );
  expect(
    JSON.parse(read("ios/Podfile.properties.json"))["expo.sqlite.useSQLCipher"],
  ).toBe("true");
});

test.each(["android", "apple"])(
  "%s compiles the patch and the cipher, not prebuilt binaries",
  (platform) => {
    expect(autolink("resolve", platform).configuration.buildFromSource).toEqual(
      ["expo-speech-recognition", "expo-sqlite"],
    );
  },
);
