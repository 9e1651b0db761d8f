import { randomUUID } from "node:crypto";

import { act, screen, waitFor } from "@testing-library/react-native";
import moment from "moment";

import { buildIncident, buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import IncidentPicker from ".";

function renderPicker(options) {
  return renderScene(IncidentPicker, { incident: null, ...options });
}

test("describes an incident by name, type, start time and location", async () => {
  await renderPicker({ incidents: [buildIncident({ startedAt: moment("2020-03-14T20:31").toISOString() })] });

  expect(screen.getByRole("button", { name: /^I-35 bus/ })).toHaveAccessibleName(
    "I-35 bus collision, Mass casualty, started Mar 14, 20:31, I-35 northbound, mile 238",
  );
});

test("lists active incidents newest first, and closed ones in their own section", async () => {
  await renderPicker({
    incidents: [
      buildIncident({ id: randomUUID(), name: "Older", startedAt: "2020-03-14T10:00:00Z" }),
      buildIncident({ id: randomUUID(), name: "Newer", startedAt: "2020-03-14T11:00:00Z" }),
      buildIncident({
        id: randomUUID(),
        name: "Closed",
        status: "closed",
        closedAt: new Date().toISOString(),
      }),
    ],
  });

  const names = screen
    .getAllByText(/^(Older|Newer|Recently closed.*|Closed)$/)
    .map((text) => text.props.children);
  expect(names).toEqual(["Newer", "Older", "Recently closed · read-only", "Closed"]);
});

test("opens the pressed incident", async () => {
  const incident = buildIncident();
  const { session, getCurrentRoute } = await renderPicker({ incidents: [incident] });

  await pressButton(/^I-35 bus/);

  await waitFor(() => expect(getCurrentRoute().name).toBe("Incident"));
  expect(session.stores.records.getState().incidentId).toBe(incident.id);
});

test("shows the empty state, without the create action, to a responder", async () => {
  await renderPicker();

  expect(screen.getByRole("heading", { name: "No active incidents" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "New incident" })).toBeNull();
});

test("leads a supervisor to the new incident form", async () => {
  const { getCurrentRoute } = await renderPicker({ user: buildUser({ roles: ["supervisor"] }) });

  await pressButton("New incident");

  expect(getCurrentRoute().name).toBe("NewIncident");
});

test("shows progress until the first response", async () => {
  await renderPicker({ incidents: [buildIncident()], initialServerMode: "slow" });

  expect(screen.getByRole("progressbar", { name: "Loading incidents" })).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^I-35 bus/ })).toBeOnTheScreen();
});

test("loads the list on retry after the first request failed", async () => {
  const { server } = await renderPicker({ incidents: [buildIncident()], initialServerMode: "captivePortal" });
  await screen.findByRole("heading", { name: "Couldn’t load incidents" });
  server.setMode("normal");

  await pressButton("Retry");

  expect(await screen.findByRole("button", { name: /^I-35 bus/ })).toBeOnTheScreen();
});

test("keeps the cached list under a banner when a pull to refresh fails", async () => {
  const { server } = await renderPicker({ incidents: [buildIncident()] });
  server.setMode("offline");

  await act(screen.getByTestId("incident-list").props.refreshControl.props.onRefresh);

  expect(await screen.findByRole("status")).toHaveTextContent(/^Offline/);
  expect(screen.getByRole("button", { name: /^I-35 bus/ })).toBeEnabled();
});
