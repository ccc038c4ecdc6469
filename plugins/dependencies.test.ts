import lockfile from "@/package-lock.json";
import manifest from "@/package.json";

// Before adding a name, read the package for network calls, logging and permissions.
const ALLOWED = `
  @expo-google-fonts/inter @expo/vector-icons @orama/stemmers
  @react-native-community/slider @react-navigation/bottom-tabs
  @react-navigation/native @react-navigation/native-stack @reduxjs/toolkit
  countries-and-timezones date-fns drizzle-orm expo expo-asset expo-crypto
  expo-document-picker expo-file-system expo-font expo-haptics expo-iap expo-keep-awake
  expo-linking expo-local-authentication expo-localization expo-print
  expo-screen-capture expo-secure-store expo-sharing expo-speech-recognition
  expo-splash-screen expo-sqlite expo-status-bar expo-system-ui i18next
  intl-pluralrules react react-dom react-i18next react-native
  react-native-gesture-handler react-native-keyboard-controller
  react-native-reanimated react-native-safe-area-context react-native-screens
  react-native-web react-native-worklets react-redux zod
`
  .trim()
  .split(/\s+/);

const REPORTERS =
  /expo-(updates|insights|observe|notifications|dev-client)$|firebase|sentry|bugsnag|amplitude|mixpanel|posthog|@segment|appsflyer|datadog/;

test("the app depends only on allowed packages", () => {
  expect(Object.keys(manifest.dependencies).sort()).toEqual(ALLOWED);
});

test("no package brings in a known tracker, crash reporter or updater", () => {
  expect(
    Object.keys(lockfile.packages).filter((name) => REPORTERS.test(name)),
  ).toEqual([]);
});
