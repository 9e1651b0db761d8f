import { NetworkError } from "~/network/errors";

import { buildRecord, buildUser } from "../../../dev/testing/builders";
import {
  holdNextResponse,
  openSyncedDevice,
  restartDevice,
  startServerAndDevice,
  waitUntil,
} from "../../../dev/testing/devices";
import { buildCapture, isPhotoDownload } from "../../../dev/testing/photoScenarios";

const record = buildRecord();
const capture = buildCapture();

async function queuePhoto() {
  const { server, device } = await startServerAndDevice({ records: [record] });
  await device.addPhoto(record.id, capture);
  const key = { recordId: record.id, photoId: device.getView(record.id).photos[0].id, variant: "file" };
  return { server, device, key, files: device.adapters.files };
}

/** Returns a second device, whose record lists a photo that it has not downloaded. */
async function openViewingDevice() {
  const { server, device: uploadingDevice, key } = await queuePhoto();
  await uploadingDevice.syncNow();
  const refreshAccessToken = async () => server.addUser(buildUser()).access_token;
  const device = await openSyncedDevice(server, { refreshAccessToken });
  return { server, device, key, files: device.adapters.files };
}

test("stores both images encrypted, under the user's directory", async () => {
  const { device, key, files } = await queuePhoto();

  const contents = await Promise.all(files.getAllPaths().map(files.readFile));

  expect(await files.listFileNames(`photos/${buildUser().id}`)).toHaveLength(2);
  expect(Buffer.concat(contents).includes("image")).toBe(false);
  expect(await device.loadImage(key)).toEqual(capture.image.bytes);
});

test("leaves no file and no item when the disk fills during a save", async () => {
  const { device } = await startServerAndDevice({ records: [record] });
  const { files } = device.adapters;
  files.writeFile = jest.fn().mockImplementationOnce(files.writeFile).mockRejectedValue(new Error("ENOSPC"));

  await expect(device.addPhoto(record.id, capture)).rejects.toThrow("ENOSPC");

  expect(files.getAllPaths()).toEqual([]);
  expect(device.getItems()).toEqual([]);
});

test("downloads another device's photo once, with a refreshed token, and then reads it offline", async () => {
  const { server, device, key } = await openViewingDevice();
  server.expireAccessTokens();
  await device.loadImage(key);

  server.setMode("offline");

  expect(await device.loadImage(key)).toEqual(capture.image.bytes);
});

test.each([
  ["a captive portal's page", (server) => server.setMode("captivePortal")],
  ["a truncated image", (server, { photoId }) => server.addImage(photoId, capture.image.bytes.slice(0, -3))],
])("does not cache %s", async (_description, injectFault) => {
  const { server, device, key, files } = await openViewingDevice();
  injectFault(server, key);

  await expect(device.loadImage(key)).rejects.toThrow(NetworkError);

  expect(files.getAllPaths()).toEqual([]);
});

test("deletes the cached and the in-flight images of a record that leaves the device", async () => {
  const { server, device, key, files } = await openViewingDevice();
  await device.loadImage({ ...key, variant: "thumbnail" });
  const heldResponse = holdNextResponse(server, isPhotoDownload);
  const download = device.loadImage(key);
  const releaseResponse = await heldResponse;

  server.removeRecord(record.id);
  await device.syncNow();
  await waitUntil(() => files.getAllPaths().length === 0);
  releaseResponse();
  await download;

  expect(files.getAllPaths()).toEqual([]);
});

test("deletes only the files of a discarded photo", async () => {
  const { device, key, files } = await queuePhoto();
  await device.addPhoto(record.id, capture);

  await device.discardItem(device.getItems()[1].id);
  await waitUntil(() => files.getAllPaths().length === 2);

  expect(await device.loadImage(key)).toEqual(capture.image.bytes);
});

test("deletes temporary and unreferenced files at startup", async () => {
  const { server, device, files } = await queuePhoto();
  const expectedPaths = files.getAllPaths();
  await files.writeFile(`photos/${buildUser().id}/${record.id}.uncommitted.file`, new Uint8Array(1));
  const deleteTemporaryFiles = jest.spyOn(device.adapters.imageCompression, "deleteTemporaryFiles");

  await restartDevice(server, device);
  await waitUntil(() => files.getAllPaths().length === expectedPaths.length);

  expect(files.getAllPaths()).toEqual(expectedPaths);
  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test("sign-out retains only unsent photos, which upload when the user returns", async () => {
  const { server, device, files } = await queuePhoto();
  await device.syncNow();
  await device.addPhoto(record.id, capture);

  await device.session.close({ erase: true });
  expect(files.getAllPaths()).toHaveLength(2);
  const returnedDevice = await openSyncedDevice(server, { adapters: device.adapters });
  await returnedDevice.session.close({ erase: true });

  expect(server.getRecord(record.id).photos).toHaveLength(2);
  expect(files.getAllPaths()).toEqual([]);
});
