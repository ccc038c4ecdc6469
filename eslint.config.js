const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Imports run down this list and never up.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "store",
  "services",
  "locales",
  "constants",
  "types",
];
const PLAIN_SERVICES = "services/{organizer,reframes,crisis,rights,text}";
const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_MESSAGE = "Only services/cloud may touch the network.";

const noNetwork = { group: ["expo/fetch"], message: NETWORK_MESSAGE };
const noReact = {
  regex: "^react(-redux|-i18next)?$",
  message: "Services hold no React.",
};
const noPlatform = {
  regex:
    "^(expo|react-native|node:|@/services/(?!organizer|reframes|crisis|rights|text))",
  message: "This service is plain TypeScript: no Expo, no I/O.",
};

function restrictImports(files, patterns) {
  return {
    files: [`${files}/**`],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  expoConfig,
  { ignores: ["dist", ".cache", ".expo", "ios", "android", "relay/build"] },
  {
    files: ["*.js", "plugins/**", "scripts/**", "relay/**", ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Jest's mock factories and module resets can only use require.
    files: TESTS,
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: [`{${LAYERS.join()}}/**`, "index.ts"],
    ignores: TESTS,
    rules: {
      // A reflection must never reach a log.
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.map((layer, depth) => ({
            target: `./${layer}`,
            from: [
              ...LAYERS.slice(0, depth),
              "relay",
              "scripts",
              "testing",
            ].map((name) => `./${name}`),
          })),
        },
      ],
    },
  },
  {
    files: [`{${LAYERS.join()},modules}/**`, "index.ts"],
    ignores: ["services/cloud/**", ...TESTS],
    rules: {
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          ...NETWORK_GLOBALS,
          "sendBeacon",
          "downloadFileAsync",
          "createDownloadTask",
          "createUploadTask",
        ].map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
    },
  },
  restrictImports(`{${LAYERS.join()}}`, [noNetwork]),
  restrictImports("services", [noNetwork, noReact]),
  restrictImports("services/cloud", [noReact]),
  restrictImports(PLAIN_SERVICES, [noReact, noPlatform]),
]);
