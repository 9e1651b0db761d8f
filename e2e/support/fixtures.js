import { randomUUID } from "node:crypto";

import { test as base, expect } from "@playwright/test";

import { getDemoAccount } from "../../dev/launcher/accounts.mjs";
import { openApiSession } from "../../dev/launcher/apiSession.mjs";
import { SERVER_URL } from "./environment.js";
import { openIncident } from "./screens.js";
import { signIn } from "./signIn.js";

export { expect };

/** Against the dev servers, saving a source file would reload the app in the middle of a test. */
function blockHotReload(context) {
  return context.routeWebSocket(/\/(hot|message)$/, () => {});
}

export const test = base.extend({
  context: async ({ context }, provide) => {
    await blockHotReload(context);
    await provide(context);
  },

  /** The supervisor's API session. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  api: async ({}, provide) => {
    await provide(await openApiSession({ serverUrl: SERVER_URL, username: "supervisor" }));
  },

  /** An empty incident that no other test uses. */
  incident: async ({ api }, provide) => {
    await provide(await api.createIncident({ name: `Drill ${randomUUID().slice(0, 8)}` }));
  },

  /** `openDevice(username)` returns the page of a new phone that is signed in and shows `incident`. */
  openDevice: async ({ browser, incident }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (username) => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
      await blockHotReload(context);

      const page = await context.newPage();
      await page.goto("/");
      await signIn(page, username);
      await openIncident(page, incident.name, getDemoAccount(username).facility);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
