import { screen, userEvent } from "@testing-library/react-native";

import {
  buildAssessment,
  buildCapacity,
  buildFacility,
  buildIncident,
  buildRecord,
  buildUnit,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { scanBarcode } from "../../../dev/testing/scanBarcode";
import GroupTransport from ".";

const facility = buildFacility({ diversion: true });
const otherFacility = buildFacility({ name: "St. Luke’s" });
const unit = buildUnit({ name: "Bus 1" });
const ROUTE = { destinationFacilityId: facility.id, unitId: unit.id };
const AWAITING = { ...ROUTE, status: "awaiting_transport" };
const IN_TRANSPORT = { ...ROUTE, status: "in_transport" };

/** The records get the tags T-1, T-2 and so on. */
async function renderGroup(recordFields, options) {
  const records = recordFields.map((fields, index) =>
    buildRecord({ tagNumber: `T-${index + 1}`, ...fields }),
  );
  const scene = await renderScene(GroupTransport, {
    records,
    facilities: [facility, otherFacility],
    units: [unit],
    ...options,
  });

  async function getUploadedValues(field) {
    await screen.findByText("All sent.");
    return records.map(({ id }) => scene.server.getRecord(id)[field]);
  }
  return { ...scene, getUploadedValues };
}

const pressCheckbox = async (name) => userEvent.press(await screen.findByRole("checkbox", { name }));
const pressRadio = (name) => userEvent.press(screen.getByRole("radio", { name }));

async function openActionForAll(actionLabel) {
  await pressCheckbox(/^Select all/);
  await pressButton(actionLabel);
}

test("selects all records of the current filter only", async () => {
  const { getUploadedValues } = await renderGroup([
    { triage: "minor" },
    { triage: "minor" },
    { triage: "delayed" },
  ]);

  await pressCheckbox("Minor, 2 records");
  await openActionForAll("Notify");
  await pressRadio(/^Mercy General/);
  await pressButton("Send to Mercy General");

  expect(await getUploadedValues("destinationFacilityId")).toEqual([facility.id, facility.id, null]);
});

test("selects the records of one unit", async () => {
  await renderGroup([AWAITING, AWAITING, {}]);

  await pressCheckbox("Bus 1 (2)");

  expect(screen.getByText("2 selected")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: /T-3/ })).not.toBeChecked();
});

test.each([
  ["t-1", "T-1 added", "1 selected"],
  ["T-2", "T-2 is on several records", "Select or scan records"],
  ["T-9", "Tag T-9 not found", "Select or scan records"],
])("scanning %s shows %j", async (barcode, expectedNotice, expectedSubtitle) => {
  const { adapters } = await renderGroup([{}, {}, { tagNumber: null, duplicateTagNumber: "T-2" }]);

  await pressButton("Scan tags");
  await scanBarcode(adapters.camera, barcode);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

test("warns of capability, diversion and capacity without blocking", async () => {
  const assessments = [buildAssessment({ answers: { facialDroop: 1 } })];
  const incident = buildIncident({ capacities: [buildCapacity({ facilityId: facility.id, immediate: 1 })] });
  await renderGroup([{ triage: "immediate" }, { triage: "immediate", assessments }], { incident });

  await openActionForAll("Notify");
  await pressRadio(/^Mercy General/);

  expect(screen.getAllByTestId("facility-warning")).toHaveLength(3);
  expect(screen.getByTestId("records-notice")).toHaveTextContent(/not equipped for\s*T-2$/);
  expect(screen.getByRole("button", { name: "Send to Mercy General" })).toBeEnabled();
});

test("warns before it replaces a destination", async () => {
  await renderGroup([{}, AWAITING]);

  await openActionForAll("Notify");
  await pressRadio(/^St. Luke’s/);

  expect(screen.getByTestId("records-notice")).toHaveTextContent(/destination or unit of 1.*T-2$/);
});

test("redirects a waiting record, but not one that left with another unit", async () => {
  const { getUploadedValues } = await renderGroup([{}, AWAITING, IN_TRANSPORT]);

  await openActionForAll("Notify");
  await pressRadio(/^St. Luke’s/);
  await pressButton("Send to St. Luke’s");

  expect(await getUploadedValues("destinationFacilityId")).toEqual([
    otherFacility.id,
    otherFacility.id,
    facility.id,
  ]);
  expect(screen.getByText("1 skipped: already left with another unit")).toBeOnTheScreen();
});

test("names the skipped records under their reason", async () => {
  const { getUploadedValues } = await renderGroup([AWAITING, {}, {}]);

  await openActionForAll("Depart");
  await pressButton("Mark 1 picked up");

  expect(await getUploadedValues("status")).toEqual(["in_transport", "registered", "registered"]);
  expect(screen.getByText("2 skipped: no destination yet")).toBeOnTheScreen();
  expect(screen.getByTestId("records-notice")).toHaveTextContent(/T-2.*T-3$/);
});

test("includes the belongings of a selected owner", async () => {
  const { id: ownerId } = buildRecord();
  const { getUploadedValues } = await renderGroup([
    { ...AWAITING, id: ownerId, lastName: "Okafor" },
    { ...AWAITING, kind: "pet", ownerId },
  ]);

  await pressCheckbox(/Okafor/);
  await pressButton("Depart");
  await pressButton("Mark 2 picked up");

  expect(await getUploadedValues("status")).toEqual(["in_transport", "in_transport"]);
});

test("records a group's arrival at another facility", async () => {
  const { getUploadedValues } = await renderGroup([IN_TRANSPORT, IN_TRANSPORT]);

  await openActionForAll("Arrive");
  await pressButton("Arrived at another facility");
  await pressRadio("St. Luke’s");
  await pressButton("Confirm arrival");

  expect(await getUploadedValues("destinationFacilityId")).toEqual([otherFacility.id, otherFacility.id]);
});

test("lets a receiver receive the arrivals", async () => {
  const user = buildUser({ roles: ["receiver"], facilityId: facility.id });
  const { getUploadedValues } = await renderGroup([{ ...ROUTE, status: "arrived" }, IN_TRANSPORT], { user });

  await openActionForAll("Receive");
  await pressButton("Receive 1");

  expect(await getUploadedValues("status")).toEqual(["received", "in_transport"]);
});

test.each([
  ["offline", /2 not sent yet/],
  ["forbidden", /2 not accepted/],
])("reports the upload state when the server is %s", async (serverMode, expectedText) => {
  const { server } = await renderGroup([AWAITING, AWAITING]);
  await openActionForAll("Depart");

  server.setMode(serverMode);
  await pressButton("Mark 2 picked up");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("asks before it discards a selection", async () => {
  await renderGroup([{}]);

  await pressCheckbox(/T-1/);
  await pressButton("Back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("downloads the records on retry after the first download failed", async () => {
  const { server } = await renderGroup([{}], { initialServerMode: "offline" });
  await screen.findByText("Records not downloaded yet");
  server.setMode("normal");

  await pressButton("Retry now");

  expect(await screen.findByRole("checkbox", { name: /T-1/ })).toBeOnTheScreen();
});

test("shows the empty state when no record can take an action", async () => {
  await renderGroup([{ status: "discharged" }]);

  expect(await screen.findByText("Nobody to move")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Notify" })).toBeDisabled();
});
