import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import NewIncident from ".";

function renderForm() {
  return renderScene(NewIncident, { user: buildUser({ roles: ["supervisor"] }), incident: null });
}

test("creates and uploads an incident with trimmed text", async () => {
  const { server } = await renderForm();
  await userEvent.paste(screen.getByLabelText("Name"), " Cedar Grove ");
  await userEvent.paste(screen.getByLabelText("Location"), "12 Oak Street ");
  await userEvent.press(screen.getByRole("radio", { name: "Evacuation" }));

  await pressButton("Start incident");

  await waitFor(() =>
    expect(server.requests.find(({ method }) => method === "POST")).toMatchObject({
      path: "/incidents",
      body: { name: "Cedar Grove", type: "evacuation", locationText: "12 Oak Street" },
    }),
  );
});

test("opens the new incident without a network", async () => {
  const { server, session, getCurrentRoute } = await renderForm();
  server.setMode("offline");
  await userEvent.paste(screen.getByLabelText("Name"), "Cedar Grove");

  await pressButton("Start incident");

  await waitFor(() => expect(getCurrentRoute().name).toBe("Incident"));
  const { incidentId } = session.stores.records.getState();
  expect(session.stores.sync.getState().items).toMatchObject([{ entity: "incident", incidentId }]);
});

test.each([
  { label: "Name", text: "  ", expectedMessage: "Enter a name for the incident." },
  { label: "Name", text: "x".repeat(201), expectedMessage: "Use 200 characters or fewer." },
  { label: "Location", text: "x".repeat(201), expectedMessage: "Use 200 characters or fewer." },
])("rejects an invalid $label: $expectedMessage", async ({ label, text, expectedMessage }) => {
  const { session } = await renderForm();
  await userEvent.paste(screen.getByLabelText(label), text);

  await pressButton("Start incident");

  expect(await screen.findByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
  expect(session.stores.directory.getState().incidents).toEqual([]);
});

test("asks before typed text is discarded", async () => {
  await renderForm();
  await userEvent.paste(screen.getByLabelText("Name"), "Cedar Grove");

  await pressButton("Back");

  expect(screen.getByRole("heading", { name: /Discard/ })).toBeOnTheScreen();
});
