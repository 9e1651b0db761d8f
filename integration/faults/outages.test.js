// Each test interrupts one service while two phones write. Nobody taps "Retry now".
/* eslint jest/expect-expect: ["warn", { assertFunctionNames: ["expect*"] }] */
import { openApiSession } from "../../dev/launcher/apiSession.mjs";
import { openBoardSocket, signInToConsole } from "../support/consoleClient";
import { createTestDatabase } from "../support/createTestDatabase";
import { ACCOUNTS, DIRECTORY, FACILITY_EMAIL } from "../support/directory";
import { holdRequest } from "../support/holdRequest";
import { openPhone } from "../support/openPhone";
import { startServer } from "../support/startServer";
import { startSmtpServer } from "../support/startSmtpServer";
import { startTcpProxy } from "../support/startTcpProxy";
import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";
import { runPython } from "./support/runPython";
import { startWriteLoad } from "./support/startWriteLoad";

const DEFAULT_REDIS_PORT = 6379;

let env;
let databaseProxy;
let redisProxy;
let smtpServer;
let server;
let api;
let phones = [];
let incidentId;
let load;

beforeAll(async () => {
  const directEnv = createTestDatabase({ suiteName: "outages", ...DIRECTORY });
  const redisUrl = new URL(directEnv.REDIS_URL);
  databaseProxy = await startTcpProxy(await getDatabaseAddress(directEnv));
  redisProxy = await startTcpProxy({ host: redisUrl.hostname, port: redisUrl.port || DEFAULT_REDIS_PORT });
  smtpServer = await startSmtpServer();
  env = {
    ...directEnv,
    DATABASE_URL: databaseProxy.rewriteUrl(directEnv.DATABASE_URL),
    REDIS_URL: redisProxy.rewriteUrl(directEnv.REDIS_URL),
    EMAIL_URL: smtpServer.url,
  };
  server = await startServer(env);
  api = await openApiSession({ serverUrl: server.url, account: ACCOUNTS.supervisor });
  phones = await Promise.all(
    [ACCOUNTS.responder, ACCOUNTS.responder2].map((account) => openPhone({ serverUrl: server.url, account })),
  );
});

beforeEach(async () => {
  ({ id: incidentId } = await api.createIncident({ name: "Outage" }));
  await Promise.all(phones.map((phone) => phone.openIncident(incidentId)));
  load = startWriteLoad(phones);
  await load.waitForProgress();
});

afterEach(() => load?.stop());

afterAll(async () => {
  await Promise.all([server?.stop(), smtpServer?.stop(), ...phones.map((phone) => phone.close())]);
  databaseProxy?.stop();
  redisProxy?.stop();
});

test("the server process is killed: no write is lost, and uploads resume with its replacement", async () => {
  await server.kill();
  await waitForFailedUpload();
  await server.restart();

  await expectRecoveryWithoutLoss();
});

test("PostgreSQL cuts and refuses connections: no write is lost, and the same process resumes", async () => {
  databaseProxy.stop();
  await waitForFailedUpload();
  await waitForLog("error connecting in");
  await databaseProxy.resume();

  await expectRecoveryWithoutLoss();
});

test("Redis is down: uploads and downloads continue, and change events resume afterwards", async () => {
  const cookie = await signInToConsole({ serverUrl: server.url, account: ACCOUNTS.supervisor });

  redisProxy.stop();
  await waitForLog("Redis is unavailable");
  await expectRecoveryWithoutLoss();
  await redisProxy.resume();

  (await openBoardSocket({ serverUrl: server.url, cookie, incidentId })).close();
  const heldRequest = await holdRequest({
    serverUrl: server.url,
    api,
    path: `/incidents/${incidentId}/records`,
  });
  const { id } = await api.createRecord({ incidentId, kind: "patient" });
  expect(await heldRequest.readResponse()).toMatchObject({ status: 200, body: { records: [{ id }] } });
});

test("SMTP is down: writes continue, and the next run of the job sends the reminder", async () => {
  const otherIncident = await api.createIncident({ name: "Unanswered notification" });
  const record = await api.createRecord({ incidentId: otherIncident.id, kind: "patient" });
  const [facility] = await api.listFacilities();

  await smtpServer.stop();
  await api.sendNotification({ recordId: record.id, facilityId: facility.id });
  await sendOverdueReminders();
  await expectRecoveryWithoutLoss();
  smtpServer = await startSmtpServer({ port: Number(new URL(smtpServer.url).port) });
  await sendOverdueReminders();

  expect(smtpServer.messages).toMatchObject([{ recipients: [FACILITY_EMAIL] }]);
});

/** Expects new writes to be acknowledged, and the server and each phone to hold every save exactly once. */
async function expectRecoveryWithoutLoss() {
  await load.waitForProgress();
  const expectedRecords = sortById(await load.stop());

  for (const phone of phones) await waitForEmptyOutbox(phone);
  const serverRecords = sortById(await api.listRecords(incidentId));
  expect(serverRecords).toMatchObject(expectedRecords);

  const getRevisions = (records) => sortById(records).map(({ id, revision }) => `${id} at ${revision}`);
  for (const phone of phones) {
    await waitForValue(
      () => getRevisions(phone.getRecordsState().recordsById.values()),
      getRevisions(serverRecords),
    );
  }
}

function sortById(records) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

function waitForFailedUpload() {
  return waitForValue(
    () => phones.some((phone) => phone.getItems().some(({ lastError }) => lastError)),
    true,
  );
}

function waitForLog(text) {
  return waitForValue(() => server.readLog().includes(text), true);
}

/** Makes every notification overdue, and runs the job that Celery beat schedules each minute. */
function sendOverdueReminders() {
  return runPython(env, [
    "from tagtrail.records.tasks import send_reminders",
    "Notification.objects.update(delivered_at='2020-01-01T00:00Z')",
    "send_reminders()",
  ]);
}

/** Asks libpq, because a DATABASE_URL without a host means a socket directory that only libpq knows. */
async function getDatabaseAddress(directEnv) {
  const output = await runPython(directEnv, [
    "from django.db import connection",
    "connection.connect()",
    "print(connection.connection.info.host, connection.connection.info.port)",
  ]);
  const [host, port] = output.split(" ");
  return host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}
