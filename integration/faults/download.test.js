import { randomUUID } from "node:crypto";

import { buildJpegCapture } from "../support/buildJpegCapture";
import { ACCOUNTS } from "../support/directory";
import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";
import {
  buildHtmlResponse,
  holdResponses,
  interceptRequests,
  isFeedRequest,
  isWriteRequest,
} from "./support/interceptors";
import { setUpFixture } from "./support/setUpFixture";
import { reconnectAndUpload, waitForItemErrors, waitUntilLoaded } from "./support/waits";

const FIRST_PAGE_SIZE = 100;

const fixture = setUpFixture("download");

/** Creates one record per id in one transaction. Each id is also that write's idempotency key. */
function createRecords(recordIds) {
  const { api, incidentId } = fixture;
  const writes = recordIds.map((id) => ({ idempotencyKey: id, record: { id, incidentId, version: 0 } }));
  return api.sendRequest("POST", "/records/batch", writes);
}

async function countBlockedTransactions() {
  const [[blockedCount]] = await fixture.database.runStatement(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return blockedCount;
}

/** Starts the creation of `recordId`, suspends it at its insert into `table`, and resolves with its resume function. */
async function suspendCreation(recordId, { table, column }) {
  await fixture.database.runStatement(`
    CREATE OR REPLACE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NEW; END';
    CREATE TRIGGER suspend_insert AFTER INSERT ON ${table}
      FOR EACH ROW WHEN (NEW.${column} = '${recordId}') EXECUTE FUNCTION wait_for_lock();
    SELECT pg_advisory_lock(1)`);
  const creation = createRecords([recordId]);
  await waitForValue(countBlockedTransactions, 1);
  return () => Promise.all([creation, fixture.database.runStatement("SELECT pg_advisory_unlock(1)")]);
}

test.each([
  ["before", { table: "core_idempotencyresult", column: "key" }],
  ["after", { table: "records_trackingrecord", column: "id" }],
])(
  "transactions commit out of start order during a paged download: the first stalls %s its revision",
  async (_position, insert) => {
    const recordIds = Array.from({ length: FIRST_PAGE_SIZE + 3 }, () => randomUUID());
    const [slowId, fastId, secondPageId, ...firstPageIds] = recordIds;
    await createRecords(firstPageIds);
    await createRecords([secondPageId]);
    const phone = await fixture.signInPhone();
    const heldFirstPage = holdResponses(phone, isFeedRequest);
    await phone.openIncident(fixture.incidentId);
    const releaseFirstPage = await heldFirstPage;

    const resumeSlowCreation = await suspendCreation(slowId, insert);
    let isFastCommitted = false;
    const fastCreation = createRecords([fastId]).then(() => (isFastCommitted = true));
    await waitForValue(async () => isFastCommitted || (await countBlockedTransactions()) === 2, true);
    releaseFirstPage();
    await waitForValue(() => phone.getView(secondPageId)?.id, secondPageId);
    expect(phone.getView(slowId)).toBeUndefined();
    await Promise.all([resumeSlowCreation(), fastCreation]);
    await phone.syncNow();

    expect([...phone.getRecordsState().recordsById.keys()].sort()).toEqual(recordIds.sort());
  },
);

test("a record moves to another unit while the first has a queued event", async () => {
  const { facilityId, unitIdsByName } = fixture;
  const responder = await fixture.openPhone();
  const recordId = await responder.createRecord({ tagNumber: "T-1" });
  await responder.addPhoto(recordId, buildJpegCapture());
  await responder.changeStatus(recordId, {
    to: "awaiting_transport",
    facilityId,
    unitId: unitIdsByName["Medic 1"],
  });
  await waitForEmptyOutbox(responder);
  const crew = await fixture.openPhone({ account: ACCOUNTS.transport });
  await crew.loadImage({ recordId, photoId: crew.getView(recordId).photos[0].id, variant: "file" });
  expect(crew.adapters.files.getAllPaths()).toHaveLength(1);

  crew.setConnected(false);
  await crew.changeStatus(recordId, { to: "in_transport" });
  await responder.assignUnit(recordId, unitIdsByName["Medic 2"]);
  await waitForEmptyOutbox(responder);
  crew.setConnected(true);

  await waitForValue(() => crew.getView(recordId), undefined);
  await waitForValue(crew.adapters.files.getAllPaths, []);
  await waitForItemErrors(crew, ["permission_denied"]);
  await waitForValue(() => crew.getAlerts().some(({ errorCode }) => errorCode === "permission_denied"), true);
  expect(await fixture.listRecords()).toMatchObject([
    { status: "awaiting_transport", unitId: unitIdsByName["Medic 2"] },
  ]);
});

describe("a download echoes a record that was just deleted locally", () => {
  let phone;
  let recordId;

  async function editOnServer() {
    await fixture.api.sendRequest("PUT", `/records/${recordId}`, {
      incidentId: fixture.incidentId,
      version: 1,
      notes: "Echo",
    });
  }

  /** Deletes the record, and returns a spy that is called whenever the phone shows it again. */
  async function deleteRecord() {
    const onReappear = jest.fn();
    await phone.deleteRecord(recordId);
    phone.session.stores.records.subscribe(({ recordsById }) => recordsById.has(recordId) && onReappear());
    return onReappear;
  }

  async function expectDeletedEverywhere() {
    phone.setConnected(false);
    await phone.restartApp();
    await waitUntilLoaded(phone);
    expect(phone.getView(recordId)).toBeUndefined();
    expect(await fixture.listRecords()).toHaveLength(0);
  }

  beforeEach(async () => {
    recordId = (await fixture.createRecord()).id;
    phone = await fixture.openPhone({ account: ACCOUNTS.supervisor });
  });

  test("before the deletion uploads", async () => {
    interceptRequests(phone, isWriteRequest, () => null);
    const onReappear = await deleteRecord();

    await editOnServer();
    await phone.syncNow();
    await reconnectAndUpload(phone);

    expect(onReappear).not.toHaveBeenCalled();
    await expectDeletedEverywhere();
  });

  test("after the deletion is acknowledged", async () => {
    phone.link.setConnected(false);
    await editOnServer();
    const heldEcho = holdResponses(phone, isFeedRequest);
    const download = phone.syncNow();
    const releaseEcho = await heldEcho;
    const onReappear = await deleteRecord();
    await waitForEmptyOutbox(phone);

    releaseEcho();
    await download;

    expect(onReappear).not.toHaveBeenCalled();
    await expectDeletedEverywhere();
  });
});

async function truncateResponse(_request, getResponse) {
  const { status, body } = await getResponse();
  return { status, headers: { "Content-Type": "application/json" }, body: body.subarray(0, -1) };
}

function redirectToPortal({ path }) {
  return path === "/portal" ? buildHtmlResponse(200) : { status: 302, headers: { Location: "/portal" } };
}

test.each([
  ["200 HTML", () => buildHtmlResponse(200)],
  ["a redirect", redirectToPortal],
  ["truncated JSON", truncateResponse],
])("a captive portal returns %s", async (_description, getPortalResponse) => {
  const phone = await fixture.openPhone({ account: ACCOUNTS.supervisor });
  const { cursor } = await fixture.api.sendRequest("GET", `/incidents/${fixture.incidentId}/records`);
  phone.setConnected(false);
  const localId = await phone.createRecord({});
  const remoteRecord = await fixture.createRecord();
  const [{ id, payload }] = phone.getItems();
  const sentCursors = [];
  interceptRequests(
    phone,
    () => true,
    (request, getResponse) => {
      if (isFeedRequest(request))
        sentCursors.push(new URL(request.url, phone.link.url).searchParams.get("since"));
      return getPortalResponse(request, getResponse);
    },
  );
  phone.setConnected(true);

  await phone.syncNow();
  await phone.restartApp();
  await phone.syncNow();

  expect(phone.getItems()).toMatchObject([{ id, payload, state: "queued", lastError: "network" }]);
  expect([...new Set(sentCursors)]).toEqual([cursor]);
  await reconnectAndUpload(phone);
  expect(phone.getView(remoteRecord.id)).toBeDefined();
  expect(await fixture.listRecords()).toMatchObject([{ id: remoteRecord.id }, { id: localId, version: 1 }]);
});
