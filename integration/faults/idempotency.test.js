import { randomUUID } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse as parseYaml } from "yaml";

import { requestCodeGrant } from "../../dev/launcher/login.mjs";
import { SERVER_DIRECTORY } from "../../dev/launcher/processes.mjs";
import { ACCOUNTS } from "../support/directory";
import { setUpFixture } from "./support/setUpFixture";
import { WRITE_CASES } from "./support/writeCases";

const REQUEST_COUNT = 10;
const CONCURRENT_REQUEST_COUNT = 6;
// query_to_xml runs a query that is built per table, so that a new table needs no change here.
const COUNTS_QUERY = `
  SELECT tablename::text,
    (xpath('//count/text()', query_to_xml('SELECT count(*) FROM ' || tablename, false, true, '')))[1]::text::int
  FROM pg_tables WHERE tablename ~ '^(records_|incidents_|accounts_devicesession)'
  UNION ALL SELECT action, count(*) FROM audit_auditevent WHERE action !~ '_read$' GROUP BY action
  UNION ALL SELECT 'revision', sum(revision)::int FROM incidents_incident`;

const fixture = setUpFixture("idempotency");

beforeAll(async () => {
  mkdirSync(fixture.env.MEDIA_ROOT, { recursive: true });
  fixture.receiverApi = await fixture.openApiSession(ACCOUNTS.receiver);
});

async function readCounts() {
  const mediaFiles = readdirSync(fixture.env.MEDIA_ROOT, { recursive: true }).filter(path.extname).length;
  return { ...Object.fromEntries(await fixture.database.runStatement(COUNTS_QUERY)), mediaFiles };
}

async function sendWrite({ route, id, body, sender = fixture.api, idempotencyKey }) {
  const [method, pathTemplate] = route.split(" ");
  const isForm = body instanceof FormData || body instanceof URLSearchParams;
  const response = await fetch(fixture.server.url + pathTemplate.replace("{id}", id), {
    method,
    headers: {
      Authorization: `Bearer ${sender.accessToken}`,
      "Idempotency-Key": idempotencyKey,
      ...(!isForm && { "Content-Type": "application/json" }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  // Each access token has a random id.
  const omitAccessToken = (key, value) => (key === "access_token" ? undefined : value);
  return { status: response.status, body: JSON.parse((await response.text()) || "null", omitAccessToken) };
}

/** Resolves with the responses, and with each count of `readCounts` that changed. */
async function repeatWrite(request) {
  const write = { ...request, idempotencyKey: randomUUID() };
  const initialCounts = await readCounts();
  const responses = await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => sendWrite(write)),
  );
  while (responses.length < REQUEST_COUNT) responses.push(await sendWrite(write));

  const differences = Object.entries(await readCounts()).map(([name, count]) => [
    name,
    count - (initialCounts[name] ?? 0),
  ]);
  return { responses, changes: Object.fromEntries(differences.filter(([, difference]) => difference !== 0)) };
}

describe("one write is sent ten times, some concurrently", () => {
  test("on each write route of openapi.yaml", () => {
    const { paths } = parseYaml(readFileSync(path.join(SERVER_DIRECTORY, "openapi.yaml"), "utf8"));
    const writeRoutes = Object.entries(paths)
      .flatMap(([pathTemplate, operations]) =>
        Object.keys(operations).map((method) => `${method.toUpperCase()} ${pathTemplate}`),
      )
      .filter((route) => !/^(GET|HEAD) /.test(route));

    expect(WRITE_CASES.map(({ route }) => route).sort()).toEqual(writeRoutes.sort());
  });

  test.each(WRITE_CASES)("on $route", async ({ route, buildRequest, expectedChanges }) => {
    const record = await fixture.createRecord({ tagNumber: "T-1" });

    const { responses, changes } = await repeatWrite({ route, ...(await buildRequest(fixture, record.id)) });

    expect(responses[0].status).toBeLessThan(300);
    expect(responses).toEqual(Array(REQUEST_COUNT).fill(responses[0]));
    expect(changes).toEqual(expectedChanges);
  });

  test("with an authorization code, which OAuth accepts only once", async () => {
    const { responses, changes } = await repeatWrite({
      route: "POST /auth/token",
      body: await requestCodeGrant({ serverUrl: fixture.server.url, account: ACCOUNTS.responder }),
    });

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(REQUEST_COUNT - 1).fill(400),
    ]);
    expect(changes).toEqual({ accounts_devicesession: 1 });
  });
});
