import { getButton, getRecordRow, getVisibleText } from "../support/screens.js";
import { expect, expectNoAxeViolations, sendPatient, test } from "./support.js";

async function findEntry(page, tagNumber) {
  await page.getByLabel("Filter by tag or name").fill(tagNumber);
  await expect(page.getByRole("article")).toHaveText([new RegExp(tagNumber)]);
  return page.getByRole("article");
}

test("a diversion typed in the console survives a refresh and reaches the app", async ({
  api,
  incident,
  openConsole,
  openDevice,
}) => {
  const { tagNumber, recordId } = await sendPatient(api, incident);
  const responder = await openDevice("responder");
  await getRecordRow(responder, tagNumber).click();
  const desk = await openConsole("receiver");
  const entry = await findEntry(desk, tagNumber);

  await getButton(entry, "Divert").click();
  await desk.getByLabel("No beds").check();
  await desk.getByLabel("Another reason").fill("Basement flooded");
  await api.createStatusEvent(recordId, { from: "awaiting_transport", to: "in_transport" });
  await expect(entry).toContainText("In transport");
  await expect(desk.getByLabel("Another reason")).toBeFocused();
  await expectNoAxeViolations(desk);
  await getButton(desk, "Divert patient").click();

  await expect(desk.getByRole("dialog")).toBeHidden();
  await expect(desk.getByRole("region", { name: "No longer coming" })).toContainText(tagNumber);
  await expect(getVisibleText(responder, /^Diverted$/).last()).toBeVisible();
  const [{ notifications }] = await api.listRecords(incident.id);
  expect(notifications).toMatchObject([{ status: "diverted", reply: "Basement flooded" }]);
});

test("a new patient alerts, and is confirmed, received and discharged", async ({
  api,
  incident,
  openConsole,
}) => {
  const desk = await openConsole("receiver");
  await desk.getByRole("heading", { level: 1 }).click();
  await expect(getButton(desk, "Sound is on. Test it")).toBeVisible();
  await desk.evaluate(() => {
    globalThis.OscillatorNode.prototype.start = new Proxy(globalThis.OscillatorNode.prototype.start, {
      apply(...parameters) {
        globalThis.hasPlayedTone = true;
        return Reflect.apply(...parameters);
      },
    });
  });

  const { tagNumber, recordId } = await sendPatient(api, incident);
  await expect(desk.getByRole("alert")).toContainText("new patient");
  await expect.poll(() => desk.evaluate(() => globalThis.hasPlayedTone)).toBe(true);
  await expectNoAxeViolations(desk);

  const entry = await findEntry(desk, tagNumber);
  await getButton(entry, "Confirm").click();
  await expect(entry).toContainText("Confirmed");
  await api.createStatusEvent(recordId, { from: "awaiting_transport", to: "in_transport" });
  await api.createStatusEvent(recordId, { from: "in_transport", to: "arrived" });
  await getButton(desk, "Arrived (1)").click();
  await getButton(entry, "Receive").click();
  await getButton(desk, "Received (1)").click();
  await getButton(entry, "Discharge").click();
  await desk.getByLabel("Admitted").check();
  await getButton(desk, "Discharge patient").click();

  await expect(desk.getByRole("dialog")).toBeHidden();
  await expect(entry).toBeHidden();
  const [{ statusEvents }] = await api.listRecords(incident.id);
  expect(statusEvents.at(-1)).toMatchObject({ to: "discharged", disposition: "admitted" });
});
