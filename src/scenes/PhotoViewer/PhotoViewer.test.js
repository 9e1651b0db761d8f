import { act, screen } from "@testing-library/react-native";

import { buildRecord } from "../../../dev/testing/builders";
import { buildCapture, buildPhoto } from "../../../dev/testing/photoScenarios";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import PhotoViewer from ".";

const { id: recordId } = buildRecord();
const photos = ["ECG", "Wound"].map((caption) => buildPhoto({ recordId, caption }));

/** The server initially lacks the images, so the first download fails. */
async function renderViewer(photo) {
  const records = [buildRecord({ id: recordId, photos })];
  const scene = await renderScene(PhotoViewer, { records, params: { recordId, photoId: photo.id } });
  await screen.findByText("Photo could not be loaded");
  photos.forEach(({ id }) => scene.server.addImage(id, buildCapture().image.bytes));
  return scene;
}

test("retries a failed download", async () => {
  await renderViewer(photos[0]);

  await pressButton("Retry");

  expect(await screen.findByRole("img", { name: "ECG" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
});

test("steps to the next photo", async () => {
  await renderViewer(photos[0]);

  await pressButton("Next");

  expect(await screen.findByRole("img", { name: "Wound" })).toBeOnTheScreen();
  expect(screen.getByText("Photo 2 of 2")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("explains that a photo needs a signal", async () => {
  const { server } = await renderViewer(photos[0]);
  server.setMode("offline");

  await pressButton("Next");

  expect(await screen.findByText("Photo not downloaded")).toBeOnTheScreen();
});

test("shows why a photo was not sent, and links to the sync queue", async () => {
  const scene = await renderViewer(photos[1]);
  scene.server.setMode("forbidden");
  await act(() => scene.session.stores.records.getState().addPhoto(recordId, buildCapture()));
  await runSync(scene);

  await pressButton("Next");
  expect(await screen.findByText(/do not have permission/)).toBeOnTheScreen();
  await pressButton("Open sync queue");

  expect(scene.getCurrentRoute().name).toBe("SyncQueue");
});
