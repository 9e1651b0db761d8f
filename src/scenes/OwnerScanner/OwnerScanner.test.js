import { screen, waitFor } from "@testing-library/react-native";

import { buildRecord } from "../../../dev/testing/builders";
import { renderScene } from "../../../dev/testing/renderScene";
import { scanBarcode } from "../../../dev/testing/scanBarcode";
import OwnerScanner from ".";

const owner = buildRecord({ tagNumber: "T-1" });
const pet = buildRecord({ kind: "pet", tagNumber: "T-2" });
const property = buildRecord({ kind: "property", tagNumber: "T-3" });
const duplicates = [buildRecord({ tagNumber: "T-4" }), buildRecord({ duplicateTagNumber: "T-4" })];

const renderScanner = () =>
  renderScene(OwnerScanner, { records: [owner, pet, property, ...duplicates], params: { recordId: pet.id } });
const getOwnerId = ({ session }) => session.stores.records.getState().recordsById.get(pet.id).ownerId;

test("links the scanned owner offline and goes back", async () => {
  const scene = await renderScanner();
  scene.server.setMode("offline");

  await scanBarcode(scene.adapters.camera, "t-1");

  await waitFor(() => expect(scene.getCurrentRoute().name).toBe("Incident"));
  expect(getOwnerId(scene)).toBe(owner.id);
});

test("links an unresolved duplicate whose tag has no holder", async () => {
  const untagged = buildRecord({ duplicateTagNumber: "T-5" });
  const scene = await renderScene(OwnerScanner, { records: [pet, untagged], params: { recordId: pet.id } });

  await scanBarcode(scene.adapters.camera, "T-5");

  await waitFor(() => expect(getOwnerId(scene)).toBe(untagged.id));
});

test.each([
  ["T-9", "No record has tag T-9"],
  ["T-2", "T-2 is this record’s own tag"],
  ["T-3", "T-3 is not a person’s tag"],
  ["T-4", "T-4 is on several records"],
])("refuses tag %s with its reason", async (tagNumber, expectedTitle) => {
  const scene = await renderScanner();

  await scanBarcode(scene.adapters.camera, tagNumber);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(getOwnerId(scene)).toBeNull();
});
