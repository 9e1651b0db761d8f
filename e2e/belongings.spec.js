import { setCameraPermission, showBarcode } from "./support/camera.js";
import { expect, test } from "./support/fixtures.js";
import { fillEditor, getButton, getRadio, getRecordRow, setAirplaneMode } from "./support/screens.js";

test("a pet linked offline by its owner's tag is transported with the owner", async ({
  api,
  incident,
  openDevice,
}) => {
  const owner = await api.createRecord({ incidentId: incident.id, tagNumber: "T-7001", firstName: "Mei" });
  const [facility] = await api.listFacilities();
  const responder = await openDevice("responder");
  await expect(getRecordRow(responder, "Mei")).toBeVisible();
  await setCameraPermission(responder, "granted");
  await setAirplaneMode(responder, true);

  await getButton(responder, "New record").click();
  await getRadio(responder, "Pet").click();
  await fillEditor(responder, { "Pet’s name": "Biscuit" });
  await getButton(responder, "Scan owner’s tag").click();
  await showBarcode(responder, "T-7001");
  await expect(getButton(responder, "Owner, T-7001 · Mei")).toBeVisible();
  await getButton(responder, "Save").click();

  await getRecordRow(responder, "Mei").click();
  await expect(getButton(responder, "Biscuit, Pet · Registered")).toBeVisible();
  await getButton(responder, "Notify").click();
  await responder.getByRole("radio", { name: facility.name }).click();
  await expect(responder.getByRole("checkbox", { name: "Biscuit" })).toBeChecked();
  await responder.getByRole("button", { name: `to ${facility.name}` }).click();
  await setAirplaneMode(responder, false);

  const transport = { status: "awaiting_transport", destinationFacilityId: facility.id };
  await expect
    .poll(() => api.listRecords(incident.id))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: owner.id, ...transport }),
        expect.objectContaining({ firstName: "Biscuit", ownerId: owner.id, ...transport }),
      ]),
    );
});
