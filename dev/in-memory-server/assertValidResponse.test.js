import { buildRecord } from "../testing/builders";
import { assertValidResponse } from "./assertValidResponse";

const ROUTE = { method: "PUT", path: "/records/{id}" };

test("accepts a record with a null object field", () => {
  expect(() =>
    assertValidResponse(ROUTE, { status: 200, body: buildRecord({ vitals: null }) }),
  ).not.toThrow();
});

test.each([
  ["an unknown enum value", 200, buildRecord({ triage: "urgent" }), "data/triage"],
  ["a mistyped vital", 200, buildRecord({ vitals: { hr: "90" } }), "data/vitals"],
  ["an error without a code", 403, { message: "Denied." }, "code"],
  ["an undocumented status", 202, buildRecord(), "is not in openapi.yaml"],
])("rejects %s", (_description, status, body, expectedMessage) => {
  expect(() => assertValidResponse(ROUTE, { status, body })).toThrow(expectedMessage);
});
