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

// Node and browsers have these APIs, so no test fails when a phone lacks them.
const MISSING_API_MESSAGE = "Hermes and the React Native and Expo polyfills do not guarantee this API.";
const MISSING_GLOBALS = ["Buffer", "crypto", "document", "localStorage", "navigator", "window"];
const MISSING_PROPERTIES = [
  ...["toSorted", "throwIfAborted", "toBase64", "fromBase64"].map((property) => ({ property })),
  ...[
    "union",
    "intersection",
    "difference",
    "symmetricDifference",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
  ].map((property) => ({ property })),
  ...["DisplayNames", "DurationFormat", "ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "signal", property: "reason" },
];
const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!='next']";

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
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_API_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: MISSING_API_MESSAGE })),
      ],
      "no-restricted-syntax": ["error", { selector: ITERATOR_HELPER_SELECTOR, message: MISSING_API_MESSAGE }],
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
