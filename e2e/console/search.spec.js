import { expect, expectNoAxeViolations, test } from "./support.js";

test("finds a misspelled name and keeps it out of the URL", async ({ api, incident, openConsole }) => {
  await api.createRecord({ incidentId: incident.id, firstName: "Zoë", lastName: "Quiñonez" });
  const page = await openConsole("reunification");
  await expectNoAxeViolations(page);

  await page.getByLabel("Name or tag number").fill("quinones zoe");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("row", { name: incident.name })).toContainText("At the incident site");
  await expect(page).toHaveURL("/console/search");
  await expectNoAxeViolations(page);
});

test("shows a match's name and location together on a phone", async ({ api, incident, openConsole }) => {
  await api.createRecord({ incidentId: incident.id, firstName: "Ximena", lastName: "Featherstonehaugh" });
  const page = await openConsole("reunification");
  await page.setViewportSize({ width: 320, height: 1200 });

  await page.getByLabel("Name or tag number").fill("ximena featherstonehaugh");
  await page.keyboard.press("Enter");

  const row = page.getByRole("row", { name: incident.name });
  await row.scrollIntoViewIfNeeded();
  await expect(row).toBeInViewport({ ratio: 1 });
  await expectNoAxeViolations(page);
});
