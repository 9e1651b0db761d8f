import { randomUUID } from "node:crypto";

import { URI } from "otpauth";

import { createAccount } from "../support/accounts.js";
import { SERVER_URL } from "../support/environment.js";
import { openLoginPopup, submitCode, submitLoginForm } from "../support/signIn.js";
import { startOidcProvider } from "../support/startOidcProvider.js";
import { test as base, expect, expectNoAxeViolations } from "./support.js";

const SECURITY_URL = `${SERVER_URL}/accounts/security/`;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  oidcAccount: async ({}, provide) => {
    const organisationId = randomUUID();
    const redirectUri = `${SERVER_URL}/accounts/oidc/${organisationId}/callback/`;
    const { stopServer, ...provider } = await startOidcProvider({ redirectUri });
    await provide(createAccount({ organisationId, provider }));
    stopServer();
  },
});

async function submitWorkAccount(page, { username, email, password }) {
  await page.getByLabel("Username or email").fill(username);
  await page.getByRole("button", { name: "Use my work account" }).click();
  await page.getByPlaceholder("Enter any login").fill(email);
  await page.getByPlaceholder("and password").fill(password);
  await page.getByRole("button", { name: "Sign-in" }).click();
}

test("a new user enrols an authenticator before the app signs in", async ({ page }) => {
  const account = createAccount();
  await page.goto("/");
  const popup = await openLoginPopup(page);
  await submitLoginForm(popup, account);

  const totp = URI.parse(await popup.getByRole("link", { name: "Add on this device" }).getAttribute("href"));
  expect((await popup.getByTestId("totp-secret").innerText()).replaceAll(" ", "")).toBe(totp.secret.base32);
  await submitCode(popup, "0");
  await expect(popup.getByText("That code is not correct")).toBeInViewport();
  await expectNoAxeViolations(popup);

  await submitCode(popup, totp.generate());
  await expect(popup.getByRole("listitem")).toHaveCount(10);
  const recoveryCode = await popup.getByRole("listitem").first().innerText();
  await expectNoAxeViolations(popup);
  await popup.getByRole("button", { name: "I have saved them" }).click({ noWaitAfter: true });
  await expect(page.getByText("No active incidents")).toBeVisible();

  await page.goto(SECURITY_URL);
  await expectNoAxeViolations(page);
  await submitLoginForm(page, account);
  await expect(page.getByRole("heading", { name: "Enter your code" })).toBeVisible();
  await expectNoAxeViolations(page);
  await submitCode(page, recoveryCode);
  await expect(page.getByText("9 recovery codes left")).toBeVisible();
  await expectNoAxeViolations(page);
});

test("the organisation's provider asks for credentials at each sign-in", async ({ page, oidcAccount }) => {
  await page.goto("/");
  const popup = await openLoginPopup(page);
  await submitWorkAccount(popup, oidcAccount);
  await popup.getByRole("button", { name: "Continue" }).click({ noWaitAfter: true });
  await expect(page.getByText("No active incidents")).toBeVisible();

  await page.goto(SECURITY_URL);
  await submitWorkAccount(page, oidcAccount);

  await expect(page.getByText("You sign in with your work account")).toBeVisible();
  await expectNoAxeViolations(page);
});

test("a provider cannot sign in another organisation's user", async ({ page, oidcAccount }) => {
  await page.goto(SECURITY_URL);
  await submitWorkAccount(page, { ...oidcAccount, email: "supervisor@tagtrail.example" });
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByText("No Tagtrail user in your organisation")).toBeVisible();
  await expectNoAxeViolations(page);
});
