import { buildRecord } from "../../../dev/testing/builders";
import {
  holdNextResponse,
  isWriteRequest,
  openSyncedDevice,
  rejectRequests,
  restartDevice,
  startServerAndDevice,
  waitUntil,
} from "../../../dev/testing/devices";
import { buildCapture, isPhotoUpload } from "../../../dev/testing/photoScenarios";

const record = buildRecord();

async function queuePhotos(...captions) {
  const { server, device } = await startServerAndDevice({ records: [record] });
  for (const caption of captions) await device.addPhoto(record.id, buildCapture(caption));
  return { server, device };
}

const getUploadStates = (device) =>
  Object.fromEntries(device.getView(record.id).photos.map((photo) => [photo.caption, photo.uploadState]));

test("uploads a photo after its record's creation, also after a restart", async () => {
  const { server, device } = await startServerAndDevice();
  const recordId = await device.createRecord({ tagNumber: "T-1" });
  const capture = buildCapture(' ECG "V1–V4" ');
  await device.addPhoto(recordId, capture);

  await (await restartDevice(server, device)).syncNow();

  const [creation, upload] = server.requests.filter(isWriteRequest);
  expect(creation.path).toBe(`/records/${recordId}`);
  expect(upload.body).toMatchObject({
    recordId,
    caption: 'ECG "V1–V4"',
    file: Buffer.from(capture.image.bytes),
  });
});

test("keeps a photo pending while offline", async () => {
  const { server, device } = await queuePhotos("ECG");
  server.setMode("offline");

  await device.syncNow();

  expect(getUploadStates(device)).toEqual({ ECG: "pending" });
});

test("keeps an acknowledged photo in the view while the feed fails", async () => {
  const { server, device } = await queuePhotos("ECG");
  rejectRequests(server, (request) => !isPhotoUpload(request), { status: 500, code: "server_error" });

  await device.syncNow();

  expect(getUploadStates(device)).toEqual({ ECG: "uploaded" });
});

test("stores one photo when the response is lost", async () => {
  const { server, device } = await queuePhotos("ECG");
  server.setMode("loseResponses");
  await device.syncNow();

  server.setMode("normal");
  await device.syncNow();

  expect(server.getRecord(record.id).photos).toHaveLength(1);
  expect(device.getView(record.id).photos).toMatchObject([{ uploadState: "uploaded" }]);
});

test.each([
  [400, "invalid_image"],
  [403, "permission_denied"],
  [413, "payload_too_large"],
  [500, "server_error"],
])("status %i fails only that photo, until a retry succeeds", async (status, code) => {
  const { server, device } = await queuePhotos("ECG", "Wound");
  rejectRequests(server, ({ body }) => body?.caption === "ECG", { status, code });
  await device.syncNow();
  expect(getUploadStates(device)).toEqual({ ECG: "failed", Wound: "uploaded" });

  server.setInterceptor(null);
  await device.retryItem(device.getItems()[0].id);
  await device.syncNow();

  expect(getUploadStates(device)).toEqual({ ECG: "uploaded", Wound: "uploaded" });
});

test.each([
  ["missing", (files, path) => files.deleteFile(path)],
  ["truncated", (files, path) => files.writeFile(path, new Uint8Array(3))],
])("a %s file fails only its photo", async (_description, corruptFile) => {
  const { device } = await queuePhotos("ECG", "Wound");
  const { files } = device.adapters;
  await corruptFile(files, files.getAllPaths()[0]);

  await device.syncNow();

  expect(getUploadStates(device)).toEqual({ ECG: "failed", Wound: "uploaded" });
  expect(device.getSyncState()).toMatchObject({
    localError: null,
    items: [{ state: "failed", lastError: "photo_missing" }],
  });
});

test("uploads one photo at a time, and other writes meanwhile", async () => {
  const { server, device } = await startServerAndDevice();
  const recordIds = await Promise.all([{}, {}, {}].map((fields) => device.createRecord(fields)));
  for (const recordId of recordIds) await device.addPhoto(recordId, buildCapture());
  const heldResponse = holdNextResponse(server, isPhotoUpload);
  device.session.start();
  await heldResponse;

  const urgentId = await device.createRecord({ triage: "immediate" });
  await waitUntil(() => device.getView(urgentId).syncState === "synced");

  expect(server.requests.filter(isPhotoUpload)).toHaveLength(1);
});

test("uploads the photos of two offline devices that created the same tag", async () => {
  const { server, device } = await startServerAndDevice();
  const devices = [device, await openSyncedDevice(server)];
  for (const { addPhoto, createRecord } of devices) {
    await addPhoto(await createRecord({ tagNumber: "T-1" }), buildCapture());
  }

  for (const { syncNow } of devices) await syncNow();

  expect(server.getRecords().map(({ photos }) => photos.length)).toEqual([1, 1]);
});
