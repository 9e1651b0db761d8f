import { NavigationContext } from "@react-navigation/native";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { createFakeCamera } from "../../../dev/fakes/createFakeCamera";
import { buildIncident, buildRecord } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import PhotoCapture from ".";

const record = buildRecord();

const renderCapture = (options) =>
  renderScene(PhotoCapture, { records: [record], params: { recordId: record.id }, ...options });
const findCaptionField = () => screen.findByLabelText("Caption (optional)");

async function takeCaptionedPhoto() {
  await pressButton("Take photo");
  await userEvent.type(await findCaptionField(), "ECG");
}

test("saves only the retaken photo, with the caption typed before the retake", async () => {
  const { server, getCurrentRoute } = await renderCapture();
  await takeCaptionedPhoto();

  await pressButton("Retake");
  await pressButton("Take photo");
  await pressButton("Save");

  await waitFor(() => expect(server.getRecord(record.id).photos).toMatchObject([{ caption: "ECG" }]));
  expect(getCurrentRoute().name).toBe("Incident");
});

test("ignores a second Save during the closing transition", async () => {
  const goBack = jest.fn();
  const isFocused = () => goBack.mock.calls.length === 0;
  const ClosingCapture = ({ navigation, route }) => (
    <NavigationContext value={{ ...navigation, goBack, isFocused }}>
      <PhotoCapture route={route} />
    </NavigationContext>
  );
  const { session } = await renderScene(ClosingCapture, {
    records: [record],
    params: { recordId: record.id },
  });
  await pressButton("Take photo");
  await pressButton("Save");
  await waitFor(() => expect(goBack).toHaveBeenCalled());

  await pressButton("Save");

  expect(session.stores.records.getState().recordsById.get(record.id).photos).toHaveLength(1);
});

test("keeps the photo and its caption when the save fails", async () => {
  const { adapters } = await renderCapture();
  jest.spyOn(adapters.files, "writeFile").mockRejectedValue(new Error("ENOSPC"));
  await takeCaptionedPhoto();

  await pressButton("Save");

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(await findCaptionField()).toHaveDisplayValue("ECG");
});

test("asks before discarding an unsaved photo", async () => {
  await renderCapture();
  await takeCaptionedPhoto();

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("reports a failed capture", async () => {
  const { adapters } = await renderCapture();
  jest.spyOn(adapters.imageCompression, "compressPicture").mockRejectedValue(new Error("ENOSPC"));

  await pressButton("Take photo");

  expect(await screen.findByText("Photo not taken")).toBeOnTheScreen();
});

describe("after the camera fails to start", () => {
  beforeEach(async () => {
    const { adapters } = await renderCapture();
    await screen.findByRole("button", { name: "Take photo" });
    act(() => adapters.camera.viewfinderProps.onError());
  });

  test("disables Take photo", () => {
    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
  });

  test("enables Take photo on Retry", async () => {
    await pressButton("Retry");

    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  });
});

test("turns the torch on", async () => {
  const { adapters } = await renderCapture();

  await pressButton(/torch/i);

  expect(adapters.camera.viewfinderProps).toMatchObject({ mode: "photo", isTorchOn: true });
});

test("explains a blocked camera permission", async () => {
  await renderCapture({
    adapters: { ...createFakeAdapters(), camera: createFakeCamera({ permission: "blocked" }) },
  });

  expect(await screen.findByText(/uses the camera to add photos/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
});

describe.each([
  ["This incident is closed", (server) => server.addIncident(buildIncident({ status: "closed" }))],
  ["This record is no longer available", (server) => server.removeRecord(record.id)],
])("%j", (expectedTitle, changeServer) => {
  test("replaces the camera", async () => {
    const scene = await renderCapture();
    await screen.findByRole("button", { name: "Take photo" });

    changeServer(scene.server);
    await runSync(scene);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
  });

  test("replaces Save, and keeps the photo and its caption", async () => {
    const scene = await renderCapture();
    await takeCaptionedPhoto();

    changeServer(scene.server);
    await runSync(scene);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
    expect(await findCaptionField()).toHaveDisplayValue("ECG");
  });
});
