import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { buildIncident, buildRecord, buildUser } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import RecordDetail from ".";

const ACTION_LABELS = ["Scan", "Photo", "Assess"];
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
  [{ role: "responder" }, ["Scan", "Photo", "Assess"]],
  [{ role: "transport" }, ["Assess"]],
  [{ role: "receiver" }, []],
  [{ kind: "property" }, ["Scan", "Photo"]],
  [{ incidentStatus: "closed" }, []],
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
])("%s on a record with tag %s opens %s with %j", async (label, tagNumber, routeName, params) => {
  const { getCurrentRoute } = await renderActionBar({ tagNumber });

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { recordId, ...params } });
});
