import { renderAsync, screen } from "@testing-library/react-native";

import { createApp } from "~/app/createApp";
import * as userSessionModule from "~/app/createUserSession";

import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { buildIncident, buildUser } from "./builders";
import { pressButton } from "./pressButton";
import { registerTeardown } from "./registerTeardown";
import { startSeededServer } from "./startSeededServer";

/**
 * Renders the whole app, signed out, on fake adapters and the in-memory server. The sign-in browser
 * authenticates `user`. `restartApp` simulates a cold start on the same device.
 */
export async function renderApp({
  user = buildUser(),
  incidents = [buildIncident()],
  adapters = createFakeAdapters(),
  ...entities
} = {}) {
  const server = await startSeededServer({ incidents, ...entities });
  server.addUser(user);
  adapters.signInBrowser.setAuthorizationCode(server.createAuthorizationCode(user.id));
  // A session lasts as long as the process, so unmounting alone would leave its timers running.
  const sessionSpy = jest.spyOn(userSessionModule, "createUserSession");

  async function startApp() {
    const App = createApp({ adapters, serverUrl: server.url });
    await renderAsync(<App />);
  }

  async function closeSessions() {
    const results = await Promise.allSettled(sessionSpy.mock.results.map(({ value }) => value));
    sessionSpy.mockClear();
    await Promise.all(results.map(({ value: session }) => session?.close({ erase: false })));
  }

  async function stopApp() {
    await screen.unmountAsync();
    await closeSessions();
  }

  async function restartApp() {
    await stopApp();
    await startApp();
  }

  registerTeardown(closeSessions);
  await startApp();
  return { server, adapters, stopApp, restartApp };
}

/** Renders the app, signs in and opens the default incident. */
export async function renderAppInIncident(options) {
  const app = await renderApp(options);
  await pressButton("Sign in with your organisation");
  await pressButton(new RegExp(`^${buildIncident().name}`));
  await screen.findByRole("heading", { name: buildIncident().name });
  return app;
}

/** Takes `server` offline and saves an empty record, which leaves one item in the outbox. */
export async function saveRecordOffline(server) {
  server.setMode("offline");
  await pressButton("New record");
  await pressButton("Save");
  await screen.findByTestId("record-row");
}
