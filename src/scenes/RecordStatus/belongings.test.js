import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildFacility, buildRecord } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import RecordStatus from ".";

const facility = buildFacility();
const AWAITING = { status: "awaiting_transport", destinationFacilityId: facility.id };

/** Returns a function that reads `field` of the owner and of the pet from the server. */
async function renderOwnerWithPet(fields) {
  const owner = buildRecord(fields);
  const records = [owner, buildRecord({ ...fields, kind: "pet", tagNumber: "P-1", ownerId: owner.id })];
  const { server } = await renderScene(RecordStatus, {
    records,
    facilities: [facility],
    params: { recordId: owner.id },
  });
  return (field) => records.map(({ id }) => server.getRecord(id)[field]);
}

test("picks up a pet with its owner", async () => {
  const getServerValues = await renderOwnerWithPet(AWAITING);

  await pressButton("Mark picked up");
  await pressButton("Mark 2 picked up");

  await waitFor(() => expect(getServerValues("status")).toEqual(["in_transport", "in_transport"]));
  expect(screen.queryByRole("checkbox")).toBeNull();
});

test("does not pick up a deselected pet", async () => {
  const getServerValues = await renderOwnerWithPet(AWAITING);

  await pressButton("Mark picked up");
  await userEvent.press(screen.getByRole("checkbox", { name: /P-1/ }));
  await pressButton("Mark 1 picked up");

  await waitFor(() => expect(getServerValues("status")).toEqual(["in_transport", "awaiting_transport"]));
});

test("gives a pet the destination of its owner", async () => {
  const getServerValues = await renderOwnerWithPet({});

  await pressButton("Choose destination");
  await userEvent.press(screen.getByRole("radio", { name: /^Mercy General/ }));
  await pressButton("Set destination");
  await pressButton("Set destination for 2");

  await waitFor(() => expect(getServerValues("destinationFacilityId")).toEqual([facility.id, facility.id]));
});
