import { screen } from "@testing-library/react-native";

import { normalizeVitals } from "~/domain/vitals";

import { buildRecord } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { editRecord } from "../../../dev/testing/syncScenarios";
import RecordDetail from ".";

const fields = { triage: "delayed", vitals: normalizeVitals({ hr: 90, sbp: 130 }) };
const record = buildRecord({
  ...fields,
  observations: [{ ...fields, at: new Date().toISOString(), byName: "R. Kim" }],
});

const renderRecord = () => renderScene(RecordDetail, { records: [record], params: { recordId: record.id } });

async function renderWithPendingEdit(changedFields) {
  await editRecord(await renderRecord(), { record, changedFields, serverMode: "offline" });
}

test("shows neither trend nor history for a single reading", async () => {
  await renderRecord();

  expect(screen.getByLabelText("Heart rate: 90")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Show history" })).toBeNull();
});

test("includes pending vitals in the trend", async () => {
  await renderWithPendingEdit({ vitals: normalizeVitals({ hr: 124, sbp: 88 }) });

  expect(screen.getByLabelText("Heart rate: 124, up from 90")).toBeOnTheScreen();
  expect(screen.getByLabelText("Blood pressure: 88/–, down from 130")).toBeOnTheScreen();
});

test("lists the changes with time and author, newest first", async () => {
  await renderWithPendingEdit({ triage: "immediate" });

  await pressButton("Show history");

  const [newest, oldest] = await screen.findAllByText(/^\d\d:\d\d · /);
  expect(newest).toHaveTextContent(/Dana Whitfield/);
  expect(oldest).toHaveTextContent(/R\. Kim/);
  expect(screen.getByText("was Delayed")).toBeOnTheScreen();
});
