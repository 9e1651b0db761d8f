import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";
import moment from "moment";

import {
  buildCapacity,
  buildFacility,
  buildIncident,
  buildRecord,
  buildUser,
} from "../../dev/testing/builders";
import { renderScene } from "../../dev/testing/renderScene";
import FacilityPicker from "./FacilityPicker";

const facility = buildFacility();
const buildImmediateRecord = (fields) => buildRecord({ triage: "immediate", ...fields });
const sentFields = { status: "in_transport", destinationFacilityId: facility.id };
const [record, otherRecord] = [buildImmediateRecord(), buildImmediateRecord()];

/** The facility is selected, and has 2 of 3 immediate patients. */
function renderPicker(records, user) {
  const statedAt = moment().subtract(5.5, "minutes").toISOString();
  const incident = buildIncident({
    capacities: [buildCapacity({ facilityId: facility.id, immediate: 3, statedAt })],
  });
  const Scene = () => <FacilityPicker records={records} incident={incident} value={facility.id} />;
  return renderScene(Scene, {
    user,
    incident,
    facilities: [facility],
    records: [record, otherRecord, buildImmediateRecord(sentFields), buildImmediateRecord(sentFields)],
  });
}

test.each(["responder", "transport"])(
  "shows the load, the limit and its age to the %s role",
  async (role) => {
    await renderPicker([record], buildUser({ roles: [role], unitId: randomUUID() }));

    expect(
      await screen.findByRole("radio", { name: /2 of 3 immediate, Stated 5 min ago/ }),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId("facility-warning")).toBeNull();
  },
);

test("warns when the records to send exceed the capacity together", async () => {
  await renderPicker([record, otherRecord]);

  expect(await screen.findByText("Over capacity: 4 of 3 immediate")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: /No room/ })).toBeEnabled();
});

test("counts a responder's unsent transport", async () => {
  const { server, session } = await renderPicker([record]);
  const { notifyFacility } = session.stores.records.getState();
  server.setMode("offline");

  await act(() => notifyFacility(otherRecord.id, { facilityId: facility.id, etaMinutes: 10 }));

  expect(await screen.findByText("3 of 3 immediate")).toBeOnTheScreen();
});
