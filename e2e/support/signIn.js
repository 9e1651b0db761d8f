import { getDemoAccount } from "../../dev/launcher/accounts.mjs";

/** Presses the app's sign-in button and returns the popup. On a wide `page`, `app` is the phone's frame. */
export async function openLoginPopup(page, app = page) {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    app.getByRole("button", { name: /^(Sign in|Retry sign-in)/ }).click(),
  ]);
  return popup;
}

export async function submitLoginForm(page, { username, password }, clickOptions) {
  await page.getByLabel("Username").fill(username);
  await page.getByLabel(/^Password/).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click(clickOptions);
}

/** Submits the two-factor form. */
export async function submitCode(page, code) {
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await page.getByRole("button", { name: "Verify" }).click();
}

/** Enters a demo account's credentials in the login popup, and waits until it closes. */
export async function submitLogin(page, username, app = page) {
  const popup = await openLoginPopup(page, app);
  await Promise.all([
    popup.waitForEvent("close"),
    submitLoginForm(popup, getDemoAccount(username), { noWaitAfter: true }),
  ]);
}

/** Signs a demo account in through the login popup. */
export async function signIn(page, username, app = page) {
  await submitLogin(page, username, app);
  // An account without roles has no menu.
  await app
    .getByRole("button", { name: /^(Menu|Sign out)$/ })
    .first()
    .waitFor();
}
