import { SERVER_URL } from "../../support/environment.js";
import { test } from "../../support/fixtures.js";
import { getButton } from "../../support/screens.js";
import { captureDialog, capturePage, signInToConsole } from "./actions.js";

test.use({ baseURL: SERVER_URL });

test("supervisor", async ({ page }) => {
  await signInToConsole(page, { username: "supervisor" });
  await getButton(page, "Carla Mendez").click();
  await capturePage(page, "incidents-user-menu");
  await page.getByRole("link", { name: "I-35 bus collision" }).click();
  await capturePage(page, "board");
  const boardUrl = page.url();

  await page.getByRole("link", { name: "T-1012" }).click();
  await capturePage(page, "record");
  await captureDialog(getButton(page, "Void"), "record-void");
  await page.goto(`${boardUrl}?kind=pet&triage=expectant`);
  await capturePage(page, "board-no-match");
  await page.goto(`${boardUrl}/hics-254`);
  await capturePage(page, "hics-254", { fullPage: false });
});

test("person search", async ({ page }) => {
  await signInToConsole(page, { username: "reunification" });
  await capturePage(page, "search");
  for (const [name, query] of Object.entries({ "search-results": "T-100", "search-no-match": "Xylander" })) {
    await page.getByLabel("Name or tag number").fill(query);
    await Promise.all([page.waitForResponse("/console/search"), page.keyboard.press("Enter")]);
    await capturePage(page, name);
  }
});

test("audit log", async ({ page }) => {
  await signInToConsole(page, { username: "privacy_officer" });
  await capturePage(page, "audit", { fullPage: false });
  await page.getByPlaceholder("Tag or record ID").fill("Z-0");
  await Promise.all([page.waitForResponse("/console/audit"), page.keyboard.press("Enter")]);
  await capturePage(page, "audit-no-match");
});

test("administration", async ({ page }) => {
  await signInToConsole(page, { username: "admin" });
  for (const section of ["user", "facility", "unit", "incident"]) {
    await page.goto(`/admin/${section}/`);
    await capturePage(page, `admin-${section}-list`, { fullPage: false });
    await page.getByRole("table").locator("tbody").getByRole("link").first().click();
    await capturePage(page, `admin-${section}-form`);
  }
  for (const path of ["user/add", "devicesession", "organisation"]) {
    await page.goto(`/admin/${path}/`);
    await capturePage(page, `admin-${path.replace("/", "-")}`);
  }
});
