import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { buildIncident, buildRecord, buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import RecordDetail from ".";

const ACTION_LABELS = ["Scan", "Photo", "Assess", "Notify", "Status"];
const unitId = randomUUID();
const facilityId = randomUUID();
const recordId = randomUUID();

function renderActionBar({ role = "responder", incidentStatus = "active", ...fields }) {
  return renderScene(RecordDetail, {
    user: buildUser({ roles: [role], unitId, facilityId }),
    incident: buildIncident({ status: incidentStatus }),
    records: [buildRecord({ id: recordId, unitId, destinationFacilityId: facilityId, ...fields })],
    params: { recordId },
  });
}

test.each([
  [{ role: "responder" }, ["Scan", "Photo", "Assess", "Notify", "Status"]],
  [{ role: "transport" }, ["Assess"]],
  [{ role: "transport", status: "in_transport" }, ["Assess", "Notify"]],
  [{ role: "receiver" }, ["Status"]],
  [{ status: "arrived" }, ["Scan", "Photo", "Assess", "Status"]],
  [{ kind: "property" }, ["Scan", "Photo", "Notify", "Status"]],
  [{ incidentStatus: "closed" }, ["Status"]],
])("with %j, offers %j", async (options, expectedLabels) => {
  await renderActionBar(options);

  expect(screen.getByText(/^Created by/)).toBeOnTheScreen();
  expect(ACTION_LABELS.filter((name) => screen.queryByRole("button", { name }))).toEqual(expectedLabels);
});

test.each([
  ["Scan", null, "Scanner", { mode: "tag" }],
  ["Scan", "T-1001", "Scanner", { mode: "licence" }],
  ["Photo", "T-1001", "PhotoCapture", {}],
  ["Assess", "T-1001", "Assessment", {}],
  ["Notify", "T-1001", "NotifyFacility", {}],
  ["Status", "T-1001", "RecordStatus", {}],
])("%s on a record with tag %s opens %s with %j", async (label, tagNumber, routeName, params) => {
  const { getCurrentRoute } = await renderActionBar({ tagNumber });

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { recordId, ...params } });
});
