import { SERVER_URL } from "../../support/environment.js";
import { test } from "../../support/fixtures.js";
import { getButton } from "../../support/screens.js";
import { capturePage, signInToConsole } from "./actions.js";

const followLink = (page, name) => page.getByRole("link", { name, exact: true }).first().click();

test.use({ baseURL: SERVER_URL });
test.beforeEach(({ page }) => signInToConsole(page, { username: "admin" }));

test("sections", async ({ page }) => {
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

test("refusals", async ({ page }) => {
  await page.goto("/admin/user/?q=Xylander");
  await capturePage(page, "admin-no-match");
  await followLink(page, "Add user");
  await page.getByLabel("Username").fill("responder");
  await page.getByLabel("Facility receiver").check();
  await getButton(page, "Save and invite").click();
  await capturePage(page, "admin-form-error");

  await followLink(page, "Units");
  await followLink(page, "Medic 12");
  await followLink(page, "Delete");
  await capturePage(page, "admin-delete-refused");
});

test("adding and deleting a unit", async ({ page }) => {
  await page.goto("/admin/unit/add/");
  await page.getByLabel("Name").fill("Rescue boat 2");
  await getButton(page, "Save").click();
  await capturePage(page, "admin-saved", { fullPage: false });
  await followLink(page, "Rescue boat 2");
  await followLink(page, "History");
  await capturePage(page, "admin-history");
  await followLink(page, "Go back");
  await followLink(page, "Delete");
  await capturePage(page, "admin-delete");
  await getButton(page, "Delete unit").click();
});
