import { createRecord, getButton } from "../support/screens.js";
import { expect, expectNoAxeViolations, test } from "./support.js";

const getTile = (page, label) => page.getByRole("button", { name: new RegExp(`^${label} `) });
const getRows = (page) => page.locator("tbody").getByRole("row");

async function openBoard(openConsole, incident) {
  const page = await openConsole("supervisor");
  await page.getByRole("link", { name: incident.name }).click();
  await expect(page.getByText("Live", { exact: true })).toBeVisible();
  return page;
}

test("a record saved in the app appears on the board while a filter is being typed", async ({
  api,
  incident,
  openConsole,
  openDevice,
}) => {
  await api.createRecord({ incidentId: incident.id, lastName: "Reyes" });
  const phone = await openDevice("responder");
  const board = await openBoard(openConsole, incident);
  const search = board.getByRole("searchbox", { name: "Search tag or name" });
  await search.pressSequentially("Oka");
  await expect(board.getByText("No matching records")).toBeVisible();

  await createRecord(phone, { Triage: "Immediate", "Last name": "Okafor" });

  await expect(getRows(board)).toHaveText([/Immediate[^]*Okafor/]);
  await expect(getTile(board, "Immediate")).toContainText("1 on scene");
  await board.keyboard.type("for");
  await expect(search).toHaveValue("Okafor");
  expect(board.url()).not.toContain("Oka");
});

test("a refresh keeps the filter, the page, the focus and the open menu", async ({
  api,
  incident,
  openConsole,
}) => {
  const addRecord = (triage) => api.createRecord({ incidentId: incident.id, triage });
  await Promise.all(Array.from({ length: 51 }, () => addRecord("minor")));
  await addRecord("immediate");
  const board = await openBoard(openConsole, incident);
  await getTile(board, "Minor").click();
  await expect(board.getByText("1–25 of 51")).toBeVisible();
  await getButton(board, "Next").click();
  await expect(board.getByText("26–50 of 51")).toBeVisible();

  await addRecord("minor");

  await expect(board.getByText("26–50 of 52")).toBeVisible();
  await expect(getButton(board, "Next")).toBeFocused();

  await getButton(board, "Export").click();
  await addRecord("minor");

  await expect(board.getByText("26–50 of 53")).toBeVisible();
  await expect(board.getByRole("link", { name: "HICS 254 form" })).toBeVisible();
  await expectNoAxeViolations(board);
});

test("a tile's filter survives a reload and clears on a second click", async ({
  api,
  incident,
  openConsole,
}) => {
  await api.createRecord({ incidentId: incident.id, triage: "immediate" });
  await api.createRecord({ incidentId: incident.id, triage: "delayed" });
  const board = await openBoard(openConsole, incident);

  await getTile(board, "Delayed").click();
  await expect(board).toHaveURL(/triage=delayed/);
  await board.reload();
  await expect(getRows(board)).toHaveText([/Delayed/]);

  await getTile(board, "Delayed").click();
  await expect(getRows(board)).toHaveText([/Immediate/, /Delayed/]);
});

test("the incident list and an empty board have no axe violations", async ({ incident, openConsole }) => {
  const page = await openBoard(openConsole, incident);
  await expect(page.getByText("No records yet")).toBeVisible();
  await expectNoAxeViolations(page);

  await page.goto("/console/incidents");
  await expectNoAxeViolations(page);
});
