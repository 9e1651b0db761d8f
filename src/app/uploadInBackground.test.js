import { act, renderAsync, screen } from "@testing-library/react-native";

import { renderApp, renderAppInIncident, saveRecordOffline } from "../../dev/testing/renderApp";
import { createApp } from "./createApp";

async function renderAppWithUnsentRecord() {
  const app = await renderAppInIncident();
  await saveRecordOffline(app.server);
  return { ...app, openDatabaseSpy: jest.spyOn(app.adapters.database, "open") };
}

test("is scheduled at startup and succeeds while signed out", async () => {
  const { adapters } = await renderApp();

  expect(adapters.backgroundTask.isScheduled()).toBe(true);
  expect(await act(adapters.backgroundTask.runTask)).toBe(true);
});

test("uploads through the open session", async () => {
  const { adapters, server, openDatabaseSpy } = await renderAppWithUnsentRecord();
  server.setMode("normal");

  expect(await act(adapters.backgroundTask.runTask)).toBe(true);

  expect(server.getRecords()).toHaveLength(1);
  expect(openDatabaseSpy).not.toHaveBeenCalled();
});

test("fails while an item stays queued", async () => {
  const { adapters } = await renderAppWithUnsentRecord();

  expect(await act(adapters.backgroundTask.runTask)).toBe(false);
});

test("uploads in a headless process, and shares its session with a later mount", async () => {
  const { adapters, server, stopApp, openDatabaseSpy } = await renderAppWithUnsentRecord();
  await stopApp();
  server.setMode("normal");
  const App = createApp({ adapters, serverUrl: server.url });

  await Promise.all([adapters.backgroundTask.runTask(), adapters.backgroundTask.runTask()]);
  expect(server.getRecords()).toHaveLength(1);

  await renderAsync(<App />);
  await screen.findByTestId("record-row");
  expect(openDatabaseSpy).toHaveBeenCalledTimes(1);
});
