import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderApp } from "../../../dev/testing/renderApp";

async function renderPicker({ permission = "undetermined", user } = {}) {
  const adapters = createFakeAdapters();
  adapters.location.setPermission(permission);
  await renderApp({ adapters, user });
  await pressButton("Sign in with your organisation");
  await screen.findByText("Active now");
  return adapters.location;
}

test("starts watching once the user accepts", async () => {
  const location = await renderPicker();
  expect(location.isWatching()).toBe(false);

  await pressButton("Use location");

  expect(location.isWatching()).toBe(true);
  expect(screen.queryByText("Use location")).toBeNull();
});

test("leaves the drawer entry after a dismissal", async () => {
  await renderPicker();
  await pressButton("Not now");
  expect(screen.queryByText("Use location")).toBeNull();

  await pressButton("Menu");
  await pressButton(/^Location, Off/);

  expect(await screen.findByText("Added to new records")).toBeOnTheScreen();
});

test("opens the settings from the drawer when the permission is blocked", async () => {
  const openSettingsSpy = jest.spyOn(await renderPicker({ permission: "blocked" }), "openSettings");

  await pressButton("Menu");
  await pressButton(/^Location, Off/);

  expect(openSettingsSpy).toHaveBeenCalled();
});

test("is not offered to a user who creates no records", async () => {
  await renderPicker({ user: buildUser({ roles: ["transport"] }) });

  expect(screen.queryByText("Use location")).toBeNull();
});
