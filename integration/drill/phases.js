// A bus crash with 60 patients. No step requests a sync: every change arrives through the app's own loops.
import { waitForEmptyOutbox } from "../support/waitForEmptyOutbox";
import { waitForValue } from "../support/waitForValue";
import { buildPatient, formatTag, getRange, LAKESHORE, MERCY, NORTHSIDE, ST_LUKES } from "./participants";
import {
  confirmWalkIn,
  dischargePatients,
  dismissWalkIn,
  divertPatients,
  getFacilityId,
  getIncident,
  getRecord,
  getRecords,
  notifyFacility,
  registerPatients,
  reportWalkIn,
  resolveAsDifferentPatient,
  resolveAsSamePatient,
  runGroupAction,
  waitForRecords,
} from "./phoneActions";

const TRANSPORTS = [
  { medic: "Medic 1", unit: "Ambulance 1", facility: MERCY, numbers: [1, 2] },
  { medic: "Medic 1", unit: "Ambulance 2", facility: MERCY, numbers: [3, 4] },
  { medic: "Medic 1", unit: "Ambulance 3", facility: MERCY, numbers: [5, 6] },
  { medic: "Medic 1", unit: "Ambulance 4", facility: MERCY, numbers: [7, 8] },
  { medic: "Medic 2", unit: "Ambulance 5", facility: ST_LUKES, numbers: [9, 10] },
  { medic: "Medic 2", unit: "Ambulance 6", facility: ST_LUKES, numbers: [11, 12] },
  { medic: "Medic 2", unit: "Ambulance 7", facility: NORTHSIDE, numbers: [13, 14, 15, 16] },
  { medic: "Medic 3", unit: "Ambulance 8", facility: NORTHSIDE, numbers: [17, 18, 19] },
  { medic: "Medic 3", unit: "Ambulance 9", facility: NORTHSIDE, numbers: [20, 21, 22] },
  { medic: "Medic 3", unit: "Ambulance 10", facility: ST_LUKES, numbers: [23, 24, 25] },
  { medic: "Medic 4", unit: "Ambulance 11", facility: MERCY, numbers: [26, 27, 28] },
  { medic: "Medic 4", unit: "Bus", facility: LAKESHORE, numbers: getRange(29, 50) },
];

/** Each phase takes `{server, phones}`, where `phones` is keyed by display name. */
export const PHASES = [
  openIncident,
  triageOffline,
  reportWalkIns,
  resolveDuplicates,
  dispatchUnits,
  divertInTransport,
  resolveWalkIns,
  arriveDuringServerOutage,
  receiveAndDischarge,
];

const getMedics = (phones) => getRange(1, 4).map((number) => phones[`Medic ${number}`]);

async function openIncident({ phones }) {
  const incidentId = await phones.Supervisor.createIncident({
    name: "Bus crash",
    type: "mci",
    locationText: "Route 9",
  });
  await waitForEmptyOutbox(phones.Supervisor);
  for (const phone of Object.values(phones)) {
    await phone.refreshDirectory();
    await phone.openIncident(incidentId);
  }
  await phones[MERCY].stateCapacity(incidentId, { immediate: 5, delayed: 10, minor: 20 });
}

async function triageOffline({ phones }) {
  const medics = getMedics(phones);
  medics.forEach((medic) => medic.setConnected(false));

  await registerPatients(phones["Medic 1"], getRange(1, 15));
  await registerPatients(phones["Medic 2"], getRange(16, 30));
  await registerPatients(phones["Medic 3"], getRange(32, 45));
  await registerPatients(phones["Medic 4"], getRange(47, 60));
  // Two patients are registered twice, and two others get a tag number that is already in use.
  await phones["Medic 2"].createRecord(buildPatient(15, { firstName: "Ana" }));
  await phones["Medic 4"].createRecord(buildPatient(45, { firstName: "Ben" }));
  await phones["Medic 3"].createRecord(buildPatient(31, { tagNumber: formatTag(30) }));
  await phones["Medic 4"].createRecord(buildPatient(46, { tagNumber: formatTag(1) }));
  await phones["Medic 3"].restartApp();

  expect(medics.map((medic) => medic.getItems().length)).toEqual([15, 16, 15, 16]);
  expect(getRecords(phones.Supervisor)).toHaveLength(0);
}

/** Patients 51 and 53 reach hospitals before their records reach the server. Tag 99 is a typing error. */
async function reportWalkIns({ phones }) {
  await reportWalkIn(phones[NORTHSIDE], 51);
  await reportWalkIn(phones[ST_LUKES], 53);
  await reportWalkIn(phones[ST_LUKES], 99);

  await waitForValue(() => getIncident(phones.Supervisor).arrivalReports.length, 3);
}

async function resolveDuplicates({ phones }) {
  const medics = getMedics(phones);
  medics.forEach((medic) => medic.setConnected(true));
  await Promise.all(medics.map(waitForEmptyOutbox));
  for (const medic of medics) await waitForValue(() => getRecords(medic).length, 62);

  await resolveAsSamePatient(phones["Medic 1"], 15);
  await resolveAsSamePatient(phones["Medic 4"], 45);
  await resolveAsDifferentPatient(phones["Medic 3"], { sharedNumber: 30, retaggedNumber: 31 });
  await resolveAsDifferentPatient(phones["Medic 2"], { sharedNumber: 1, retaggedNumber: 46 });

  for (const medic of medics) {
    await waitForValue(() => getRecords(medic).length, 60);
    await waitForRecords(medic, getRange(1, 60), { duplicateTagNumber: null });
  }
}

async function dispatchUnits({ phones }) {
  await phones["Medic 2"].updateRecord(getRecord(phones["Medic 2"], 13), { triage: "immediate" });

  await Promise.all(
    TRANSPORTS.map(async ({ medic, unit, facility, numbers }) => {
      await notifyFacility(phones[medic], { numbers, facility, unit });
      await waitForRecords(phones[facility], numbers, { notificationStatus: "pending" });
      await runGroupAction(phones[facility], "confirm", numbers);
      await waitForRecords(phones[unit], numbers, { notificationStatus: "confirmed" });
      await runGroupAction(phones[unit], "depart", numbers);
      await waitForRecords(phones[facility], numbers, { status: "in_transport" });
    }),
  );
}

async function divertInTransport({ phones }) {
  const divertedFields = { status: "awaiting_transport", destinationFacilityId: null };

  // Ambulance 4 sees its diversion and chooses another facility.
  await divertPatients(phones[MERCY], [7, 8], "Trauma bays full");
  await waitForRecords(phones["Ambulance 4"], [7, 8], divertedFields);
  await notifyFacility(phones["Ambulance 4"], { numbers: [7, 8], facility: ST_LUKES, unit: "Ambulance 4" });
  await runGroupAction(phones["Ambulance 4"], "depart", [7, 8]);

  // Ambulance 6 is offline, and arrives at the facility that diverted it.
  phones["Ambulance 6"].setConnected(false);
  await divertPatients(phones[ST_LUKES], [11, 12], "CT down");
  await waitForRecords(phones.Supervisor, [11, 12], divertedFields);
  await runGroupAction(phones["Ambulance 6"], "arrive", [11, 12]);
  phones["Ambulance 6"].setConnected(true);
  await waitForRecords(phones[ST_LUKES], [11, 12], { status: "arrived" });
}

/** Patient 52 is expected at Lakeshore, but walks into Mercy. */
async function resolveWalkIns({ phones }) {
  const supervisor = phones.Supervisor;
  await notifyFacility(phones["Medic 4"], { numbers: [52], facility: LAKESHORE });
  await waitForRecords(phones[LAKESHORE], [52], { status: "awaiting_transport" });
  await waitForRecords(supervisor, [52], { status: "awaiting_transport" });
  await reportWalkIn(phones[MERCY], 52);
  await waitForValue(() => getIncident(supervisor).arrivalReports.length, 4);
  expect(getRecord(phones[MERCY], 52)).toBeUndefined();

  for (const number of [51, 52, 53]) await confirmWalkIn(supervisor, number);
  await dismissWalkIn(supervisor, 99);

  await waitForRecords(phones["Medic 4"], [52], {
    status: "arrived",
    destinationFacilityId: getFacilityId(supervisor, MERCY),
    notificationStatus: "cancelled",
  });
}

/** Ambulance 6 has already arrived, and Ambulance 11 is still in transport when the drill ends. */
async function arriveDuringServerOutage({ server, phones }) {
  const arrivals = TRANSPORTS.filter(({ unit }) => !["Ambulance 6", "Ambulance 11"].includes(unit));

  await server.kill();
  for (const { unit, numbers } of arrivals) await runGroupAction(phones[unit], "arrive", numbers);
  expect(phones.Bus.getItems()).toHaveLength(22);
  await server.restart();
}

async function receiveAndDischarge({ phones }) {
  // Northside has yet to receive its walk-in, patient 51, when the drill ends.
  const numbersByFacility = {
    [MERCY]: [...getRange(1, 6), 52],
    [ST_LUKES]: [...getRange(7, 12), 23, 24, 25, 53],
    [NORTHSIDE]: getRange(13, 22),
    [LAKESHORE]: getRange(29, 50),
  };
  for (const [facility, numbers] of Object.entries(numbersByFacility)) {
    await waitForRecords(phones[facility], numbers, { status: "arrived" });
    await runGroupAction(phones[facility], "receive", numbers);
  }

  await dischargePatients(phones[LAKESHORE], getRange(29, 38), "sent_home");
  await dischargePatients(phones["Medic 4"], getRange(54, 57), "treated_released");
}
