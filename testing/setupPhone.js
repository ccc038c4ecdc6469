// A phone for the whole app to run on: every native module is a fake, and SQLite is real.

// The phone's engine has neither.
delete Intl.PluralRules;
delete Intl.Segmenter;

jest.mock("@/modules/private-storage", () => require("./fakes/privateStorage"));
jest.mock("expo-crypto", () => require("./fakes/expoCrypto"));
jest.mock("expo-document-picker", () => require("./fakes/expoDocumentPicker"));
jest.mock("expo-file-system", () => require("./fakes/expoFileSystem"));
jest.mock("expo-iap", () => require("./fakes/expoIap"));
jest.mock("expo-local-authentication", () =>
  require("./fakes/expoLocalAuthentication"),
);
jest.mock("expo-localization", () => require("./fakes/expoLocalization"));
jest.mock("expo-print", () => require("./fakes/expoPrint"));
jest.mock("expo-screen-capture", () => require("./fakes/expoScreenCapture"));
jest.mock("expo-secure-store", () => require("./fakes/expoSecureStore"));
jest.mock("expo-sharing", () => require("./fakes/expoSharing"));
jest.mock("expo-speech-recognition", () =>
  require("./fakes/expoSpeechRecognition"),
);
jest.mock("expo-sqlite", () => require("./fakes/expoSqlite"));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-linking", () => ({
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));
jest.mock("@expo/vector-icons/MaterialIcons", () => "MaterialIcons");
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// A build setting, which each test chooses.
jest.mock("@/services/cloud/relayUrl", () => ({
  __esModule: true,
  RELAY_URL: null,
}));
