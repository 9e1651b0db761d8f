import { getDemoAccount } from "../../../dev/launcher/accounts.mjs";
import { runServerTool } from "../../../dev/launcher/processes.mjs";
import { getServerEnvironment } from "../../../dev/launcher/server.mjs";
import { DATABASE_SUFFIX, SERVER_URL, USES_DEV_SERVERS } from "../../support/environment.js";
import { submitLoginForm } from "../../support/signIn.js";
import { captureState, PHONE_SIZES } from "../captureState.js";

const TABLET_SIZE = { width: 768, height: 1024 };
const DESKTOP_SIZE = { width: 1440, height: 900 };

export function capturePage(page, name, { fullPage = true, includesPhones = false } = {}) {
  const sizes = [...(includesPhones ? PHONE_SIZES : []), TABLET_SIZE, DESKTOP_SIZE];
  return captureState(page, `console-${name}`, { sizes, fullPage });
}

/** Captures the dialog that `button` opens, and closes it. */
export async function captureDialog(button, name) {
  const page = button.page();
  await button.first().click();
  await page.getByRole("dialog").waitFor();
  await capturePage(page, name, { fullPage: false });
  await page.keyboard.press("Escape");
}

export async function signInToConsole(page, { username, account = getDemoAccount(username) }) {
  await page.goto(`${SERVER_URL}/console/`);
  await submitLoginForm(page, account);
  await page.waitForURL(({ pathname }) => pathname !== "/accounts/login/");
}

export function runDatabaseScript(fileName, ...args) {
  return runServerTool("python", [`../dev/database/${fileName}`, ...args], {
    env: getServerEnvironment({ databaseSuffix: USES_DEV_SERVERS ? "" : DATABASE_SUFFIX }),
    captureOutput: true,
  });
}

export async function makeSessionIdle(page) {
  const cookies = await page.context().cookies();
  runDatabaseScript("make_session_idle.py", cookies.find(({ name }) => name === "sessionid").value);
  await page.reload();
}
