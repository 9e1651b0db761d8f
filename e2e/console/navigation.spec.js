import { expect, expectNoAxeViolations, test } from "./support.js";

test("lists only the user's sections and signs out through the user menu", async ({ openConsole, api }) => {
  const page = await openConsole("supervisor");
  await expect(page.getByRole("navigation", { name: "Main" }).getByRole("link")).toHaveText(["Incidents"]);

  await page.getByRole("button", { name: api.profile.displayName }).click();
  await expectNoAxeViolations(page);
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.waitForURL(/\/accounts\/login\//);

  await page.goto("/console/");
  await expect(page).toHaveURL(/\/accounts\/login\//);
});

test("leads from a forbidden page back to the home page", async ({ openConsole }) => {
  const page = await openConsole("responder");

  await page.goto("/console/incidents");
  await expect(page.getByRole("heading", { name: "No access" })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole("link", { name: "Go to the home page" }).click();
  await expect(page.getByRole("heading", { name: "Open the Tagtrail app" })).toBeVisible();
  await expectNoAxeViolations(page);
});
