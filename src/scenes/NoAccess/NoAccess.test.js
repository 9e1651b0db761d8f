import { screen } from "@testing-library/react-native";

import { buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderApp } from "../../../dev/testing/renderApp";

async function signInWithoutRoles() {
  const app = await renderApp({ user: buildUser({ roles: [] }) });
  await pressButton("Sign in with your organisation");
  await screen.findByRole("heading", { name: "No access assigned" });
  return app;
}

test("offers a user without roles sign-out and no menu", async () => {
  await signInWithoutRoles();

  expect(screen.getByRole("button", { name: "Sign out" })).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Menu" })).toBeNull();
});

test("opens the incident picker once a role is assigned", async () => {
  const { server } = await signInWithoutRoles();
  server.addUser(buildUser({ roles: ["responder"] }));

  await pressButton("Check again");

  expect(await screen.findByRole("heading", { name: "Incidents" })).toBeOnTheScreen();
});

test.each([
  ["normal", "Your account still has no role."],
  ["offline", "Could not check. You are offline."],
])("reports the result of a check in server mode %s", async (mode, expectedMessage) => {
  const { server } = await signInWithoutRoles();
  server.setMode(mode);

  await pressButton("Check again");

  expect(await screen.findByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
});
