import { openUserDatabase } from "~/db/openUserDatabase";

import { waitForValue } from "../support/waitForValue";
import * as appFlows from "./appFlows";
import { revokeDevice, runFacilityDeskFlows, runSupervisorFlows } from "./consoleFlows";
import { findMarkers } from "./findMarkers";
import { buildMarkedCapture, buildMarkedPatient, markTag } from "./markers";
import { collectSources, readPhoneStorage } from "./sources";
import { startDeployment } from "./startDeployment";
import { runFailingReminderTask } from "./workerFlows";

/** Each pattern shows that its source recorded the flows. */
const EXPECTED_PATTERNS_BY_SOURCE = {
  "phone databases": [/CREATE TABLE outbox/, /queued/],
  "phone files": [/\.file/, /\.thumbnail/],
  "phone key stores": [/dataKey\./, /refreshToken/],
  "server log": [/IntegrityError/, /" 400/, /" 403/, /" 409/, /POST \/console\/search/],
  "worker log": [/IntegrityError/],
  "requested URLs": [/GET \/changes/, /POST \/photos/, /POST \/console\/search/, /hics-254/],
  "redirects and URL headers": [/location: tagtrail:/i, /content-disposition: attachment/i],
  email: [/An incoming patient needs your reply/],
  "Redis traffic": [/PUBLISH/, /send_reminders/],
  "push signals": [/"incidentIds":\["/],
  "console socket messages": [/changed/],
  "metadata of stored photos": [/JFIF/],
};

const teardowns = [];
const phones = {};
const snapshots = [];
let deployment;
let incidentId;
let csvBytes;
let contentsBySource;

beforeAll(async () => {
  deployment = await startDeployment((teardown) => teardowns.push(teardown));
  for (const username of ["responder", "supervisor", "crew", "receiver"]) {
    phones[username] = await deployment.openPhone(username);
  }
  incidentId = await appFlows.startIncident(phones);
  const recordId = await registerPatientOffline(phones.responder);
  await runAppFlows(recordId);
  csvBytes = await runSupervisorFlows(deployment, { incidentId, recordId });
  await runFacilityDeskFlows(deployment);
  await revokeWithUnsentItems(phones.responder);
  await phones.supervisor.closeIncident(incidentId);
  await appFlows.syncPhones(phones.supervisor, phones.crew, phones.receiver);

  snapshots.push(...(await Promise.all(Object.values(phones).map(readPhoneStorage))));
  contentsBySource = collectSources(deployment, snapshots);
});

afterAll(async () => {
  while (teardowns.length > 0) await teardowns.pop()();
});

async function registerPatientOffline(phone) {
  phone.setConnected(false);
  const recordId = await appFlows.registerPatient(phone);
  snapshots.push(await readPhoneStorage(phone));
  phone.setConnected(true);
  await phone.restartApp();
  return recordId;
}

async function runAppFlows(recordId) {
  const notifyFacility = async () => ({
    recordId,
    notificationId: await appFlows.notifyFacility(phones, recordId),
  });
  await appFlows.downloadPhoto(phones.supervisor, recordId);
  await appFlows.resolveVersionConflict(phones, recordId);
  await appFlows.mergeDuplicateTag(phones);
  await appFlows.deleteRecord(phones.responder);
  await appFlows.causeUploadErrors(phones, deployment);
  await appFlows.divertPatient(phones, await notifyFacility());
  await appFlows.transportPatient(phones, await notifyFacility());
  await appFlows.confirmWalkIn(phones, incidentId);
  await appFlows.notifyFacility(phones, await phones.responder.createRecord(buildMarkedPatient(5)));
  await runFailingReminderTask(deployment);
}

async function revokeWithUnsentItems(phone) {
  await appFlows.syncPhones(phone);
  phone.setConnected(false);
  await phone.addPhoto(await phone.createRecord(buildMarkedPatient(7)), buildMarkedCapture());
  await revokeDevice(deployment, phone.account.username);
  phone.setConnected(true);
  await waitForValue(() => phone.getAuthState().signInError, "sessionEnded");
}

describe.each(Object.entries(EXPECTED_PATTERNS_BY_SOURCE))("%s", (sourceName, expectedPatterns) => {
  test("recorded the flows", () => {
    const text = contentsBySource[sourceName].map((content) => Buffer.from(content)).join("\n");

    expect(expectedPatterns.filter((pattern) => !pattern.test(text))).toEqual([]);
  });

  test("no marker appears", () => {
    expect(findMarkers(contentsBySource[sourceName])).toEqual([]);
  });
});

test("a revoked device keeps only its unsent record and photo", async () => {
  const { adapters, getDirectory } = phones.responder;
  const database = await openUserDatabase({ adapters, userId: getDirectory().user.id });

  const items = await database.runQuery(({ outbox }) => outbox.getItems());

  expect(items.map(({ entity }) => entity)).toEqual(["record", "photo"]);
  expect(adapters.files.getAllPaths()).toEqual([
    ...Array(2).fill(expect.stringContaining(items[0].recordId)),
    expect.stringMatching(/^unsent\/[\w-]+\.2$/),
  ]);
  expect(await database.runQuery(({ records }) => records.getIncidentRecordIds(incidentId))).toEqual([]);
  expect(await database.runQuery(({ values }) => values.getValues())).toEqual({});
});

describe("positive controls", () => {
  test("the CSV export has markers", () => {
    expect(findMarkers([csvBytes])).not.toEqual([]);
  });

  test("a tag in a URL is found in the requested URLs and the server log", async () => {
    await fetch(`${deployment.httpProxy.url}/health?tag=${markTag(1)}`);
    await waitForValue(() => deployment.server.readLog().includes("/health?tag="), true);

    const leakingSources = Object.entries(collectSources(deployment, snapshots))
      .filter(([, contents]) => findMarkers(contents).length > 0)
      .map(([sourceName]) => sourceName);

    expect(leakingSources).toEqual(["server log", "requested URLs"]);
  });
});
