import { URI } from "otpauth";

import { createAccount } from "../../support/accounts.js";
import { SERVER_URL } from "../../support/environment.js";
import { test } from "../../support/fixtures.js";
import { getButton } from "../../support/screens.js";
import { submitCode, submitLoginForm } from "../../support/signIn.js";
import { capturePage, runDatabaseScript, signInToConsole } from "./actions.js";

const SECURITY_PATHS = {
  security: "security",
  "password-change": "password/change",
  "mfa-replace-codes": "totp/recovery-codes",
  "mfa-remove": "totp/remove",
};

test.use({ baseURL: SERVER_URL });

test("sign-in and password reset", async ({ page }) => {
  await page.goto("/console/");
  await capturePage(page, "sign-in");
  await submitLoginForm(page, { username: "unknown-user", password: "mistyped-password" });
  await capturePage(page, "sign-in-error");

  await page.getByRole("link", { name: "Forgot your password?" }).click();
  await capturePage(page, "password-reset");
  await page.goto("/accounts/password/reset/done/");
  await capturePage(page, "password-reset-sent");
  await page.goto("/accounts/password/set/0-expired/");
  await capturePage(page, "password-link-expired");
  await page.goto("/accounts/password/set/done/");
  await capturePage(page, "password-saved");
});

test("multi-factor authentication", async ({ page }) => {
  const account = createAccount();
  await signInToConsole(page, { account });
  await capturePage(page, "mfa-enrol");
  const totp = URI.parse(await page.getByRole("link", { name: "Add on this device" }).getAttribute("href"));
  await submitCode(page, totp.generate());
  await capturePage(page, "mfa-recovery-codes");
  await getButton(page, "I have saved them").click();
  await capturePage(page, "incidents-empty");

  for (const [name, path] of Object.entries(SECURITY_PATHS)) {
    await page.goto(`/accounts/${path}/`);
    await capturePage(page, name);
  }

  await page.context().clearCookies();
  await signInToConsole(page, { account });
  await submitCode(page, "0");
  await capturePage(page, "mfa-code-error");
});

test("refusals", async ({ page }) => {
  await page.goto("/accounts/inactive/");
  await capturePage(page, "account-inactive");
  await page.goto("/auth/authorize");
  await capturePage(page, "invalid-authorization");
  await signInToConsole(page, { username: "no_role" });
  await capturePage(page, "no-role");
  await page.goto("/console/incidents");
  await capturePage(page, "403");
  await page.goto("/console/missing");
  await capturePage(page, "404");
});

test("emails and error pages", async ({ page }) => {
  const htmlByName = JSON.parse(runDatabaseScript("render_templates.py"));
  for (const [name, body] of Object.entries(htmlByName)) {
    // The server's origin resolves the page's style sheets.
    await page.route("/template", (route) => route.fulfill({ body, contentType: "text/html" }));
    await page.goto("/template");
    await capturePage(page, name.replace(/[/_]/g, "-"));
  }

  await page.goto(htmlByName["email/password_reset"].match(/\/accounts\/password\/set\/[^"]+/)[0]);
  await capturePage(page, "password-choose");
});
