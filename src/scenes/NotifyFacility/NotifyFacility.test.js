import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import {
  buildAssessment,
  buildFacility,
  buildIncident,
  buildRecord,
  buildUnit,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import NotifyFacility from ".";

const mercy = buildFacility({ name: "Mercy", capabilities: ["stroke", "stemi"] });
const facilities = [
  buildFacility({ name: "Northside" }),
  buildFacility({ name: "St. Luke’s", capabilities: ["stroke"], diversion: true }),
  mercy,
];
const [medic7, medic12] = ["Medic 7", "Medic 12"].map((name) => buildUnit({ name }));
const assessment = buildAssessment({ answers: { speech: 1 }, onsetTime: new Date().toISOString() });
const { recordId } = assessment;

function renderNotifyFacility(recordFields, options) {
  return renderScene(NotifyFacility, {
    records: [buildRecord({ id: recordId, assessments: [assessment], ...recordFields })],
    facilities,
    units: [medic7, medic12],
    params: { recordId },
    ...options,
  });
}

const selectRadio = (name) => fireEventAsync.press(screen.getByRole("radio", { name }));

/** Resolves with the record on the server. */
async function sendToMercy(scene) {
  await selectRadio(/^Mercy/);
  await pressButton("Send to Mercy");
  await waitFor(() => expect(scene.getCurrentRoute().name).toBe("FacilityReply"));
  await runSync(scene);
  return scene.server.getRecord(recordId);
}

test("lists the facilities with capabilities and diversion status, and preselects none", async () => {
  await renderNotifyFacility();

  expect(
    screen.getAllByRole("radio", { checked: false }).map(({ props }) => props.accessibilityLabel),
  ).toEqual(["Mercy, Stroke, STEMI, Open", "St. Luke’s, Stroke, On diversion", "Northside, General, Open"]);
  expect(screen.getByRole("button", { name: "Choose a facility" })).toBeDisabled();
});

test("defaults to 10 minutes, the record's unit and every assessment", async () => {
  const scene = await renderNotifyFacility({ unitId: medic7.id });

  expect(await sendToMercy(scene)).toMatchObject({
    status: "awaiting_transport",
    notifications: [
      { facilityId: mercy.id, etaMinutes: 10, unitId: medic7.id, assessmentIds: [assessment.id] },
    ],
  });
});

test("sends the changed ETA, unit and attachments", async () => {
  const scene = await renderNotifyFacility();

  await pressButton("Longer ETA");
  await pressButton("Unit, No unit");
  await selectRadio("Medic 12");
  await fireEventAsync.press(screen.getByRole("checkbox", { name: /^Stroke.*Positive$/ }));

  expect((await sendToMercy(scene)).notifications).toMatchObject([
    { etaMinutes: 15, unitId: medic12.id, assessmentIds: [] },
  ]);
});

test.each([
  ["Northside", /No stroke capability.*assessment is positive/, assessment],
  ["Northside", /No stroke capability.*Signs of stroke are present/, { ...assessment, onsetTime: null }],
  ["St. Luke’s", /is on diversion/, assessment],
])("warns about %s with %s, and still allows sending", async (name, expectedWarning, savedAssessment) => {
  await renderNotifyFacility({ assessments: [savedAssessment] });

  await selectRadio(new RegExp(name));

  expect(screen.getByTestId("facility-warning")).toHaveTextContent(expectedWarning);
  expect(screen.getByRole("button", { name: `Send to ${name}` })).toBeEnabled();
});

test("refuses an ETA outside the range", async () => {
  const scene = await renderNotifyFacility();
  await selectRadio(/^Mercy/);

  fireEvent.changeText(screen.getByLabelText("ETA, minutes"), "2000");
  await pressButton("Send to Mercy");
  await runSync(scene);

  expect(screen.getByText("Enter an ETA of 0 to 1440 whole minutes.")).toBeOnTheScreen();
  expect(scene.server.getRecord(recordId).notifications).toEqual([]);
});

test("restricts a transport crew to its own unit", async () => {
  const scene = await renderNotifyFacility(
    { status: "awaiting_transport", unitId: medic12.id },
    { user: buildUser({ roles: ["transport"], unitId: medic12.id }) },
  );

  expect(screen.getByRole("button", { name: "Unit, Medic 12" })).toBeDisabled();
  expect((await sendToMercy(scene)).notifications).toMatchObject([{ unitId: medic12.id }]);
});

test.each([
  [
    "This incident is closed",
    {},
    { incident: buildIncident({ status: "closed", closedAt: new Date().toISOString() }) },
  ],
  ["Too late to notify", { status: "arrived", destinationFacilityId: mercy.id }, {}],
  [
    "You cannot notify for this record",
    { unitId: medic7.id },
    { user: buildUser({ roles: ["transport"], unitId: medic7.id }) },
  ],
  ["No facilities for this incident", {}, { facilities: [] }],
])("shows %j instead of the facilities", async (expectedText, recordFields, options) => {
  await renderNotifyFacility(recordFields, options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});
