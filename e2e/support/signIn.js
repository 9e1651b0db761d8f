import { getDemoAccount } from "../../dev/launcher/accounts.mjs";

/** Signs a demo account in through the login popup. `page` must show the preview's sign-in screen. */
export async function signIn(page, username) {
  const [popup] = await Promise.all([
    page.waitForEvent("popup"),
    page.getByRole("button", { name: /sign.in/i }).click(),
  ]);
  await popup.getByLabel("Username").fill(username);
  await popup.getByLabel(/^Password/).fill(getDemoAccount(username).password);
  await Promise.all([
    popup.waitForEvent("close"),
    popup.getByRole("button", { name: "Sign in" }).click({ noWaitAfter: true }),
  ]);
  await page
    .getByRole("button", { name: /^(Menu|Sign out)$/ })
    .first()
    .waitFor();
}
