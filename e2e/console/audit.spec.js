import { expect, expectNoAxeViolations, test } from "./support.js";

async function filterByRecord(page, query) {
  await page.getByLabel("Record", { exact: true }).fill(query);
  await page.getByRole("button", { name: "Apply" }).click();
}

test("shows who created and who exported a record", async ({ api, incident, openConsole }) => {
  const tagNumber = `a-${incident.id.slice(0, 8)}`;
  await api.createRecord({ incidentId: incident.id, tagNumber });
  const supervisor = await openConsole("supervisor");
  await supervisor.request.get(`/console/incidents/${incident.id}/export.csv`);
  const page = await openConsole("privacy_officer");

  await filterByRecord(page, tagNumber);

  await expect(page.locator("tbody tr")).toHaveText([
    /supervisor.*Incident exported/s,
    /supervisor.*Record created/s,
  ]);
  await expect(page).toHaveURL("/console/audit");
  await expectNoAxeViolations(page);
});

test("shows a console sign-in", async ({ openConsole }) => {
  const page = await openConsole("privacy_officer");

  await page.getByLabel("User", { exact: true }).fill("privacy_officer");
  await page.getByLabel("Action").selectOption("Signed in");
  await page.getByRole("button", { name: "Apply" }).click();

  await expect(page.locator("tbody tr").first()).toHaveText(/privacy_officer.*Signed in/s);
});

test("explains that no event matches", async ({ openConsole }) => {
  const page = await openConsole("privacy_officer");

  await filterByRecord(page, "unused-tag");

  await expect(page.getByText("No matching activity")).toBeVisible();
  await expectNoAxeViolations(page);
});

test("lists every record of a large event", async ({ api, incident, openConsole }) => {
  const record = await api.createRecord({ incidentId: incident.id, tagNumber: "T-1" });
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-2" });
  await api.listRecords(incident.id);
  const page = await openConsole("privacy_officer");
  await filterByRecord(page, record.id);
  await expect(page.locator("tbody tr")).toHaveCount(2);

  await page.getByRole("link", { name: "and 1 more" }).click();

  await expect(page.getByRole("region", { name: "2 records" }).getByRole("button")).toHaveCount(2);
  await expectNoAxeViolations(page);
});
