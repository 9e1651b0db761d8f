import { randomUUID } from "node:crypto";

import { screen, userEvent } from "@testing-library/react-native";

import { addArrival, buildNotifiedRecord, facility, receiver } from "../../../dev/testing/alertScenarios";
import { buildArrivalReport, buildIncident } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { scanBarcode } from "../../../dev/testing/scanBarcode";
import ReportArrival from ".";

const renderReceiver = (options) =>
  renderScene(ReportArrival, { user: receiver, facilities: [facility], ...options });
const buildReportedIncident = (status) =>
  buildIncident({ arrivalReports: [buildArrivalReport({ facilityId: facility.id, status })] });

test("a tag that is scanned offline is shown as not sent", async () => {
  const { adapters, server } = await renderReceiver();
  server.setMode("offline");

  await scanBarcode(adapters.camera, "t-1001");
  await pressButton("Patient is here");

  expect(await screen.findByTestId("arrival-report-row")).toHaveTextContent(/T-1001.*Not sent yet/);
});

test("reports a typed tag to the chosen incident", async () => {
  const otherIncident = buildIncident({ id: randomUUID(), name: "Marina fire" });
  const { server } = await renderReceiver({ incidents: [buildIncident(), otherIncident] });

  await pressButton(/^Incident/);
  await userEvent.press(screen.getByText("Marina fire"));
  await pressButton("Enter manually");
  await userEvent.type(screen.getByLabelText("Tag number"), "t-7", { submitEditing: true });
  await pressButton("Patient is here");

  await screen.findByText("Waiting for a supervisor");
  expect(server.getIncident(otherIncident.id).arrivalReports).toMatchObject([{ tagNumber: "T-7" }]);
});

test.each([
  ["incoming", /listed under Incoming/, true, { records: [buildNotifiedRecord()] }],
  ["arrived", /listed under Arrived/, false, { records: [addArrival(buildNotifiedRecord(), facility)] }],
  ["reported", /is already reported/, false, { incident: buildReportedIncident("open") }],
])("says that a tag is already %s", async (_name, expectedText, canReport, options) => {
  await renderReceiver({ ...options, params: { tagNumber: "T-1001" } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Patient is here" }) !== null).toBe(canReport);
});

test("lists the facility's reports with their state", async () => {
  await renderReceiver({ incident: buildReportedIncident("dismissed") });

  await userEvent.press(screen.getByText("Reported (1)"));

  expect(screen.getByTestId("arrival-report-row")).toHaveTextContent(/T-1001.*Dismissed/);
});

test("takes no report without an active incident", async () => {
  await renderReceiver({ incident: buildIncident({ status: "closed", closedAt: new Date().toISOString() }) });

  expect(screen.getByText("No active incidents")).toBeOnTheScreen();
});
