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
  await page.emulateMedia({ media: "print" });
  await capturePage(page, "hics-254-print", { fullPage: false });
});

test("closed incident", async ({ page, api, incident }) => {
  await api.createRecord({ incidentId: incident.id, tagNumber: "C-1001", triage: "minor" });
  await api.sendRequest("POST", `/incidents/${incident.id}/close`);
  await signInToConsole(page, { username: "supervisor" });
  await capturePage(page, "incidents-closed");
  await page.goto(`/console/incidents/${incident.id}`);
  await capturePage(page, "board-closed");
});

test("unreachable server", async ({ page }) => {
  await page.routeWebSocket(/\/console\/live\//, (socket) => socket.close());
  await signInToConsole(page, { username: "supervisor" });
  await page.getByRole("link", { name: "I-35 bus collision" }).click();
  await page.getByText("Reconnecting").waitFor();
  await page.route("/console/**", (route) => route.abort());
  await page.getByText("Not updating").waitFor();
  await page.getByRole("searchbox").fill("Okafor");
  await page.getByRole("alert").waitFor();
  await capturePage(page, "board-request-error", { fullPage: false });
});

test("responder", async ({ page }) => {
  await signInToConsole(page, { username: "responder" });
  await capturePage(page, "no-sections");
});

test("person search", async ({ page }) => {
  await signInToConsole(page, { username: "reunification" });
  await capturePage(page, "search");
  for (const [name, query] of Object.entries({ "search-results": "T-100", "search-no-match": "Xylander" })) {
    await page.getByLabel("Name or tag number").fill(query);
    await Promise.all([page.waitForResponse("/console/search"), page.keyboard.press("Enter")]);
    await capturePage(page, name, { includesPhones: true });
  }
});

test("audit log", async ({ page }) => {
  await signInToConsole(page, { username: "privacy_officer" });
  await capturePage(page, "audit", { fullPage: false });
  await page.getByPlaceholder("Tag or record ID").fill("Z-0");
  await Promise.all([page.waitForResponse("/console/audit"), page.keyboard.press("Enter")]);
  await capturePage(page, "audit-no-match");

  await page.getByLabel("From", { exact: true }).fill("2025-03-14T12:00");
  await page.getByLabel("To", { exact: true }).fill("2025-03-13T12:00");
  await getButton(page, "Apply").click();
  await page.getByText("Check the filters").waitFor();
  await capturePage(page, "audit-filter-error");
});

test("audit event", async ({ page, api, incident }) => {
  for (let index = 0; index < 12; index += 1) {
    await api.createRecord({ incidentId: incident.id, tagNumber: `A-${1000 + index}` });
  }
  const [record] = await api.listRecords(incident.id);
  await signInToConsole(page, { username: "privacy_officer" });
  await page.getByPlaceholder("Tag or record ID").fill(record.id);
  await Promise.all([page.waitForResponse("/console/audit"), page.keyboard.press("Enter")]);
  await page.getByRole("link", { name: "and 11 more" }).first().click();
  await capturePage(page, "audit-event");
});
