import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildRecord } from "../../../dev/testing/builders";
import { renderScene } from "../../../dev/testing/renderScene";
import { createConflict, runSync } from "../../../dev/testing/syncScenarios";
import Conflict from ".";
import { formatFieldValue } from "./formatFieldValue";

const record = buildRecord({ tagNumber: "T-1003" });

const getRadio = (name) => screen.getByRole("radio", { name });
const getKeepButton = () => screen.getByRole("button", { name: "Keep selected" });

async function renderConflict() {
  const scene = await renderScene(Conflict, { records: [record], params: { recordId: record.id } });
  await createConflict(scene, {
    record,
    localFields: { triage: "immediate", chiefComplaint: "Head injury" },
    serverFields: { triage: "delayed", lastName: "Okafor", updatedByName: "R. Kim" },
  });
  return scene;
}

test("preselects the only side that changed a field", async () => {
  await renderConflict();

  expect(screen.getByText("R. Kim also edited this record")).toBeOnTheScreen();
  expect(getRadio("Chief complaint, Yours: Head injury")).toBeChecked();
  expect(getRadio("Last name, Theirs: Okafor")).toBeChecked();
  expect(getRadio("Last name, Yours: Empty")).not.toBeChecked();
});

test("requires a choice for a field that both sides changed", async () => {
  await renderConflict();

  expect(getRadio("Triage, Yours: Immediate")).not.toBeChecked();
  expect(getRadio("Triage, Theirs: Delayed")).not.toBeChecked();
  expect(screen.getByText("Still to choose: Triage")).toBeOnTheScreen();
  expect(getKeepButton()).toBeDisabled();
});

test("uploads the selected values and goes back", async () => {
  const { server, getCurrentRoute } = await renderConflict();

  fireEvent.press(getRadio("Triage, Yours: Immediate"));
  fireEvent.press(getKeepButton());

  const expectedFields = { triage: "immediate", chiefComplaint: "Head injury", lastName: "Okafor" };
  await waitFor(() => expect(server.getRecord(record.id)).toMatchObject(expectedFields));
  expect(getCurrentRoute().name).toBe("Incident");
});

test("asks again when the server copy changes", async () => {
  const scene = await renderConflict();
  fireEvent.press(getRadio("Triage, Theirs: Delayed"));

  scene.server.addRecord({ ...record, triage: "expectant", version: 3 });
  await runSync(scene);

  expect(getRadio("Triage, Theirs: Expectant")).not.toBeChecked();
});

test("explains that a record without a conflict needs no choice", async () => {
  await renderScene(Conflict, { records: [record], params: { recordId: record.id } });

  expect(screen.getByRole("heading", { name: "Nothing left to choose" })).toBeOnTheScreen();
});

test.each([
  ["sex", "f", "Female"],
  ["kind", "pet", "Pet"],
  ["dob", "1981-03-14", "03/14/1981"],
  ["vitals", { hr: 0, sbp: 120, dbp: 80, rr: null }, "HR 0\nBP 120/80"],
  ["vitals", null, ""],
])("formats %s %j", (field, value, expectedText) => {
  expect(formatFieldValue(field, value)).toBe(expectedText);
});
