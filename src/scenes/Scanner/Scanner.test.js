import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { createFakeCamera } from "../../../dev/fakes/createFakeCamera";
import { buildIncident, buildRecord, buildUser } from "../../../dev/testing/builders";
import { buildDuplicatePair } from "../../../dev/testing/duplicateScenarios";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { scanBarcode } from "../../../dev/testing/scanBarcode";
import Scanner from ".";

const taggedRecord = buildRecord({ tagNumber: "T-1001" });
const untaggedRecord = buildRecord();

async function renderScanner({ permission, ...options } = {}) {
  const camera = createFakeCamera({ permission });
  const adapters = { ...createFakeAdapters(), camera };
  const { session, getCurrentRoute } = await renderScene(Scanner, {
    adapters,
    records: [taggedRecord, untaggedRecord],
    ...options,
  });
  return {
    ...adapters,
    getTag: ({ id }) => session.stores.records.getState().recordsById.get(id).tagNumber,
    getCurrentRoute,
  };
}

describe("tag mode", () => {
  test("opens the record that has the tag, and releases the camera", async () => {
    const { camera, haptics, getCurrentRoute } = await renderScanner();

    await scanBarcode(camera, " t-1001\n");

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: "RecordDetail",
        params: { recordId: taggedRecord.id },
      }),
    );
    expect(haptics.signals).toEqual(["success"]);
    expect(camera.viewfinderProps).toBeNull();
  });

  test("opens the editor with an unused tag, ignoring a misread", async () => {
    const { camera, getCurrentRoute } = await renderScanner();

    await scanBarcode(camera, "T-202", 2);
    await scanBarcode(camera, "T-2002");

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: "RecordEditor",
        params: { initialFields: { tagNumber: "T-2002" } },
      }),
    );
  });

  test.each([
    ["transport crew", { user: buildUser({ roles: ["transport"] }) }, /Ask a field responder/],
    ["a closed incident", { incident: buildIncident({ status: "closed" }) }, /incident is closed/],
  ])("reports an unused tag as not found for %s", async (_name, options, expectedMessage) => {
    const { camera } = await renderScanner(options);
    expect(screen.queryByRole("radio")).toBeNull();

    await scanBarcode(camera, "T-2002");

    expect(await screen.findByText("Tag T-2002 not found")).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ["https://tags.example/1", /web link/],
    ["7".repeat(65), /at most 64/],
    ["T-1\nT-2", /more than a tag number/],
  ])("refuses the payload %j", async (payload, expectedMessage) => {
    const { camera, haptics } = await renderScanner();

    await scanBarcode(camera, payload);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(haptics.signals).toEqual(["error"]);
  });
});

describe("tag mode with a recordId", () => {
  test("sets the tag of an untagged record", async () => {
    const { camera, getTag } = await renderScanner({ params: { recordId: untaggedRecord.id } });

    await scanBarcode(camera, "T-2002");

    await waitFor(() => expect(getTag(untaggedRecord)).toBe("T-2002"));
  });

  test("replaces a tag only after confirmation", async () => {
    const { camera, getTag } = await renderScanner({ params: { recordId: taggedRecord.id } });
    await scanBarcode(camera, "T-2002");
    await screen.findByText("Replace tag T-1001?");
    expect(getTag(taggedRecord)).toBe("T-1001");

    await pressButton("Replace with T-2002");

    await waitFor(() => expect(getTag(taggedRecord)).toBe("T-2002"));
  });

  test("refuses the tag of another record", async () => {
    const { camera, getTag } = await renderScanner({ params: { recordId: untaggedRecord.id } });

    await scanBarcode(camera, "T-1001");

    expect(await screen.findByText("Tag T-1001 is already used")).toBeOnTheScreen();
    expect(getTag(untaggedRecord)).toBeNull();
  });
});

test("keeps the last rapid triage entry visible beside an invalid barcode's warning", async () => {
  const { camera } = await renderScanner({ params: { mode: "rapid" } });
  await pressButton("No tag");
  await pressButton(/Immediate/);
  await screen.findByText(/saved as Immediate/);

  await scanBarcode(camera, "https://tags.example/1");

  expect(screen.getByText(/web link/)).toBeOnTheScreen();
  expect(screen.getByText(/saved as Immediate/)).toBeOnTheScreen();
});

test("ignores a tag, without vibrating, while the guide is open for another", async () => {
  const { camera, haptics } = await renderScanner({ params: { mode: "rapid" } });
  await scanBarcode(camera, "T-1");
  await pressButton("Guide me");

  await scanBarcode(camera, "T-2");

  expect(screen.getByRole("heading", { name: "T-1" })).toBeOnTheScreen();
  expect(haptics.signals).toEqual(["success"]);
});

describe("the tag of an unresolved duplicate", () => {
  const { holder, untagged } = buildDuplicatePair({ untagged: { firstName: "Luis" } });
  const expectedRoute = { name: "RecordDetail", params: { recordId: untagged.id } };

  test("opens it if the tag has no holder", async () => {
    const { camera, getCurrentRoute } = await renderScanner({ records: [untagged] });

    await scanBarcode(camera, "T-1");

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
  });

  test("offers it beside the tag's holder", async () => {
    const { camera, getCurrentRoute } = await renderScanner({ records: [holder, untagged] });

    await scanBarcode(camera, "T-1");
    expect(await screen.findAllByRole("button", { name: /^T-1/ })).toHaveLength(2);
    await pressButton(/Luis/);

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(expectedRoute));
  });
});

describe("camera", () => {
  test("turns the torch on", async () => {
    const { camera } = await renderScanner();

    await pressButton("Turn torch on");

    expect(camera.viewfinderProps.isTorchOn).toBe(true);
  });

  test("is released while the app is in the background", async () => {
    const { appState, camera } = await renderScanner();

    await act(async () => appState.setState("background"));
    expect(camera.viewfinderProps).toBeNull();

    await act(async () => appState.setState("active"));
    expect(camera.viewfinderProps).not.toBeNull();
  });

  test("can be restarted after a mount error", async () => {
    const { camera } = await renderScanner();
    await act(async () => camera.viewfinderProps.onError());

    await pressButton("Retry");

    expect(camera.viewfinderProps).not.toBeNull();
  });

  test.each(["undetermined", "denied"])("starts once a %s permission is granted", async (permission) => {
    const { camera } = await renderScanner({ permission });
    expect(camera.viewfinderProps).toBeNull();

    await pressButton("Allow camera");

    expect(camera.viewfinderProps).not.toBeNull();
  });

  test("starts after a blocked permission is granted in the settings", async () => {
    const { appState, camera } = await renderScanner({ permission: "blocked" });

    await pressButton("Open settings");
    await act(async () => appState.setState("background"));
    camera.permission = "granted";
    await act(async () => appState.setState("active"));

    expect(camera.settingsOpenCount).toBe(1);
    expect(camera.viewfinderProps).not.toBeNull();
  });

  test("is not needed to look up a typed tag", async () => {
    const { getCurrentRoute } = await renderScanner({ permission: "blocked" });

    await pressButton("Enter manually");
    await userEvent.paste(screen.getByLabelText("Tag number"), "t-1001 ");
    await pressButton("Continue");

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: "RecordDetail",
        params: { recordId: taggedRecord.id },
      }),
    );
  });
});
