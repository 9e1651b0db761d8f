const LOGIC_DIRECTORIES = "auth|db|domain|network|storage|stores|sync";
const UI_DIRECTORIES = "adapters|app|components|containers|hooks|i18n|navigation|scenes|theme";

const moduleNameMapper = { "^~/(.*)$": "<rootDir>/src/$1" };

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: [`<rootDir>/src/@(${UI_DIRECTORIES})/**/*.test.js`],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setupNativeMocks.js"],
    // Scene tests use real HTTP and the in-memory server, which need the Node builds of these packages.
    moduleNameMapper: {
      ...moduleNameMapper,
      "^axios$": require.resolve("axios"),
      "^yaml$": require.resolve("yaml"),
    },
  };
}

module.exports = {
  // With an empty cache, the first render of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  // A worker grows with each file, and Jest kills one that needs more than 500 ms to free its heap on exit.
  workerIdleMemoryLimit: "512MB",
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      roots: ["<rootDir>/src", "<rootDir>/dev"],
      testMatch: [`<rootDir>/src/@(${LOGIC_DIRECTORIES})/**/*.test.js`, "<rootDir>/dev/**/*.test.js"],
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
