const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dist"],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["**/*.test.ts"],
      testEnvironment: "node",
      transformIgnorePatterns: ["/node_modules/(?!expo/virtual)"],
    },
    {
      ...shared,
      displayName: "ui",
      testMatch: ["**/*.test.tsx"],
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver.js",
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "./testing/setupPhone.js",
      ],
      transformIgnorePatterns: [
        "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|immer|react-redux|@reduxjs))",
        "/node_modules/react-native-reanimated/plugin/",
        "/node_modules/@react-native/babel-preset/",
      ],
    },
  ],
};
