import { screen, userEvent } from "@testing-library/react-native";

import useBelongings from "~/hooks/useBelongings";

import { buildFacility, buildRecord } from "../../dev/testing/builders";
import { renderScene } from "../../dev/testing/renderScene";
import BelongingsChoice from "./BelongingsChoice";

const owner = buildRecord();
const pet = buildRecord({ kind: "pet", firstName: "Biscuit", ownerId: owner.id });

function renderChoice({ petFields, selectedRecords = [owner] } = {}) {
  const Scene = () => <BelongingsChoice {...useBelongings(selectedRecords, "notify")} />;
  return renderScene(Scene, { records: [owner, { ...pet, ...petFields }] });
}

test("preselects a pet, which can be excluded", async () => {
  await renderChoice();

  await userEvent.press(screen.getByRole("checkbox", { name: "Biscuit, Pet · Registered", checked: true }));

  expect(screen.getByRole("checkbox")).not.toBeChecked();
});

test("does not preselect a pet that has its own destination", async () => {
  await renderChoice({
    petFields: { status: "awaiting_transport", destinationFacilityId: buildFacility().id },
  });

  expect(screen.getByRole("checkbox")).not.toBeChecked();
});

test.each([
  ["cannot take the action", { petFields: { status: "discharged" } }],
  ["is already selected", { selectedRecords: [owner, pet] }],
])("omits a pet that %s", async (_, options) => {
  await renderChoice(options);

  expect(screen.queryByText("Include pets and property")).toBeNull();
});
