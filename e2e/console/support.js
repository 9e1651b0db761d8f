import AxeBuilder from "@axe-core/playwright";

import { getDemoAccount } from "../../dev/launcher/accounts.mjs";
import { SERVER_URL } from "../support/environment.js";
import { test as base, expect } from "../support/fixtures.js";
import { submitLoginForm } from "../support/signIn.js";

export { expect };

export const test = base.extend({
  /** `openConsole(username)` returns a signed-in desktop page. Its relative URLs resolve to the server. */
  openConsole: async ({ browser }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (username) => {
      const context = await browser.newContext({
        baseURL: SERVER_URL,
        viewport: { width: 1440, height: 900 },
      });
      contexts.push(context);
      context.on("weberror", (webError) => pageErrors.push(webError.error()));
      context.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) pageErrors.push(message.text());
      });

      const page = await context.newPage();
      await page.goto("/console/");
      await submitLoginForm(page, getDemoAccount(username));
      await page.waitForURL(({ pathname }) => !pathname.startsWith("/accounts/"));
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Runs axe-core on the current state of `page` in the dark and the light theme. */
export async function expectNoAxeViolations(page) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const summaries = violations.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
    expect(summaries, `axe violations in the ${colorScheme} theme`).toEqual([]);
  }
}

/** Notifies Mercy General of a new patient, whose tag is unique because the inbox spans incidents. */
export async function sendPatient(api, incident, tagSuffix = "") {
  const tagNumber = `D-${incident.id.slice(0, 8).toUpperCase()}${tagSuffix}`;
  const { id: facilityId } = (await api.listFacilities()).find(({ name }) => name === "Mercy General");
  const { id: recordId } = await api.createRecord({
    incidentId: incident.id,
    tagNumber,
    triage: "immediate",
  });
  await api.sendNotification({ recordId, facilityId });
  return { tagNumber, recordId };
}
