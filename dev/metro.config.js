const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const appConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

// The preview imports src/, which is outside this Expo project.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");
config.cacheVersion = appConfig.cacheVersion;

module.exports = config;
