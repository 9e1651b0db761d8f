import { act, screen } from "@testing-library/react-native";

import { pressButton } from "../../../dev/testing/pressButton";
import { renderApp, renderAppInIncident, saveRecordOffline } from "../../../dev/testing/renderApp";

const SIGN_IN_LABEL = "Sign in with your organisation";

test("reports a failed sign-in, and signs in on retry", async () => {
  const { server } = await renderApp();
  server.setMode("offline");
  await pressButton(SIGN_IN_LABEL);
  expect(await screen.findByRole("alert", { name: /Sign-in failed/ })).toHaveTextContent(
    /Check your connection/,
  );

  server.setMode("normal");
  await pressButton("Retry sign-in");

  expect(await screen.findByRole("heading", { name: "Incidents" })).toBeOnTheScreen();
});

test("shows no error when the user closes the browser", async () => {
  const { adapters } = await renderApp();
  adapters.signInBrowser.setAuthorizationCode(null);

  await pressButton(SIGN_IN_LABEL);

  expect(await screen.findByRole("button", { name: SIGN_IN_LABEL, busy: false })).toBeEnabled();
  expect(screen.queryByRole("alert")).toBeNull();
});

test("disables the button while the browser is open", async () => {
  const { adapters } = await renderApp();
  jest.spyOn(adapters.signInBrowser, "requestAuthorizationCode").mockReturnValue(new Promise(() => {}));

  await pressButton(SIGN_IN_LABEL);

  expect(screen.getByRole("button", { name: SIGN_IN_LABEL, busy: true })).toBeDisabled();
});

test("returns with the unsent count when the server ends the session", async () => {
  const { server, adapters } = await renderAppInIncident();
  await saveRecordOffline(server);
  await act(() => adapters.appState.setState("background"));

  server.revokeSessions();
  server.setMode("normal");
  await act(() => adapters.appState.setState("active"));

  expect(await screen.findByRole("alert", { name: /Sign-in failed/ })).toHaveTextContent(
    /Your session has ended. 1 unsent change is safe/,
  );
});
