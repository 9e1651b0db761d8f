import { readFile } from "node:fs/promises";

import { expect, expectNoAxeViolations, test } from "./support.js";

async function selectExport(page, incident, name) {
  await page.getByRole("link", { name: incident.name }).click();
  await page.getByText("Export", { exact: true }).click();
  await page.getByRole("link", { name }).click();
}

test.beforeEach(async ({ api, incident }) => {
  await api.createRecord({
    incidentId: incident.id,
    tagNumber: "00123",
    firstName: "Zoë",
    lastName: "Muñoz",
  });
});

test("downloads the incident as CSV", async ({ incident, openConsole }) => {
  const page = await openConsole("supervisor");

  const [download] = await Promise.all([page.waitForEvent("download"), selectExport(page, incident, "CSV")]);

  expect(await readFile(await download.path(), "utf8")).toContain(
    '"00123\t","Patient","No triage","Muñoz","Zoë"',
  );
});

test("prints only the HICS 254 form", async ({ incident, openConsole }) => {
  const page = await openConsole("supervisor");
  await selectExport(page, incident, "HICS 254");
  await expectNoAxeViolations(page);

  await page.emulateMedia({ media: "print" });

  await expect(page.getByRole("cell", { name: "Muñoz, Zoë" })).toBeVisible();
  await expect(page.getByRole("banner")).toBeHidden();
  await expect(page.getByRole("button", { name: "Print" })).toBeHidden();
});

test("disables printing until the selected facility is shown", async ({ incident, openConsole }) => {
  const page = await openConsole("supervisor");
  await selectExport(page, incident, "HICS 254");

  await page.getByLabel("Area").selectOption("Mercy General");
  await expect(page.getByRole("button", { name: "Print" })).toBeDisabled();
  await page.getByRole("button", { name: "Show" }).click();

  await expect(page.getByText("No people to list for this facility.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Print" })).toBeEnabled();
});
