const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const jestPlugin = require("eslint-plugin-jest");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// Import order: a directory imports only from the directories after it.
const UI_LAYERS = [
  "app",
  "navigation",
  "scenes",
  "containers",
  "hooks",
  "components",
  "stores",
  "theme",
  "i18n",
];
const LOGIC_LAYERS = ["sync", "auth", "network", "db", "storage", "domain"];
const LAYERS = [...UI_LAYERS, ...LOGIC_LAYERS];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index), "adapters"].map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));

const REACT_PACKAGE_PATTERN = "^(react|react-.*|expo|expo-.*|@react-.*|@expo/.*)$";

// src/components wraps these with the theme's font and with a role, a state and pressed feedback.
const WRAPPED_PRIMITIVES = ["Text", "TextInput", "Pressable", "TouchableOpacity", "Button", "Alert"];

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/.venv/",
    "**/vendor/",
    "server/staticfiles/",
    "test-results/",
    "playwright-report/",
    "src/network/api.d.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-named-as-default-member": "off",
      "import/no-named-as-default": "off",
    },
  },
  {
    files: ["index.js", "src/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: ["./src", "./index.js"], from: "./dev" }] },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes does not implement Array.prototype.toSorted." },
        { object: "Object", property: "groupBy", message: "Hermes does not implement Object.groupBy." },
        { object: "Map", property: "groupBy", message: "Hermes does not implement Map.groupBy." },
      ],
    },
  },
  {
    files: [...LOGIC_LAYERS, "stores"].map((layer) => `src/${layer}/**/*.js`),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: REACT_PACKAGE_PATTERN, message: "This directory also runs in Node." }] },
      ],
    },
  },
  {
    files: ["src/{app,navigation,scenes,containers}/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: WRAPPED_PRIMITIVES,
          message: "Use the control in ~/components.",
        },
      ],
    },
  },
  {
    files: ["*.config.js", "{benchmarks,dev,e2e,integration,scripts}/**/*.{js,mjs}", "**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["**/*.test.js", "dev/testing/**/*.js", "integration/**/*.js"],
    ...jestPlugin.configs["flat/recommended"],
  },
  {
    files: ["integration/**/*.test.js"],
    rules: { "jest/expect-expect": ["warn", { assertFunctionNames: ["expect", "waitForValue"] }] },
  },
]);
