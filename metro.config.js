const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
config.resolver.assetExts.push("wasm");
// Each module is evaluated on first use, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// The relay's address is compiled in, so a cached module must not outlive a change to it.
config.cacheVersion = process.env.EXPO_PUBLIC_RELAY_URL ?? "";

module.exports = config;
