import { screen } from "@testing-library/react-native";

import * as timeFormat from "~/i18n/formatTime";

import { buildRecord } from "../../dev/testing/builders";
import { pressButton } from "../../dev/testing/pressButton";
import { renderApp, renderAppInIncident } from "../../dev/testing/renderApp";

const records = [buildRecord({ tagNumber: "T-1001" })];

test("leads from sign-in through the incident picker to the record list", async () => {
  await renderApp({ records });

  await pressButton("Sign in with your organisation");
  await pressButton(/^I-35 bus collision/);

  expect(await screen.findByRole("button", { name: /T-1001/ })).toBeOnTheScreen();
});

test("opens the last incident on a cold start without a network", async () => {
  const { server, restartApp } = await renderAppInIncident({ records });
  await screen.findByRole("button", { name: /T-1001/ });
  server.setMode("offline");

  await restartApp();

  expect(await screen.findByRole("button", { name: /T-1001/ })).toBeOnTheScreen();
});

test("recovers from a render error without a new sign-in", async () => {
  const errorLogSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  const formatSpy = jest.spyOn(timeFormat, "formatClockTime").mockImplementation(() => {
    throw new Error("Injected render error");
  });
  await renderApp();
  await pressButton("Sign in with your organisation");
  await screen.findByRole("heading", { name: "Something went wrong" });
  formatSpy.mockRestore();
  errorLogSpy.mockRestore();

  await pressButton("Reload");

  expect(await screen.findByRole("button", { name: /^I-35 bus collision/ })).toBeOnTheScreen();
});
