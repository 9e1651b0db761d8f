import { fireEvent, fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";
import moment from "moment";
import { Dimensions, ScrollView } from "react-native";

import { buildIncident, buildRecord } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import Assessment from ".";

const record = buildRecord({ vitals: { hr: 90, rr: null, sbp: 120, dbp: 80, spo2: null, gcs: 15 } });

function renderAssessment(type) {
  return renderScene(Assessment, { records: [record], params: { recordId: record.id, type } });
}

function getOption(groupLabel, name) {
  const group = screen.getAllByLabelText(groupLabel).find(({ props }) => props.role === "radiogroup");
  return within(group).getByRole("radio", { name });
}

const selectOption = (groupLabel, name) => fireEventAsync.press(getOption(groupLabel, name));
const selectType = (name) => selectOption("Assessment type", name);
const getResult = () => screen.getByTestId("assessment-result");

async function enterExactOnset(day, text) {
  await pressButton("Last known well");
  await selectOption("Day", day);
  fireEvent.changeText(screen.getByLabelText("Time, 24-hour"), text);
  await pressButton("Set time");
}

/** Resolves with the record's assessments on the server. */
async function saveAndUpload(scene) {
  await pressButton("Save");
  await waitFor(() => expect(scene.getCurrentRoute().name).toBe("Incident"));
  await runSync(scene);
  return scene.server.getRecord(record.id).assessments;
}

test.each(["stemi", "stroke", "trauma"])(
  "opens %s as incomplete, with only the type selected",
  async (type) => {
    await renderAssessment(type);

    expect(screen.getAllByRole("radio", { checked: true })).toHaveLength(1);
    expect(getResult()).toHaveTextContent(/Incomplete/);
  },
);

test("saves facial droop with onset 2 h ago as a positive stroke assessment", async () => {
  const scene = await renderAssessment("stroke");

  await selectOption("Facial droop", "Abnormal");
  await selectOption("Last known well", "2 h ago");

  expect(getResult()).toHaveTextContent(/Stroke positive/);
  expect(screen.getByRole("button", { name: /^Last known well, .* · 2 h ago$/ })).toBeOnTheScreen();
  const [{ answers, positive, createdAt, onsetTime }] = await saveAndUpload(scene);
  expect({ answers, positive }).toEqual({ answers: { facialDroop: 1 }, positive: true });
  expect(moment(createdAt).diff(onsetTime, "hours")).toBe(2);
});

test("reports stroke signs with an unknown onset", async () => {
  await renderAssessment("stroke");

  await selectOption("Speech", "Abnormal");
  await selectOption("Last known well", "Now");
  await selectOption("Last known well", "Unknown");

  expect(getResult()).toHaveTextContent(/Signs present, onset unknown/);
});

test("reports stroke signs with an exact onset over 24 hours ago", async () => {
  await renderAssessment("stroke");

  await selectOption("Arm drift", "Abnormal");
  await enterExactOnset("Yesterday", "12:00 am");

  expect(screen.getByRole("button", { name: /^Last known well, Yesterday 00:00/ })).toBeOnTheScreen();
  expect(getResult()).toHaveTextContent(/Signs present, onset over 24 hours ago/);
});

test("explains an invalid exact time", async () => {
  await renderAssessment("stroke");

  await enterExactOnset("Today", "2560");

  expect(screen.getByText("Enter a time like 1910, 19:10 or 7:10 pm.")).toBeOnTheScreen();
});

test("reports STEMI negative only once the ECG has a time", async () => {
  await renderAssessment("stemi");

  await selectOption("ST elevation", "No");
  expect(getResult()).toHaveTextContent(/Incomplete/);

  await selectOption("ECG time", "Now");
  expect(getResult()).toHaveTextContent(/STEMI negative/);
});

test("saves ST elevation with the current time as the ECG time", async () => {
  const scene = await renderAssessment("stemi");

  await selectOption("ST elevation", "Yes");

  const [{ answers, createdAt }] = await saveAndUpload(scene);
  expect(answers).toEqual({ stElevation: true, ecgTime: expect.any(String) });
  expect(moment(createdAt).diff(answers.ecgTime, "minutes")).toBe(0);
});

test("keeps an ECG time that was chosen before ST elevation", async () => {
  await renderAssessment("stemi");

  await selectOption("ECG time", "10 min ago");
  await selectOption("ST elevation", "Yes");

  expect(getOption("ECG time", "10 min ago")).toBeChecked();
});

test("prefills trauma with the vitals that the record has", async () => {
  const scene = await renderAssessment("trauma");

  const [{ answers }] = await saveAndUpload(scene);

  expect(answers).toEqual({ gcs: 15, sbp: 120 });
});

test("shows a vital's range error while its input has focus", async () => {
  await renderAssessment("trauma");

  await fireEventAsync.changeText(screen.getByLabelText("Respiratory rate"), "99");

  expect(await screen.findByText("RR must be a whole number, 0–80.")).toBeOnTheScreen();
});

describe("on a 320 dp screen", () => {
  const defaultWindow = Dimensions.get("window");
  const error = "GCS must be a whole number, 3–15.";
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test.each([
    ["under the row", 1, ["Systolic", error]],
    ["under its own field", 2, [error, "Systolic"]],
  ])("a vital's error is %s at a font scale of %d", async (_description, fontScale, expectedTexts) => {
    Dimensions.set({ window: { ...defaultWindow, width: 320, fontScale } });
    await renderAssessment("trauma");

    await fireEventAsync.changeText(screen.getByLabelText("Glasgow Coma Scale"), "99");
    await screen.findByText(error);

    const elements = screen.getAllByText(/^Systolic$|^GCS must be/, { includeHiddenElements: true });
    // Paper renders each label several times.
    expect([...new Set(elements.map(({ props }) => props.children))]).toEqual(expectedTexts);
  });
});

test("defers the range error of a partial vital until Save", async () => {
  await renderAssessment("trauma");

  await fireEventAsync.changeText(screen.getByLabelText("Glasgow Coma Scale"), "1");
  expect(screen.queryByText(/^GCS must be/)).toBeNull();

  await pressButton("Save");
  expect(await screen.findByText(/^GCS must be/)).toBeOnTheScreen();
});

test("excludes an out-of-range vital from the result", async () => {
  await renderAssessment("trauma");

  await fireEventAsync.changeText(screen.getByLabelText("Glasgow Coma Scale"), "2");

  expect(getResult()).toHaveTextContent(/Incomplete/);
});

test("returns to an out-of-range vital instead of saving", async () => {
  const { session } = await renderAssessment("trauma");
  await fireEventAsync.changeText(screen.getByLabelText("Glasgow Coma Scale"), "2");
  await selectType("Stroke");
  ScrollView.prototype.scrollTo.mockClear();

  await pressButton("Save");

  expect(await screen.findByText("GCS must be a whole number, 3–15.")).toBeOnTheScreen();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  expect(session.stores.sync.getState().items).toEqual([]);
});

test("keeps the answers when the type changes", async () => {
  await renderAssessment("stroke");
  await selectOption("Speech", "Normal");

  await selectType("Trauma");
  await selectType("Stroke");

  expect(getOption("Speech", "Normal")).toBeChecked();
});

test("saves every checklist that has been answered", async () => {
  const scene = await renderAssessment("stemi");
  await selectOption("ST elevation", "Yes");
  await selectType("Stroke");
  await selectOption("Speech", "Normal");

  expect(screen.getByText("Save also keeps your answers for: STEMI.")).toBeOnTheScreen();
  expect(await saveAndUpload(scene)).toMatchObject([{ type: "stemi" }, { type: "stroke" }]);
});

test("refuses to save after the answers are cleared", async () => {
  await renderAssessment("stemi");
  await selectOption("ST elevation", "Yes");
  await selectOption("ECG time", "Now");

  await pressButton("Clear answers");
  await pressButton("Save");

  expect(getOption("ST elevation", "Yes")).not.toBeChecked();
  expect(await screen.findByText("Answer at least one question before you save.")).toBeOnTheScreen();
});

test("asks before discarding the answers of a hidden checklist", async () => {
  await renderAssessment("stemi");
  await selectOption("ST elevation", "Yes");
  await selectType("Trauma");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("leaves without a prompt if only the type changed", async () => {
  const { getCurrentRoute } = await renderAssessment("stemi");
  await selectType("Trauma");

  await pressButton("Back");

  expect(getCurrentRoute().name).toBe("Incident");
});

test.each([
  ["This incident is closed", (server) => server.addIncident(buildIncident({ status: "closed" }))],
  ["This record is no longer available", (server) => server.removeRecord(record.id)],
])("keeps the answers and replaces Save with %j", async (expectedTitle, changeServer) => {
  const scene = await renderAssessment("stemi");
  await selectOption("ST elevation", "Yes");

  changeServer(scene.server);
  await runSync(scene);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  expect(getOption("ST elevation", "Yes")).toBeChecked();
});

test("Save and notify saves the assessment and opens NotifyFacility", async () => {
  const scene = await renderAssessment("stroke");
  await selectOption("Facial droop", "Abnormal");

  await pressButton("Save and notify");
  await waitFor(() =>
    expect(scene.getCurrentRoute()).toMatchObject({
      name: "NotifyFacility",
      params: { recordId: record.id },
    }),
  );
  await runSync(scene);

  expect(scene.server.getRecord(record.id).assessments).toHaveLength(1);
});

test("offers only Save after arrival", async () => {
  await renderScene(Assessment, {
    records: [{ ...record, status: "arrived" }],
    params: { recordId: record.id },
  });

  expect(screen.getByRole("button", { name: /^Save/ })).toHaveAccessibleName("Save");
});
