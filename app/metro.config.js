const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite's engine for browsers.
config.resolver.assetExts.push("wasm");

module.exports = config;
