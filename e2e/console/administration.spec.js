import { randomUUID } from "node:crypto";

import { expect, expectNoAxeViolations, test } from "./support.js";

test("an administrator invites a receiver, then deactivates them", async ({ openConsole }) => {
  const username = `dortiz-${randomUUID().slice(0, 8)}`;
  const page = await openConsole("admin");

  await page.getByRole("link", { name: "Add user" }).click();
  await page.getByLabel("Full name").fill("Dana Ortiz");
  await page.getByLabel("Username").fill(username);
  await page.getByLabel("Email").fill(`${username}@tagtrail.example`);
  await page.getByLabel("Facility receiver").check();
  await page.getByRole("button", { name: "Save and invite" }).click();
  await expect(page.getByText("Choose the facility where this receiver works.")).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByLabel("Facility", { exact: true }).selectOption("Lincoln High shelter");
  await page.getByRole("button", { name: "Save and invite" }).click();
  await expect(page.getByText(`An invitation was sent to ${username}@tagtrail.example.`)).toBeVisible();
  const row = page.getByRole("row", { name: username });
  await expect(row).toContainText("Invited");
  await expectNoAxeViolations(page);

  await row.getByRole("link").click();
  await page.getByLabel("Active").uncheck();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(row).toContainText("Deactivated");

  await row.getByRole("link").click();
  await page.getByRole("link", { name: "History" }).click();
  await expect(page.getByRole("row", { name: "Active: no (was yes)" })).toContainText("Alex Turner");
  await expectNoAxeViolations(page);
});

test("each administration section passes axe", async ({ openConsole }) => {
  const page = await openConsole("admin");

  for (const name of ["Devices", "Facilities", "Units", "Incident participants", "Partners and sign-in"]) {
    const link = page.getByRole("navigation", { name: "Administration" }).getByRole("link", { name });
    await link.click();
    await expect(link).toHaveAttribute("aria-current", "page");
    await expectNoAxeViolations(page);
  }
});
