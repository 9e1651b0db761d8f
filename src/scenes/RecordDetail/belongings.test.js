import { screen, waitFor } from "@testing-library/react-native";

import { buildIncident, buildRecord } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import RecordDetail from ".";

const owner = buildRecord({ tagNumber: "T-1", firstName: "Mei" });
const pet = buildRecord({ kind: "pet", tagNumber: "T-2", firstName: "Biscuit", ownerId: owner.id });

function renderRecord(record, options) {
  return renderScene(RecordDetail, { records: [owner, pet], params: { recordId: record.id }, ...options });
}

test.each([
  ["T-2 · Biscuit, Pet · Registered", owner, pet],
  ["T-1 · Mei, Patient · Registered", pet, owner],
])("opens the linked record %s", async (label, record, linkedRecord) => {
  const { getCurrentRoute } = await renderRecord(record);

  await pressButton(label);

  expect(getCurrentRoute()).toMatchObject({ name: "RecordDetail", params: { recordId: linkedRecord.id } });
});

test("unlinks the owner after confirmation", async () => {
  const { server } = await renderRecord(pet);

  await pressButton("Unlink");
  await pressButton("Unlink owner");

  await waitFor(() => expect(server.getRecord(pet.id).ownerId).toBeNull());
});

test("explains an owner that is not on the device", async () => {
  await renderRecord(pet, { records: [pet] });

  expect(screen.getByText("Owner not on this phone")).toBeOnTheScreen();
});

test("offers no change of owner in a closed incident", async () => {
  await renderRecord(pet, { incident: buildIncident({ status: "closed" }) });

  expect(screen.getByText("T-1 · Mei")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Unlink" })).toBeNull();
});
