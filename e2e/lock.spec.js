import { expect, test } from "./support/fixtures.js";
import { fillEditor, getButton, openIncident } from "./support/screens.js";
import { signIn } from "./support/signIn.js";

test.use({ viewport: { width: 1280, height: 900 } });

const getPhone = (page) => page.getByTitle("Phone").contentFrame();

test.beforeEach(async ({ incident, page }) => {
  const phone = getPhone(page);
  await page.goto("/");
  await signIn(page, "responder", phone);
  await getButton(phone, "Use location").click();
  await openIncident(phone, incident.name);
  await getButton(phone, "New record").click();
  await fillEditor(phone, { Triage: "Immediate", "First name": "Luis" });
});

test("the lock keeps a half-filled form", async ({ api, incident, page }) => {
  const phone = getPhone(page);

  await getButton(page, "Lock the app").click();
  await expect(phone.getByRole("heading", { name: "Locked" })).toBeVisible();
  await expect(phone.getByRole("textbox")).toHaveCount(0);

  await getButton(phone, "Unlock").click();
  await getButton(phone, "Save").click();
  await expect
    .poll(() => api.listRecords(incident.id))
    .toMatchObject([{ firstName: "Luis", triage: "immediate", location: { latitude: 30.2849 } }]);
});

test("a phone without a passcode unlocks with a sign-in and keeps the form", async ({ page }) => {
  const phone = getPhone(page);
  await page.getByRole("switch", { name: "Phone passcode" }).uncheck();
  await getButton(page, "Lock the app").click();

  // signIn waits for the menu, which the passcode warning covers.
  await Promise.all([signIn(page, "responder", phone), getButton(phone, "Continue without one").click()]);

  await expect(phone.getByRole("textbox", { name: "First name" })).toHaveValue("Luis");
});
