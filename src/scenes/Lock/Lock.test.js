import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { BackHandler, Keyboard } from "react-native";

import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { buildUser } from "../../../dev/testing/builders";
import { lockApp, resumeApp } from "../../../dev/testing/lockApp";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderApp, renderAppInIncident, saveRecordOffline } from "../../../dev/testing/renderApp";

const findHeading = (name) => screen.findByRole("heading", { name });

test("hides the app in the app switcher", async () => {
  const { adapters } = await renderApp();

  expect(adapters.screenCapture.isHiddenFromAppSwitcher()).toBe(true);
});

test("locks on a cold start, but not after a sign-in", async () => {
  const adapters = createFakeAdapters();
  adapters.deviceAuthentication.setResult("cancelled");
  const { restartApp } = await renderAppInIncident({ adapters });

  await restartApp();

  expect(await findHeading("Locked")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Menu" })).toBeNull();
});

test("hides a half-filled form and its sheet until the unlock", async () => {
  const { adapters } = await renderAppInIncident();
  await pressButton("New record");
  await userEvent.paste(screen.getByLabelText("First name"), "Luis");
  await pressButton("Back");

  await lockApp(adapters);
  expect(screen.queryByDisplayValue("Luis")).toBeNull();
  expect(screen.queryByRole("button", { name: /^Discard/ })).toBeNull();

  adapters.deviceAuthentication.setResult("succeeded");
  await pressButton("Unlock");
  await pressButton("Close");
  expect(screen.getByDisplayValue("Luis")).toBeOnTheScreen();
});

test("dismisses the keyboard", async () => {
  const { adapters } = await renderAppInIncident();
  const dismissSpy = jest.spyOn(Keyboard, "dismiss").mockClear();

  await lockApp(adapters);

  expect(dismissSpy).toHaveBeenCalled();
});

test("consumes Android back", async () => {
  const { adapters } = await renderAppInIncident();
  const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");

  await lockApp(adapters);

  const [, handleBackPress] = addListenerSpy.mock.lastCall;
  expect(handleBackPress()).toBe(true);
});

test("releases the camera and the location", async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermission("granted");
  await renderAppInIncident({ adapters });
  await pressButton("Scan");
  await waitFor(() => expect(adapters.camera.viewfinderProps).not.toBeNull());
  expect(adapters.location.isWatching()).toBe(true);

  await lockApp(adapters);

  expect(adapters.camera.viewfinderProps).toBeNull();
  expect(adapters.location.isWatching()).toBe(false);
});

test("explains a failed prompt and does not repeat it on resume", async () => {
  const { adapters } = await renderAppInIncident();
  const promptSpy = jest.spyOn(adapters.deviceAuthentication, "authenticateOwner");

  await lockApp(adapters, "failed");
  await resumeApp(adapters);

  expect(screen.getByRole("alert", { name: /Not unlocked/ })).toBeOnTheScreen();
  expect(promptSpy).toHaveBeenCalledTimes(1);
});

test("uploads while locked", async () => {
  const { adapters, server } = await renderAppInIncident();
  await saveRecordOffline(server);
  await lockApp(adapters);
  expect(screen.getByText(/1 unsent change is safe/)).toBeOnTheScreen();

  server.setMode("normal");
  await act(async () => [false, true].forEach(adapters.connectivity.setConnected));

  await screen.findByText("Unlock to carry on where you left off.");
  expect(server.getRecords()).toHaveLength(1);
});

describe("without a passcode", () => {
  async function renderPasscodeWarning() {
    const app = await renderApp();
    app.adapters.deviceAuthentication.setHasPasscode(false);
    await pressButton("Sign in with your organisation");
    await findHeading("Set a passcode");
    return app;
  }

  async function unlockWithAccount({ adapters, server }, user) {
    server.addUser(user);
    adapters.signInBrowser.setAuthorizationCode(server.createAuthorizationCode(user.id));
    await lockApp(adapters, "succeeded");
    await pressButton("Sign in to unlock");
  }

  test("warns of the offline lockout", async () => {
    await renderPasscodeWarning();

    expect(screen.getByText(/With no signal you are locked out/)).toBeOnTheScreen();
  });

  test("lets a user who has just signed in continue", async () => {
    await renderPasscodeWarning();

    await pressButton("Continue without one");

    expect(await findHeading("Incidents")).toBeOnTheScreen();
  });

  test("accepts a passcode that was set while unlocked", async () => {
    const { adapters, restartApp } = await renderPasscodeWarning();
    adapters.deviceAuthentication.setHasPasscode(true);
    await resumeApp(adapters);

    await restartApp();

    expect(await findHeading("Incidents")).toBeOnTheScreen();
  });

  test("refuses a passcode that was set while the app was closed", async () => {
    const { adapters, restartApp } = await renderPasscodeWarning();
    adapters.deviceAuthentication.setHasPasscode(true);

    await restartApp();

    expect(await screen.findByRole("alert", { name: /passcode is new/ })).toBeOnTheScreen();
  });

  test("unlocks with the user's own account", async () => {
    await unlockWithAccount(await renderPasscodeWarning(), buildUser());

    expect(await findHeading("Set a passcode")).toBeOnTheScreen();
  });

  test("stays locked for another account", async () => {
    const otherUser = buildUser({ id: "00000000-0000-4000-8000-0000000000b0" });

    await unlockWithAccount(await renderPasscodeWarning(), otherUser);

    expect(await screen.findByRole("alert", { name: /sign out first/ })).toBeOnTheScreen();
  });

  test("stays locked when the sign-in fails", async () => {
    const app = await renderPasscodeWarning();
    app.server.setMode("offline");

    await unlockWithAccount(app, buildUser());

    expect(await screen.findByRole("alert", { name: /needs a connection/ })).toBeOnTheScreen();
  });
});
