import { getButton, getRecordRow } from "../support/screens.js";
import { expect, expectNoAxeViolations, test } from "./support.js";

test("a voided discharge stays in the history and reopens the record in the app", async ({
  api,
  incident,
  openConsole,
  openDevice,
}) => {
  const record = await api.createRecord({ incidentId: incident.id, tagNumber: "T-1001" });
  await api.createStatusEvent(record.id, {
    from: "registered",
    to: "discharged",
    disposition: "refused_care",
  });
  const phone = await openDevice("responder");
  await expect(getRecordRow(phone, "T-1001")).toContainText("Discharged");
  const page = await openConsole("supervisor");
  await page.goto(`/console/records/${record.id}`);

  await getButton(page, "Void").click();
  await getButton(page, "Void status").click();
  await expect(page.getByText("Enter a reason.")).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByLabel("Reason").fill("Wrong patient");
  await getButton(page, "Void status").click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("listitem").filter({ hasText: "Discharged" })).toContainText("Wrong patient");
  await expect(getButton(page, "Void")).toBeHidden();
  await expectNoAxeViolations(page);
  await expect(getRecordRow(phone, "T-1001")).toContainText("Registered");
});
