import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { pressButton } from "../../dev/testing/pressButton";
import { renderAppInIncident } from "../../dev/testing/renderApp";

const listeners = new Set();

jest.spyOn(BackHandler, "addEventListener").mockImplementation((eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Calls the listeners as Android does, newest first, and resolves with whether one handled it. */
function pressHardwareBack() {
  return act(async () => [...listeners].reverse().some((listener) => listener()));
}

test("closes the drawer before it leaves the current route", async () => {
  await renderAppInIncident();
  await pressButton("New record");
  await pressButton("Menu");

  await pressHardwareBack();

  expect(screen.queryByRole("button", { name: "Sign out" })).toBeNull();
  expect(screen.getByRole("heading", { name: "New record" })).toBeOnTheScreen();
});

test("returns from a form to the record list", async () => {
  await renderAppInIncident();
  await pressButton("New record");

  await pressHardwareBack();

  expect(await screen.findByRole("heading", { name: "I-35 bus collision" })).toBeOnTheScreen();
});

test("leaves the press to the system on the record list", async () => {
  await renderAppInIncident();

  expect(await pressHardwareBack()).toBe(false);
});
