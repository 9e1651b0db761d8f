import { screen, waitFor } from "@testing-library/react-native";

import {
  buildFacility,
  buildNotification,
  buildRecord,
  buildUnit,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import RecordDetail from ".";

const facility = buildFacility();
const otherFacility = buildFacility({ name: "St. Luke’s" });
const unit = buildUnit();
const record = buildRecord({
  status: "in_transport",
  destinationFacilityId: facility.id,
  unitId: unit.id,
  notifications: [buildNotification({ facilityId: facility.id, status: "confirmed", etaMinutes: 10 })],
});

function renderCrewRecord(fields) {
  return renderScene(RecordDetail, {
    user: buildUser({ roles: ["transport"], unitId: unit.id }),
    records: [{ ...record, ...fields }],
    facilities: [facility, otherFacility],
    units: [unit],
    params: { recordId: record.id },
  });
}

test("shows the reply, unit and due time, and opens the reply timeline", async () => {
  const { getCurrentRoute } = await renderCrewRecord();
  expect(screen.getByText(/^Medic 12 · due .*\d\d:\d\d$/)).toBeOnTheScreen();

  await pressButton(/Confirmed/);

  expect(getCurrentRoute()).toMatchObject({ name: "FacilityReply", params: { recordId: record.id } });
});

test.each([
  ["after arrival", { status: "arrived" }],
  ["for another destination", { destinationFacilityId: otherFacility.id }],
])("omits the reply and due time %s", async (_description, fields) => {
  await renderCrewRecord(fields);

  expect(screen.getByText("Medic 12")).toBeOnTheScreen();
  expect(screen.queryByText("Confirmed")).toBeNull();
});

test("a crew marks the arrival on the record", async () => {
  const { server } = await renderCrewRecord();

  await pressButton("Arrived");

  await waitFor(() => expect(server.getRecord(record.id).status).toBe("arrived"));
});
