import { SERVER_URL } from "../../support/environment.js";
import { captureState } from "../captureState.js";
import { pressButtons, reportArrival, waitForText } from "./actions.js";
import { test } from "./fixtures.js";

const TAG_NUMBERS = ["T-2001", "T-2002", "T-2003"];

/** Captures the banner with one alert, then with three. `raiseAlert(tagNumber)` raises one. */
async function captureAlerts(page, { name, title, raiseAlert }) {
  const [firstTagNumber, ...otherTagNumbers] = TAG_NUMBERS;
  const banner = page.getByTestId("alert-banner").filter({ hasText: title });
  await raiseAlert(firstTagNumber);
  await banner.waitFor();
  await captureState(page, `alert-${name}`);

  for (const tagNumber of otherTagNumbers) await raiseAlert(tagNumber);
  await banner.getByRole("button", { name: "Acknowledge all 3" }).click({ trial: true });
  await captureState(page, `alert-${name}-bulk`);
}

function setDestination(api, record, facilityId) {
  return api.createStatusEvent(record.id, { from: "registered", to: "awaiting_transport", facilityId });
}

test("alerts of diversions", async ({ page, receiverApi, createPatient, sendPatient, openApp }) => {
  await openApp("transport");
  await captureAlerts(page, {
    name: "diverted-crew",
    title: "Diverted by",
    async raiseAlert(tagNumber) {
      const { id } = await sendPatient(await createPatient(tagNumber));
      await receiverApi.replyToNotification(id, { status: "diverted", reply: "No beds" });
    },
  });
});

test("alerts of redirections", async ({ page, otherFacilityId, createPatient, sendPatient, openApp }) => {
  await openApp("transport");
  await waitForText(page, "Nobody assigned to your unit");
  await captureAlerts(page, {
    name: "redirected",
    title: "Redirected to",
    async raiseAlert(tagNumber) {
      const record = await createPatient(tagNumber);
      await sendPatient(record, { facilityId: otherFacilityId });
      await sendPatient(record);
    },
  });
});

test("alerts of unplanned arrivals", async ({
  page,
  api,
  otherFacilityId,
  createPatient,
  sendPatient,
  openApp,
}) => {
  await openApp("transport");
  await captureAlerts(page, {
    name: "unplanned-arrival",
    title: "Unplanned arrival at",
    async raiseAlert(tagNumber) {
      const record = await createPatient(tagNumber);
      await sendPatient(record, { status: "in_transport" });
      await api.createStatusEvent(record.id, {
        from: "in_transport",
        to: "arrived",
        facilityId: otherFacilityId,
      });
    },
  });
});

test("alerts of walk-ins", async ({ page, receiverApi, incident, openApp }) => {
  await openApp("supervisor");
  await captureAlerts(page, {
    name: "walk-in",
    title: "Walk-in at",
    raiseAlert: (tagNumber) => reportArrival(receiverApi, incident, tagNumber),
  });
});

test("alerts of confirmed walk-ins", async ({ page, api, receiverApi, incident, createPatient, openApp }) => {
  const { facilityId } = receiverApi.profile;
  await openApp("receiver");
  await captureAlerts(page, {
    name: "walk-in-confirmed",
    title: "Walk-in confirmed",
    async raiseAlert(tagNumber) {
      const record = await createPatient(tagNumber);
      const reportId = await reportArrival(receiverApi, incident, tagNumber);
      await setDestination(api, record, facilityId);
      await api.createStatusEvent(record.id, { from: "awaiting_transport", to: "in_transport", facilityId });
      await api.createStatusEvent(record.id, { from: "in_transport", to: "arrived", facilityId });
      await api.sendRequest("POST", `/arrival-reports/${reportId}/resolution`, { status: "confirmed" });
    },
  });
});

test("alerts of unannounced patients", async ({
  page,
  api,
  receiverApi,
  otherFacilityId,
  createPatient,
  openApp,
}) => {
  const records = [];
  await openApp("receiver");
  await captureAlerts(page, {
    name: "unannounced",
    title: "Incoming, no notification",
    async raiseAlert(tagNumber) {
      // The first patient has no tag.
      const record = await createPatient(records.length === 0 ? null : tagNumber);
      records.push(record);
      await setDestination(api, record, receiverApi.profile.facilityId);
    },
  });

  await captureAlerts(page, {
    name: "rerouted",
    title: "No longer coming",
    raiseAlert: () => api.sendNotification({ recordId: records.pop().id, facilityId: otherFacilityId }),
  });
});

test("an alert of an unlisted facility", async ({ page, receiverApi, incident, openApp }) => {
  await page.route(`${SERVER_URL}/facilities`, (route) => route.fulfill({ json: [] }));
  await openApp("supervisor");
  await reportArrival(receiverApi, incident, "T-2001");
  await waitForText(page, "Walk-in at a facility");
  await captureState(page, "alert-unknown-facility");

  await pressButtons(page, "View alert");
  await captureState(page, "arrival-review-unknown-facility");
});
