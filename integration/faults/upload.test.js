import { isPossibleDuplicate, planMerge } from "~/domain/duplicates";
import errorMessages from "~/i18n/en/errors.json";

import { buildJpegCapture } from "../support/buildJpegCapture";
import { ACCOUNTS } from "../support/directory";
import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";
import { interceptRequests, isWriteRequest, waitForever } from "./support/interceptors";
import { setUpFixture } from "./support/setUpFixture";
import { reconnectAndUpload, waitForItemErrors } from "./support/waits";

const FAILING_NOTES = "Violates a database constraint";

const fixture = setUpFixture("upload");

beforeAll(() =>
  fixture.database.runStatement(`ALTER TABLE records_trackingrecord ADD CHECK (notes <> '${FAILING_NOTES}')`),
);

test("the server commits a PUT, the response is lost, the user edits again", async () => {
  const { id } = await fixture.createRecord();
  const phone = await fixture.openPhone();
  const syncStates = new Set();
  phone.session.stores.records.subscribe(() => syncStates.add(phone.getView(id).syncState));
  interceptRequests(phone, isWriteRequest, (_request, getResponse) => getResponse().then(() => null));
  await phone.editRecord(id, { firstName: "Luis" });
  await waitForItemErrors(phone, ["network"]);
  expect(await fixture.listRecords()).toMatchObject([{ firstName: "Luis", version: 2 }]);

  await phone.editRecord(id, { lastName: "Ortega" });
  await reconnectAndUpload(phone);

  const expectedRecord = { firstName: "Luis", lastName: "Ortega", version: 3 };
  expect(await fixture.listRecords()).toMatchObject([expectedRecord]);
  expect(phone.getView(id)).toMatchObject({ ...expectedRecord, syncState: "synced" });
  expect(syncStates).not.toContain("conflict");
});

test("the user edits while that record's upload is in flight", async () => {
  const { id } = await fixture.createRecord();
  const phone = await fixture.openPhone();
  const responseReleases = [];
  interceptRequests(phone, isWriteRequest, async (_request, getResponse) => {
    const response = await getResponse();
    await new Promise((resolve) => responseReleases.push(resolve));
    return response;
  });
  await phone.editRecord(id, { notes: "First" });
  await waitForValue(() => responseReleases.length, 1);

  await phone.editRecord(id, { notes: "Second" });
  responseReleases[0]();
  await waitForValue(() => responseReleases.length, 2);

  expect(phone.getView(id)).toMatchObject({ notes: "Second", syncState: "queued" });
  responseReleases[1]();
  await waitForEmptyOutbox(phone);
  expect(phone.getView(id)).toMatchObject({ notes: "Second", syncState: "synced" });
  expect(await fixture.listRecords()).toMatchObject([{ notes: "Second", version: 3 }]);
});

test("two offline phones create the same tag, each with a photo", async () => {
  const phones = [await fixture.openPhone(), await fixture.openPhone({ account: ACCOUNTS.responder2 })];
  const recordIds = [];
  for (const phone of phones) {
    phone.setConnected(false);
    recordIds.push(await phone.createRecord({ tagNumber: "T-1" }));
    await phone.addPhoto(recordIds.at(-1), buildJpegCapture(phone.account.username));
  }

  for (const phone of phones) await reconnectAndUpload(phone);

  const holder = {
    id: recordIds[0],
    tagNumber: "T-1",
    status: "registered",
    photos: [{ caption: "responder" }],
  };
  const duplicate = { id: recordIds[1], duplicateTagNumber: "T-1", photos: [{ caption: "responder2" }] };
  expect(await fixture.listRecords()).toMatchObject([holder, { ...duplicate, status: "registered" }]);

  const [phone] = phones;
  await phone.syncNow();
  expect(isPossibleDuplicate(phone.getRecordsState().recordsById, phone.getView(duplicate.id))).toBe(true);
  await phone.mergeDuplicate(planMerge(...recordIds.map(phone.getView)), {});
  await waitForEmptyOutbox(phone);
  expect(await fixture.listRecords()).toMatchObject([holder, { ...duplicate, status: "discharged" }]);
});

test.each([
  [400, "validation_error", { vitals: { sbp: 120, dbp: 150 } }],
  [413, "payload_too_large", { notes: "x".repeat(2_200_000) }],
  [500, "server_error", { notes: FAILING_NOTES }],
])("one of 20 queued records gets a persistent %d", async (_status, expectedError, fields) => {
  const phone = await fixture.openPhone();
  phone.setConnected(false);
  const recordIds = [];
  for (let index = 0; index < 20; index++)
    recordIds.push(await phone.createRecord(index === 7 ? fields : {}));
  const [failingId] = recordIds.splice(7, 1);
  const remoteRecord = await fixture.createRecord();

  phone.setConnected(true);

  await waitForItemErrors(phone, [expectedError]);
  await waitForValue(() => phone.getView(remoteRecord.id)?.syncState, "synced");
  expect(phone.getItems()[0].recordId).toBe(failingId);
  expect(errorMessages).toHaveProperty(expectedError);
  const serverIds = (await fixture.listRecords()).map(({ id }) => id);
  expect(serverIds.sort()).toEqual([...recordIds, remoteRecord.id].sort());
});

test("NetInfo reports offline while the server answers", async () => {
  const phone = await fixture.openPhone();
  phone.setConnected(false);
  const id = await phone.createRecord({});
  await waitForItemErrors(phone, ["network"]);

  // A successful read would also start the upload, so only writes get an answer.
  interceptRequests(phone, (request) => !isWriteRequest(request), waitForever);

  await waitForEmptyOutbox(phone);
  expect(phone.adapters.connectivity.isConnected()).toBe(false);
  expect(await fixture.listRecords()).toMatchObject([{ id }]);
});
