// The Expo Babel preset rewrites `import.meta` for Metro, and dev/launcher needs its Node value.
const { transformSync } = require("esbuild");

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      format: "cjs",
      sourcemap: "both",
      define: { "import.meta.dirname": "__dirname" },
    }),
};
