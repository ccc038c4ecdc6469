const fs = require("node:fs");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";
const DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

/** Builds rules that exclude every kind of app data from both ways off the phone. */
function buildRules() {
  const sections = ["cloud-backup", "device-transfer"].flatMap((section) => [
    `  <${section}>`,
    ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`),
    `  </${section}>`,
  ]);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    "<data-extraction-rules>",
    ...sections,
    "</data-extraction-rules>\n",
  ].join("\n");
}

/** Writes the rules into the app's resources. */
function writeRules(config) {
  const folder = path.join(
    config.modRequest.platformProjectRoot,
    "app/src/main/res/xml",
  );
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, `${RULES_NAME}.xml`), buildRules());
  return config;
}

/** Points the manifest at the rules. */
function referToRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
  return config;
}

/** Stops device transfer, which allowBackup="false" does not on Android 12 and later. */
function withNoAndroidBackup(config) {
  return withAndroidManifest(
    withDangerousMod(config, ["android", writeRules]),
    referToRules,
  );
}

module.exports = withNoAndroidBackup;
