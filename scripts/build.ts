import { execFileSync } from "node:child_process";

/** The relay address that the test build is given. */
export const TEST_RELAY_PORT = 28791;
export const TEST_BUILD = ".cache/build";

// Makes production bundles with Expo, into TEST_BUILD.
export function buildForTests(platform: "web" | "all"): void {
  execFileSync(
    "npx",
    ["expo", "export", "--platform", platform, "--output-dir", TEST_BUILD],
    {
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_RELAY_URL: `http://127.0.0.1:${TEST_RELAY_PORT}`,
      },
    },
  );
}
