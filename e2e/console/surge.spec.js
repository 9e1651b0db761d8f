import { getButton } from "../support/screens.js";
import { expect, expectNoAxeViolations, sendPatient, test as base } from "./support.js";

const test = base.extend({
  desk: async ({ openConsole, incident }, provide) => {
    const page = await openConsole("receiver");
    await page.getByLabel("Filter by tag or name").fill(incident.id.slice(0, 8));
    await provide(page);
  },
  board: async ({ openConsole, incident }, provide) => {
    const page = await openConsole("supervisor");
    await page.goto(`/console/incidents/${incident.id}`);
    await provide(page);
  },
});

test("a capacity stated at the desk reaches the board, which warns once it is exceeded", async ({
  api,
  incident,
  desk,
  board,
}) => {
  await sendPatient(api, incident, "1");

  await getButton(desk.getByRole("group", { name: incident.name }), "Set capacity").click();
  await desk.getByLabel("Immediate", { exact: true }).fill("1");
  await desk.getByLabel("Delayed", { exact: true }).fill("4");
  await desk.getByLabel("Minor", { exact: true }).fill("10");
  await expectNoAxeViolations(desk);
  await getButton(desk, "Save capacity").click();

  const facilities = board.getByRole("region", { name: "Facilities" });
  await expect(facilities).toContainText("1 of 1 immediate");
  await expect(facilities).not.toContainText("Over capacity");
  await sendPatient(api, incident, "2");
  await expect(facilities).toContainText("2 of 1 immediate");
  await expect(facilities).toContainText("Over capacity: immediate");
  await expectNoAxeViolations(board);
});

test("a walk-in is unmatched until its record syncs, and arrives on confirmation", async ({
  api,
  incident,
  desk,
  board,
}) => {
  const tagNumber = `W-${incident.id.slice(0, 8)}`;

  await getButton(desk, "Patient is here").click();
  await desk.getByLabel("Incident", { exact: true }).selectOption(incident.id);
  await desk.getByLabel("Tag number").fill(tagNumber);
  await getButton(desk, "Report walk-in").click();

  const report = board.getByRole("group", { name: `Walk-in ${tagNumber}` });
  await expect(report).toContainText("Unmatched");
  await api.createRecord({ incidentId: incident.id, tagNumber, lastName: "Okafor" });
  await expect(report).toContainText("Okafor");
  await expectNoAxeViolations(board);
  await getButton(report, "Confirm arrival").click();

  await expect(report).toBeHidden();
  await getButton(desk, "Arrived (1)").click();
  await expect(desk.getByRole("article")).toContainText("Okafor");
});

test("a selection survives a refresh, and only the selected patients are confirmed", async ({
  api,
  incident,
  desk,
}) => {
  const entries = desk.getByRole("article");
  await sendPatient(api, incident, "1");
  await sendPatient(api, incident, "2");
  await expect(entries).toHaveCount(2);

  await desk.getByLabel("Select all").check();
  await sendPatient(api, incident, "3");
  await expect(entries).toHaveCount(3);
  await expectNoAxeViolations(desk);
  await getButton(desk, "Confirm selected").click();

  await expect(entries).toHaveText([/Confirmed/, /Confirmed/, /Pending/]);
});
