import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { addReply, buildNotifiedRecord, facility, receiver } from "../../../dev/testing/alertScenarios";
import { buildArrivalReport, buildIncident, buildUser } from "../../../dev/testing/builders";
import { lockApp } from "../../../dev/testing/lockApp";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderApp, renderAppInIncident } from "../../../dev/testing/renderApp";

const otherIncident = buildIncident({ id: randomUUID(), name: "Marina fire" });

async function renderSender(record = buildNotifiedRecord(), otherRecords = []) {
  const { server, adapters } = await renderAppInIncident({
    incidents: [buildIncident(), otherIncident],
    records: [record, ...otherRecords],
    facilities: [facility],
  });
  const emitReply = (status) =>
    adapters.pushGateway.emitReply(server, { recordId: record.id, status, reply: "CT down" });
  return { adapters, emitReply };
}

test("a diversion shows on another screen, with sound and vibration", async () => {
  const { adapters, emitReply } = await renderSender();
  await pressButton("New record");

  emitReply("diverted");

  expect(await screen.findByTestId("alert-banner")).toHaveTextContent(
    /Diverted by Mercy General.*T-1001 · CT down/,
  );
  expect(adapters.sound.getPlayCount()).toBe(1);
  expect(adapters.haptics.signals).toContain("alert");
});

test("announces an alert on iOS, which has no live regions", async () => {
  const announceMock = AccessibilityInfo.announceForAccessibilityWithOptions;
  const { emitReply } = await renderSender();
  announceMock.mockClear();

  emitReply("diverted");
  await screen.findByTestId("alert-banner");

  const expectedTexts = Platform.select({
    ios: ["Diverted by Mercy General, T-1001 · CT down"],
    android: [],
  });
  await waitFor(() => expect(announceMock.mock.calls.map(([text]) => text)).toEqual(expectedTexts));
});

test("shows the newest alert with a count, and the next one once it is acknowledged", async () => {
  const earlierRecord = addReply(buildNotifiedRecord({ tagNumber: "T-1000" }), "diverted");
  const { emitReply } = await renderSender(buildNotifiedRecord(), [earlierRecord]);
  await screen.findByText("T-1000 · CT down");
  emitReply("diverted");
  await screen.findByText("T-1001 · CT down");
  expect(screen.getByText("1 of 2")).toBeOnTheScreen();

  fireEvent.press(await screen.findByRole("button", { name: "Acknowledge alert", disabled: false }));

  expect(await screen.findByText("T-1000 · CT down")).toBeOnTheScreen();
});

test("an incoming patient opens the inbox although no incident was chosen", async () => {
  await renderApp({ user: receiver, records: [buildNotifiedRecord()], facilities: [facility] });
  await pressButton("Sign in with your organisation");

  await pressButton("View alert");

  expect(await screen.findByTestId("inbox-card")).toHaveTextContent(/T-1001/);
});

test("acknowledges all alerts of one type at once, and leaves the others", async () => {
  const arrivalReports = Array.from({ length: 50 }, (_, index) =>
    buildArrivalReport({ tagNumber: `T-${index}` }),
  );
  await renderAppInIncident({
    user: buildUser({ roles: ["supervisor"] }),
    incidents: [buildIncident({ arrivalReports })],
    records: ["A", "B", "C"].map((tagNumber) => addReply(buildNotifiedRecord({ tagNumber }), "diverted")),
    facilities: [facility],
  });

  fireEvent.press(
    await screen.findByRole("button", { name: "Acknowledge all 3 diversions", disabled: false }),
  );

  expect(await screen.findByText("1 of 50")).toBeOnTheScreen();
});

describe("an alert of another incident", () => {
  const record = buildNotifiedRecord({ incidentId: otherIncident.id });

  test("opens its reply timeline", async () => {
    const { emitReply } = await renderSender(record);
    emitReply("diverted");

    await pressButton("View alert");

    expect(await screen.findByRole("button", { name: "Choose another facility" })).toBeOnTheScreen();
  });

  test("asks before it leaves an unsaved form", async () => {
    const { emitReply } = await renderSender(record);
    await pressButton("New record");
    fireEvent.press(await screen.findByRole("radio", { name: "Immediate" }));
    emitReply("diverted");

    await pressButton("View alert");
    await pressButton("Discard");

    expect(await screen.findByRole("heading", { name: buildIncident().name })).toBeOnTheScreen();
  });
});

test("sounds under the lock screen without showing the patient", async () => {
  const { adapters, emitReply } = await renderSender();
  await lockApp(adapters);

  emitReply("diverted");

  await waitFor(() => expect(adapters.sound.getPlayCount()).toBe(1));
  expect(screen.queryByText(/T-1001/)).not.toBeOnTheScreen();
});

test("keeps the screen awake until the reply arrives", async () => {
  const { adapters, emitReply } = await renderSender();
  await waitFor(() => expect(adapters.keepAwake.isActive()).toBe(true));

  emitReply("confirmed");

  await waitFor(() => expect(adapters.keepAwake.isActive()).toBe(false));
});
