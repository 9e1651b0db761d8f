const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The preview imports src/, which is outside this Expo project.
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");
// An export inlines the server URL, which Metro's cache key does not otherwise include.
if (process.env.NODE_ENV === "production") config.cacheVersion = process.env.EXPO_PUBLIC_SERVER_URL;

module.exports = config;
