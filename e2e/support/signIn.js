import { getDemoAccount } from "../../dev/launcher/accounts.mjs";

/** Presses the app's sign-in button and returns the popup. On a wide `page`, `app` is the phone's frame. */
export async function openLoginPopup(page, app = page) {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    app.getByRole("button", { name: /^(Sign in|Retry sign-in)/ }).click(),
  ]);
  return popup;
}

/** Enters a demo account's credentials in the login popup, and waits until it closes. */
export async function submitLogin(page, username, app = page) {
  const popup = await openLoginPopup(page, app);
  await popup.getByLabel("Username").fill(username);
  await popup.getByLabel(/^Password/).fill(getDemoAccount(username).password);
  await Promise.all([
    popup.waitForEvent("close"),
    popup.getByRole("button", { name: "Sign in" }).click({ noWaitAfter: true }),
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
