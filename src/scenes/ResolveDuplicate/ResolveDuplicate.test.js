import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { buildIncident } from "../../../dev/testing/builders";
import { buildDischargedDuplicate, buildDuplicatePair } from "../../../dev/testing/duplicateScenarios";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import ResolveDuplicate from ".";

const { holder, untagged } = buildDuplicatePair({
  holder: { firstName: "Tom", triage: "delayed" },
  untagged: { lastName: "Okafor", triage: "immediate" },
});

function renderPair(options) {
  return renderScene(ResolveDuplicate, {
    records: [holder, untagged],
    params: { recordId: untagged.id },
    ...options,
  });
}

test("shows both records and leads to the merge form", async () => {
  const { getCurrentRoute } = await renderPair();
  expect(screen.getByRole("button", { name: /^Record A, Immediate, Okafor/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Record B, Delayed, Tom/ })).toBeOnTheScreen();

  await pressButton("Same patient");

  expect(getCurrentRoute().params).toEqual({ recordId: untagged.id, isMerging: true });
});

test("merges the chosen fields and opens the survivor", async () => {
  const { server, getCurrentRoute } = await renderPair({
    params: { recordId: untagged.id, isMerging: true },
  });
  expect(screen.getByRole("button", { name: "Keep selected" })).toBeDisabled();

  fireEvent.press(screen.getByRole("radio", { name: "Triage, Record A: Immediate" }));
  await pressButton("Keep selected");

  const expectedFields = { firstName: "Tom", lastName: "Okafor", triage: "immediate" };
  await waitFor(() => expect(server.getRecord(holder.id)).toMatchObject(expectedFields));
  expect(getCurrentRoute()).toMatchObject({ name: "RecordDetail", params: { recordId: holder.id } });
});

test("opens the scanner for the record that gets a new tag", async () => {
  const { getCurrentRoute } = await renderPair();

  await pressButton("Different patient");
  fireEvent.press(within(screen.getByLabelText("Who gets a new tag?")).getByLabelText(/^Record B/));

  expect(getCurrentRoute()).toMatchObject({ name: "Scanner", params: { mode: "tag", recordId: holder.id } });
});

test("explains why it cannot merge when neither record is registered", async () => {
  await renderPair({ records: [holder, untagged].map((record) => ({ ...record, status: "in_transport" })) });

  expect(screen.getByText(/^Neither is still Registered/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Same patient" })).toBeDisabled();
});

test("keeps the tag when the other record was deleted", async () => {
  const { server } = await renderPair({ records: [untagged] });

  await pressButton("Keep tag T-1");

  await waitFor(() =>
    expect(server.getRecord(untagged.id)).toMatchObject({ tagNumber: "T-1", duplicateTagNumber: null }),
  );
});

test.each([
  ["This incident is closed", { incident: buildIncident({ status: "closed" }) }],
  ["No duplicate left", { records: [holder, buildDischargedDuplicate({ id: untagged.id })] }],
])("offers no action under the heading %j", async (heading, options) => {
  await renderPair(options);

  expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Same patient" })).toBeNull();
});
