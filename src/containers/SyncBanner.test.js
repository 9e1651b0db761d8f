import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildIncident, buildRecord } from "../../dev/testing/builders";
import { renderScene } from "../../dev/testing/renderScene";
import { editRecord } from "../../dev/testing/syncScenarios";
import SyncBanner from "./SyncBanner";

const record = buildRecord();

test.each([
  ["offline", "Offline · 1 change waiting"],
  ["forbidden", "1 change needs attention"],
])("reports an edit while the server is %s and links to the queue", async (serverMode, expectedText) => {
  const scene = await renderScene(SyncBanner, { records: [record] });
  await editRecord(scene, { record, changedFields: { triage: "minor" }, serverMode });
  expect(screen.getByRole("status")).toHaveTextContent(expectedText);

  fireEvent.press(screen.getByRole("button", { name: "View" }));

  expect(scene.getCurrentRoute().name).toBe("SyncQueue");
});

test("stays hidden during an online save", async () => {
  const { session, server } = await renderScene(SyncBanner);
  server.setMode("slow");

  await act(() => session.stores.records.getState().createRecord({ triage: "minor" }));

  expect(session.stores.sync.getState().items).toHaveLength(1);
  expect(screen.queryByRole("status")).toBeNull();
});

test("reports a storage error during sync", async () => {
  const { session, adapters } = await renderScene(SyncBanner);
  adapters.database.setWriteError(new Error("SQLITE_FULL"));

  await act(() => session.stores.sync.getState().syncNow());

  expect(screen.getByRole("status")).toHaveTextContent(/Sync failed on this phone/);
});

test("reports a closed incident", async () => {
  await renderScene(SyncBanner, { incident: buildIncident({ status: "closed" }) });

  expect(screen.getByRole("status")).toHaveTextContent("Incident closed · Records are read-only");
});

test.each([3_600_000, -3_600_000])("warns about a clock offset of %d ms", async (clockOffsetMs) => {
  const { session } = await renderScene(SyncBanner);

  act(() => session.stores.sync.setState({ clockOffsetMs }));

  expect(screen.getByRole("status")).toHaveTextContent(/Phone clock is 1 h off/);
});
