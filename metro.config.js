const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// An export inlines the server URL. Unless it is in the cache key, the next export keeps the previous URL.
if (process.env.NODE_ENV === "production") config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL;

module.exports = config;
