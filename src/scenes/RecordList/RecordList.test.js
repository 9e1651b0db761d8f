import { act, fireEvent, screen } from "@testing-library/react-native";

import TriageChip from "~/containers/TriageChip";

import { buildFacility, buildIncident, buildRecord, buildUser } from "../../../dev/testing/builders";
import { buildDischargedDuplicate } from "../../../dev/testing/duplicateScenarios";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import RecordList from ".";

// Each row renders one TriageChip, so its calls count the row renders.
jest.mock("~/containers/TriageChip", () => jest.fn(jest.requireActual("~/containers/TriageChip").default));

const minorRecord = buildRecord({ tagNumber: "T-1", firstName: "José", triage: "minor" });
const immediateRecord = buildRecord({ tagNumber: "T-2", triage: "immediate", status: "in_transport" });
const petRecord = buildRecord({ tagNumber: "T-3", kind: "pet" });
const records = [minorRecord, immediateRecord, petRecord];

const getListedTags = () =>
  screen.queryAllByTestId("record-row").map((row) => row.props.accessibilityLabel.match(/T-\d/)[0]);

async function renderFirstDownload(serverMode) {
  const incident = buildIncident();
  const scene = await renderScene(RecordList, { incident: null, incidents: [incident], records });
  scene.server.setMode(serverMode);
  await act(() => scene.session.stores.records.getState().openIncident(incident.id));
  return scene;
}

test("lists records by triage priority", async () => {
  await renderScene(RecordList, { records });

  expect(getListedTags()).toEqual(["T-2", "T-1", "T-3"]);
});

test("labels a row with one sentence and opens its record", async () => {
  const facility = buildFacility();
  const record = { ...immediateRecord, destinationFacilityId: facility.id };
  const { getCurrentRoute } = await renderScene(RecordList, { records: [record], facilities: [facility] });

  await pressButton("Immediate, T-2, Unknown, Patient, In transport to Mercy General, Synced");

  expect(getCurrentRoute()).toMatchObject({ name: "RecordDetail", params: { recordId: record.id } });
});

test("lists a possible duplicate under the tag that it collided with", async () => {
  await renderScene(RecordList, { records: [buildRecord({ duplicateTagNumber: "T-1" })] });

  expect(screen.getByRole("button", { name: /T-1.*Possible duplicate/ })).toBeOnTheScreen();
});

test("keeps a discharged duplicate out of the rows and counts, in a collapsed section", async () => {
  await renderScene(RecordList, { records: [minorRecord, buildDischargedDuplicate({ triage: "minor" })] });
  expect(getListedTags()).toEqual(["T-1"]);
  expect(screen.getByRole("checkbox", { name: "Minor, 1 record" })).toBeOnTheScreen();

  await pressButton("1 closed duplicate");

  expect(getListedTags()).toEqual(["T-1", "T-1"]);
});

test("applies and removes a facility filter from the route", async () => {
  const facility = buildFacility();
  await renderScene(RecordList, {
    records: [minorRecord, { ...immediateRecord, destinationFacilityId: facility.id }],
    facilities: [facility],
    params: { filters: { destinationFacilityId: [facility.id] } },
  });
  expect(getListedTags()).toEqual(["T-2"]);

  await pressButton("Remove filter: Mercy General");

  expect(getListedTags()).toEqual(["T-2", "T-1"]);
});

test("renders only the row of a changed record", async () => {
  const scene = await renderScene(RecordList, { records });
  TriageChip.mockClear();

  scene.server.addRecord({ ...minorRecord, lastName: "Núñez", version: 2 });
  await runSync(scene);

  expect(TriageChip.mock.calls.map(([props]) => props.triage)).toEqual(["minor"]);
});

test("downloads on pull to refresh", async () => {
  const { server } = await renderScene(RecordList, { records: [minorRecord] });
  server.addRecord(petRecord);

  await act(() => screen.getByTestId("record-list").props.refreshControl.props.onRefresh());

  expect(getListedTags()).toEqual(["T-1", "T-3"]);
});

describe("search and filters", () => {
  beforeEach(() => renderScene(RecordList, { records }));

  test("searches by name", () => {
    fireEvent.changeText(screen.getByLabelText("Search tag or name"), "jose");

    expect(getListedTags()).toEqual(["T-1"]);
  });

  test("filters by a triage tile and keeps the other counts", () => {
    fireEvent.press(screen.getByRole("checkbox", { name: "Immediate, 1 record" }));

    expect(getListedTags()).toEqual(["T-2"]);
    expect(screen.getByRole("checkbox", { name: "Minor, 1 record" })).not.toBeChecked();
  });

  test.each([
    ["In transport", "T-2"],
    ["Pet", "T-3"],
  ])("applies and removes the %s filter", async (label, expectedTag) => {
    await pressButton("Filters");
    fireEvent.press(screen.getByRole("checkbox", { name: label }));
    await pressButton("Show 1 record");
    expect(getListedTags()).toEqual([expectedTag]);

    await pressButton(`Remove filter: ${label}`);
    expect(getListedTags()).toHaveLength(3);
  });

  test("offers to clear a query without matches", async () => {
    fireEvent.changeText(screen.getByLabelText("Search tag or name"), "zzz");
    expect(screen.getByText("No matching records")).toBeOnTheScreen();

    await pressButton("Show all records");
    expect(getListedTags()).toHaveLength(3);
  });
});

test("opens the editor for a new record", async () => {
  const { getCurrentRoute } = await renderScene(RecordList);

  await pressButton("New record");

  expect(getCurrentRoute().name).toBe("RecordEditor");
});

test.each([
  ["responder", "active", "No records yet", 1],
  ["transport", "active", "Nobody assigned to your unit", 0],
  ["supervisor", "closed", "No records to show", 0],
])("shows the empty state of a %s in an incident that is %s", async (role, status, title, buttonCount) => {
  await renderScene(RecordList, { user: buildUser({ roles: [role] }), incident: buildIncident({ status }) });

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: "New record" })).toHaveLength(buttonCount);
});

test("shows progress during the first download", async () => {
  await renderFirstDownload("slow");

  expect(screen.getByRole("progressbar", { name: "Loading records" })).toBeOnTheScreen();
});

test("retries a failed first download", async () => {
  const { server } = await renderFirstDownload("offline");
  await screen.findByText("Records not downloaded yet");

  server.setMode("normal");
  await pressButton("Retry now");

  expect(await screen.findByRole("button", { name: /T-1/ })).toBeOnTheScreen();
});
