import { setCameraPermission, showBarcode } from "./support/camera.js";
import { expect, test } from "./support/fixtures.js";
import { getButton, getRadio, getRecordRow, getVisibleText, setAirplaneMode } from "./support/screens.js";

const LICENCE_PAYLOAD =
  "@\n\u001e\rANSI 636014090001DL00310090DLDCSOKAFOR\nDACTOMAS\nDBB11051968\nDBC1\nDAG9 HARBOR WAY\nDAIEUREKA\nDAJCA\nDAK955010000\r";

test("acceptance check 3: scanning T-1001 opens the existing record and makes no duplicate", async ({
  api,
  incident,
  openDevice,
}) => {
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1001" });
  const responder = await openDevice("responder");
  await expect(getRecordRow(responder, "T-1001")).toBeVisible();

  await getButton(responder, "Scan").click();
  await showBarcode(responder, "T-1001");

  await expect(responder.getByRole("heading", { name: "T-1001" })).toBeVisible();
  await getButton(responder, "Back").click();
  await expect(responder.getByTestId("record-row")).toHaveCount(1);
  expect(await api.listRecords(incident.id)).toHaveLength(1);
});

test("acceptance check 4: with camera permission denied, the scanner explains and offers manual entry", async ({
  openDevice,
}) => {
  const responder = await openDevice("responder");
  await setCameraPermission(responder, "denied");

  await getButton(responder, "Scan").click();

  await expect(getVisibleText(responder, "Camera access is off")).toBeVisible();
  await expect(getButton(responder, "Open settings")).toBeVisible();
  await getButton(responder, "Enter manually").click();
  await expect(responder.getByRole("textbox", { name: "Tag number" })).toBeEditable();
});

test("acceptance check 5: a scanned licence fills name, date of birth and address, and waits for confirmation", async ({
  api,
  incident,
  openDevice,
}) => {
  const address = "9 HARBOR WAY, EUREKA, CA 95501";
  const responder = await openDevice("responder");
  await getButton(responder, "Scan").click();
  await getRadio(responder, "Licence").click();

  await showBarcode(responder, LICENCE_PAYLOAD);

  for (const text of ["TOMAS", "OKAFOR", "11/05/1968", address]) {
    await expect(getVisibleText(responder, text)).toBeVisible();
  }
  expect(await api.listRecords(incident.id)).toEqual([]);

  await getButton(responder, "Use these details").click();
  await getButton(responder, "Save").click();
  await expect
    .poll(() => api.listRecords(incident.id))
    .toMatchObject([{ firstName: "TOMAS", lastName: "OKAFOR", dob: "1968-11-05", sex: "m", address }]);
});

test("an unused tag scanned in airplane mode opens a new record with that tag", async ({ openDevice }) => {
  const responder = await openDevice("responder");
  await setAirplaneMode(responder, true);

  await getButton(responder, "Scan").click();
  await showBarcode(responder, "T-2002");
  await getButton(responder, "Save").click();

  await expect(getRecordRow(responder, "T-2002")).toBeVisible();
});
