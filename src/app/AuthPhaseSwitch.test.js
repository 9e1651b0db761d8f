import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildIncident, buildRecord, buildUser } from "../../dev/testing/builders";
import { pressButton } from "../../dev/testing/pressButton";
import { renderAppInIncident } from "../../dev/testing/renderApp";

const user = buildUser();
const record = buildRecord({ lastName: "Ortega" });

const isInputMounted = () => screen.queryByDisplayValue("Luis", { includeHiddenElements: true }) !== null;

/** Queries also match the children of a hidden Activity, which only `toJSON` omits. */
function isInputRendered(nodes = [screen.toJSON()].flat()) {
  return nodes.some(({ props, children }) => props?.value === "Luis" || isInputRendered(children ?? []));
}

async function endSessionMidEdit(tokenErrorFields) {
  const app = await renderAppInIncident({ user, records: [record] });
  await pressButton(/Ortega/);
  await pressButton(/^Edit/);
  fireEvent.changeText(await screen.findByLabelText("First name"), "Luis");

  app.server.setInterceptor(({ path }, getResponse) =>
    path === "/auth/token"
      ? { status: 400, body: { error: "invalid_grant", ...tokenErrorFields } }
      : getResponse(),
  );
  app.server.revokeSessions();
  await act(() => app.adapters.appState.setState("background"));
  await act(() => app.adapters.appState.setState("active"));
  await screen.findByRole("button", { name: "Retry sign-in" });
  app.server.setInterceptor(null);
  return app;
}

async function signIn({ server, adapters }, nextUser) {
  server.addUser(nextUser);
  adapters.signInBrowser.setAuthorizationCode(server.createAuthorizationCode(nextUser.id));
  await pressButton("Retry sign-in");
}

describe("a form that is open when the server ends the session", () => {
  test("is hidden until the same user signs in, and can then be saved", async () => {
    const app = await endSessionMidEdit();
    expect(isInputRendered()).toBe(false);

    await signIn(app, user);
    await waitFor(() => expect(isInputRendered()).toBe(true));
    await pressButton("Save");

    await waitFor(() => expect(app.server.getRecord(record.id).firstName).toBe("Luis"));
  });

  test("is discarded when another user signs in", async () => {
    const app = await endSessionMidEdit();

    await signIn(app, buildUser({ id: "7c9e6679-7425-40de-944b-e07fc1f90ae7" }));

    await waitFor(() => expect(isInputMounted()).toBe(false));
    expect(await screen.findByRole("button", { name: new RegExp(buildIncident().name) })).toBeOnTheScreen();
  });

  test("is discarded when the device is revoked", async () => {
    await endSessionMidEdit({ error_reason: "device_revoked" });

    expect(isInputMounted()).toBe(false);
  });
});
