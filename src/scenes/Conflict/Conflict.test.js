import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { normalizeVitals } from "~/domain/vitals";

import { buildIncident, buildRecord } from "../../../dev/testing/builders";
import { renderScene } from "../../../dev/testing/renderScene";
import { createConflict, editRecord, runSync } from "../../../dev/testing/syncScenarios";
import Conflict from ".";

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

test("lists each unsent reading that choosing the server's vitals discards", async () => {
  const scene = await renderScene(Conflict, { records: [record], params: { recordId: record.id } });
  await editRecord(scene, { record, changedFields: { vitals: { hr: 90, rr: 18 } }, serverMode: "offline" });
  await createConflict(scene, {
    record,
    localFields: { vitals: { hr: 130 } },
    serverFields: { vitals: normalizeVitals({ hr: 70 }) },
  });

  fireEvent.press(getRadio(/Theirs: HR 70/));

  expect(screen.getByText("Your 2 unsent readings will be discarded")).toBeOnTheScreen();
  expect(screen.getByText(/\d:\d\d.* · HR 90, RR 18\s.*\d:\d\d.* · HR 130/)).toBeOnTheScreen();
});

test.each([
  ["Triage, Theirs: Delayed", 1],
  ["Triage, Yours: Immediate", 0],
])("choosing %s shows %d warnings of a discarded reading", async (radioName, expectedCount) => {
  await renderConflict();

  fireEvent.press(getRadio(radioName));

  expect(screen.queryAllByText("Your unsent reading will be discarded")).toHaveLength(expectedCount);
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

test("offers no choice while the incident is closed", async () => {
  const scene = await renderConflict();

  scene.server.addIncident(buildIncident({ status: "closed" }));
  await act(() => scene.session.stores.directory.getState().refreshDirectory());

  expect(screen.getByRole("heading", { name: "This incident is closed" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

test("shows an owner by tag and name, never by id", async () => {
  const owner = buildRecord({ tagNumber: "T-1", firstName: "Mei" });
  const pet = buildRecord({ kind: "pet" });
  const scene = await renderScene(Conflict, { records: [owner, pet], params: { recordId: pet.id } });

  await createConflict(scene, {
    record: pet,
    localFields: { ownerId: owner.id },
    serverFields: { ownerId: buildRecord().id },
  });

  expect(getRadio("Owner, Yours: T-1 · Mei")).toBeOnTheScreen();
  expect(getRadio("Owner, Theirs: Owner not on this phone")).toBeOnTheScreen();
});
