// Generates the OpenAPI schema from the server, and the app's API types from that schema.
// With --check, writes nothing and fails if either file differs from the generated content.
import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { exitWithError, runCommand } from "../dev/launcher/processes.mjs";
import { runManagementCommand } from "./python.mjs";

const SCHEMA_PATH = "server/openapi.yaml";
const TYPES_PATH = "src/network/api.d.ts";

const { values: flags } = parseArgs({ options: { check: { type: "boolean" } } });

function emitFile(filePath, content) {
  if (!flags.check) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, "utf8") !== content) {
    exitWithError(`${filePath} is out of date. Run: npm run generate:api`);
  }
  console.log(`${filePath} is up to date.`);
}

emitFile(
  SCHEMA_PATH,
  runManagementCommand(["spectacular", "--validate", "--fail-on-warn"], { captureOutput: true }),
);
// Without --default-non-nullable=false, a request field that has a default would be typed as required.
emitFile(
  TYPES_PATH,
  runCommand("openapi-typescript", [SCHEMA_PATH, "--default-non-nullable=false"], { captureOutput: true }),
);
