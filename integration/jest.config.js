module.exports = {
  rootDir: "..",
  roots: ["<rootDir>/integration"],
  moduleNameMapper: { "^~/(.*)$": "<rootDir>/src/$1" },
  transform: { "\\.m?js$": "<rootDir>/integration/support/transformer.js" },
  testTimeout: 600_000,
  verbose: true,
};
