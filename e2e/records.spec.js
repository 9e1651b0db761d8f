import { getDemoAccount } from "../dev/launcher/accounts.mjs";
import { expect, test } from "./support/fixtures.js";
import {
  createRecord,
  fillEditor,
  getButton,
  getRadio,
  getRecordRow,
  getVisibleText,
} from "./support/screens.js";

const IMMEDIATE_RED = "rgb(201, 42, 42)";

test("acceptance check 1: a new Immediate record is listed with a red chip and the synced icon", async ({
  api,
  incident,
  openDevice,
}) => {
  const responder = await openDevice("responder");

  await createRecord(responder, { "First name": "Luis", "Last name": "Santos", Triage: "Immediate" });

  const row = getRecordRow(responder, "Luis Santos");
  await expect(row.getByTestId("triage-chip")).toHaveCSS("background-color", IMMEDIATE_RED);
  await expect(row.getByRole("img", { name: "Synced", exact: true })).toBeVisible();
  expect(await api.listRecords(incident.id)).toMatchObject([{ lastName: "Santos", triage: "immediate" }]);
});

test("acceptance check 8: the triage control is read-only for transport crew", async ({
  api,
  incident,
  openDevice,
}) => {
  const units = await api.listUnits();
  const unit = units.find(({ name }) => name === getDemoAccount("transport").unit);
  const record = await api.createRecord({ incidentId: incident.id, tagNumber: "T-1001", triage: "delayed" });
  await api.sendRequest("POST", `/records/${record.id}/assignment`, { unitId: unit.id });
  const transport = await openDevice("transport");

  await getRecordRow(transport, "T-1001").click();

  await expect(getRadio(transport, "Delayed")).toBeChecked();
  await expect(transport.getByRole("radio", { disabled: true })).toHaveCount(6);
  await expect(transport.getByRole("radio", { disabled: false })).toHaveCount(0);
});

test("acceptance check 10: a diastolic of 150 with a systolic of 120 blocks the save", async ({
  api,
  incident,
  openDevice,
}) => {
  const responder = await openDevice("responder");
  await getButton(responder, "New record").click();
  await fillEditor(responder, { Systolic: "120", Diastolic: "150" });

  await getButton(responder, "Save").click();

  await expect(
    getVisibleText(responder, "Diastolic must be 0–200 and below systolic (120)."),
  ).toBeInViewport();
  await expect(getButton(responder, "Save")).toBeVisible();
  expect(await api.listRecords(incident.id)).toEqual([]);
});
