import { readFileSync } from "node:fs";
import path from "node:path";

import Ajv from "ajv";
import { parse } from "yaml";

const OPENAPI_PATH = path.join(__dirname, "../../server/openapi.yaml");
const DOCUMENT_KEY = "openapi";

const document = parse(readFileSync(OPENAPI_PATH, "utf8"), convertNullable);
// `getSchema` compiles a response's schema on its first use and caches it.
const ajv = new Ajv({ strict: false, validateFormats: false, validateSchema: false });
ajv.addSchema(document, DOCUMENT_KEY);

/** Throws, and so fails the running test, if the real server could not send this response to `route`. */
export function assertValidResponse(route, { status, body }) {
  const method = route.method.toLowerCase();
  const { responses } = document.paths[route.path][method];
  const statusKey = [status, `${Math.floor(status / 100)}XX`].find((key) => key in responses);
  const description = `Response ${status} to ${route.method} ${route.path}`;
  if (!statusKey) throw new Error(`${description} is not in openapi.yaml.`);
  if (!responses[statusKey].content?.["application/json"]) return;

  const operationPointer = `#/paths/${route.path.replaceAll("/", "~1")}/${method}`;
  const schemaPointer = `${operationPointer}/responses/${statusKey}/content/application~1json/schema`;
  const validateBody = ajv.getSchema(DOCUMENT_KEY + schemaPointer);
  if (!validateBody(body)) {
    throw new Error(`${description} violates openapi.yaml: ${ajv.errorsText(validateBody.errors)}.`);
  }
}

// ajv rejects OpenAPI 3.0's `nullable` on a schema that has `allOf` and no `type`.
function convertNullable(_key, value) {
  return value?.nullable && value.allOf ? { anyOf: [{ allOf: value.allOf }, { type: "null" }] } : value;
}
