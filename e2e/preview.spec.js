import { expect, test } from "./support/fixtures.js";
import { createRecord, getVisibleText, openIncident } from "./support/screens.js";
import { signIn } from "./support/signIn.js";

test.use({ viewport: { width: 1280, height: 900 } });

test("the panel's airplane mode holds uploads until it is switched off", async ({ api, incident, page }) => {
  const phone = page.getByTitle("Phone").contentFrame();
  const airplaneMode = page.getByRole("switch", { name: "Airplane mode" });
  await page.goto("/");
  await signIn(page, "responder", phone);
  await openIncident(phone, incident.name);

  await airplaneMode.check();
  await createRecord(phone, { "Tag number": "T-1001" });
  await createRecord(phone, { "Tag number": "T-1002" });
  await expect(getVisibleText(phone, "Offline · 2 changes waiting")).toBeVisible();
  expect(await api.listRecords(incident.id)).toEqual([]);

  await airplaneMode.uncheck();
  await expect(phone.getByRole("img", { name: "Synced", exact: true })).toHaveCount(2);
});
