import { expect, test as base } from "./support.js";

const test = base.extend({
  /** The supervisor's board of `incident`, with a switch for its socket. */
  board: async ({ openConsole, incident }, provide) => {
    const page = await openConsole("supervisor");
    let isSocketAvailable = true;
    let currentSocket;
    await page.routeWebSocket(/\/console\/live\//, (socket) => {
      currentSocket = socket;
      return isSocketAvailable ? socket.connectToServer() : socket.close();
    });
    await page.clock.install();
    await page.getByRole("link", { name: incident.name }).click();
    const status = page.locator("#live-status");
    await expect(status).toHaveText("Live");

    async function setSocketAvailable(isAvailable) {
      isSocketAvailable = isAvailable;
      if (!isAvailable) await currentSocket.close();
    }
    await provide({ page, status, setSocketAvailable });
  },
});

test("shows a dropped socket, polls and reconnects", async ({ board, api, incident }) => {
  await board.setSocketAvailable(false);
  await expect(board.status).toContainText("Reconnecting");

  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1" });
  await expect(board.page.getByRole("row", { name: "T-1" })).toBeVisible();

  await board.setSocketAvailable(true);
  await expect(board.status).toHaveText("Live");

  await api.createRecord({ incidentId: incident.id, tagNumber: "T-2" });
  await expect(board.page.getByRole("row", { name: "T-2" })).toBeVisible();
});

test("shows failed refreshes until one succeeds", async ({ board, api, incident }) => {
  await board.page.route("**/console/**", (route) => route.fulfill({ status: 502 }));
  await api.createRecord({ incidentId: incident.id, tagNumber: "T-1" });
  await expect(board.status).toContainText("Not updating");

  await board.page.unroute("**/console/**");

  await expect(board.status).toHaveText("Live");
  await expect(board.page.getByRole("row", { name: "T-1" })).toBeVisible();
});

test("refreshes at once and coalesces the rest of a burst", async ({ board: { page } }) => {
  await page.goto("/console/");
  await page.clock.pauseAt(Date.now() + 60_000);
  const getRefreshCount = () => page.evaluate(() => window.refreshCount);

  await page.evaluate(async (moduleUrl) => {
    const { requestRefresh } = await import(moduleUrl);
    window.refreshCount = 0;
    document.body.addEventListener("refresh", () => window.refreshCount++);
    for (let index = 0; index < 10; index++) requestRefresh();
  }, "/static/js/console/refresh.js");
  expect(await getRefreshCount()).toBe(1);

  await page.clock.runFor(2_000);
  expect(await getRefreshCount()).toBe(2);
});

test("shows an error when a user's request fails", async ({ board: { page } }) => {
  await page.route("**/console/**", (route) => route.abort());

  await page.getByRole("searchbox").fill("Okafor");

  await expect(page.getByRole("alert")).toContainText("The server did not answer");
});

test("conceals records at the idle timeout while the server is unreachable", async ({
  board: { page },
  api,
  incident,
}) => {
  await api.createRecord({ incidentId: incident.id, lastName: "Okafor" });
  await expect(page.getByText("Okafor")).toBeVisible();
  await page.route("**/console/**", (route) => route.abort());

  await page.clock.fastForward("15:00");

  await expect(page.getByText("Locked after inactivity")).toBeVisible();
  await expect(page.getByText("Okafor")).toBeHidden();
});
