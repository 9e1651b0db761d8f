import { screen } from "@testing-library/react-native";

import { deleteDataKey } from "~/storage/dataKey";

import { buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderAppInIncident, saveRecordOffline } from "../../../dev/testing/renderApp";

async function restartWithoutDataKey() {
  const { server, adapters, restartApp } = await renderAppInIncident();
  await saveRecordOffline(server);
  await deleteDataKey({ keyStore: adapters.keyStore, userId: buildUser().id });
  await restartApp();
  return { adapters };
}

test("offers only a retry when the database does not open", async () => {
  const { adapters, restartApp } = await renderAppInIncident();
  jest.spyOn(adapters.database, "open").mockRejectedValueOnce(new Error("disk I/O error"));
  await restartApp();
  await screen.findByRole("heading", { name: "Can’t open this phone’s storage" });
  expect(screen.queryByRole("button", { name: /Erase/ })).toBeNull();

  await pressButton("Retry");

  expect(await screen.findByRole("heading", { name: "I-35 bus collision" })).toBeOnTheScreen();
});

test("explains a lost key with the unsent count", async () => {
  await restartWithoutDataKey();

  expect(await screen.findByText(/1 unsent change can’t be read/)).toBeOnTheScreen();
});

test("erases unreadable data only after confirmation", async () => {
  const { adapters } = await restartWithoutDataKey();
  await pressButton("Erase and sign in again");
  expect(adapters.database.getNames()).toHaveLength(1);

  await pressButton("Erase");

  await screen.findByRole("button", { name: "Sign in with your organisation" });
  expect(adapters.database.getNames()).toEqual([]);
});
