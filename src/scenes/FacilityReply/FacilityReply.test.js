import { act, screen, waitFor } from "@testing-library/react-native";
import moment from "moment";

import {
  buildFacility,
  buildIncident,
  buildNotification,
  buildRecord,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import FacilityReply from ".";

const facility = buildFacility({ name: "Mercy" });
const record = buildRecord({
  kind: "patient",
  status: "awaiting_transport",
  destinationFacilityId: facility.id,
});
const getPastTime = (minutes) => moment().subtract(minutes, "minutes").toISOString();
const getHeadline = () => screen.getByTestId("reply-headline");
const unanswered = { sentAt: getPastTime(11), deliveredAt: getPastTime(11) };
const diverted = { status: "diverted", reply: "CT down", repliedAt: getPastTime(0) };

function renderFacilityReply(notificationFields, { recordFields, ...options } = {}) {
  const notifications = notificationFields.map((fields) =>
    buildNotification({ recordId: record.id, facilityId: facility.id, ...fields }),
  );
  return renderScene(FacilityReply, {
    records: [{ ...record, notifications, ...recordFields }],
    facilities: [facility],
    params: { recordId: record.id },
    ...options,
  });
}

test.each([
  [/Waiting for a reply/, /Sent to Mercy.*Pending.*Delivered/, {}],
  [/No response/, /No response.*Sent 11 min ago/, unanswered],
  [
    /Confirmed.*Mercy accepted/,
    /Confirmed.*Nadia Farouk/,
    { status: "confirmed", repliedAt: getPastTime(0), repliedByName: "Nadia Farouk" },
  ],
  [/Diverted.*Mercy: “CT down”/, /Diverted.*CT down/, diverted],
  [
    /Cancelled/,
    /Cancelled.*Another facility was chosen/,
    { status: "cancelled", cancelledAt: getPastTime(0), cancellationReason: "redirected" },
  ],
])("shows the headline %s above the timeline %s", async (expectedHeadline, expectedTimeline, fields) => {
  await renderFacilityReply([fields]);

  expect(getHeadline()).toHaveTextContent(expectedHeadline);
  expect(screen.getByTestId("reply-timeline")).toHaveTextContent(expectedTimeline);
});

test("says to use the radio until the server has the notification", async () => {
  const scene = await renderFacilityReply([unanswered]);
  scene.server.setMode("offline");

  await pressButton("Resend");
  expect(await screen.findByText("Not sent yet. Use the radio.")).toBeOnTheScreen();
  scene.server.setMode("normal");
  await runSync(scene);

  expect(await screen.findByText("Waiting for a reply")).toBeOnTheScreen();
});

test("resends an unanswered notification, and lists the original as an earlier one", async () => {
  const scene = await renderFacilityReply([{ ...unanswered, etaMinutes: 25 }]);

  await pressButton("Resend");
  await screen.findByText("Earlier notifications");
  await runSync(scene);

  expect(screen.getAllByTestId("reply-timeline")[1]).toHaveTextContent(/Cancelled.*Sent again/);
  expect(scene.server.getRecord(record.id).notifications).toMatchObject([
    { status: "cancelled" },
    { status: "pending", facilityId: facility.id, etaMinutes: 25 },
  ]);
});

test("offers another facility after a diversion", async () => {
  const scene = await renderFacilityReply([diverted], { recordFields: { destinationFacilityId: null } });
  expect(screen.getByText("This patient is awaiting transport with no destination.")).toBeOnTheScreen();

  await pressButton("Choose another facility");

  expect(scene.getCurrentRoute()).toMatchObject({ name: "NotifyFacility", params: { recordId: record.id } });
});

test("offers to notify a facility if the record has no notification", async () => {
  const scene = await renderFacilityReply([]);

  await pressButton("Notify facility");

  expect(scene.getCurrentRoute().name).toBe("NotifyFacility");
});

test.each([
  ["after arrival", { recordFields: { status: "arrived" } }],
  ["in a closed incident", { incident: buildIncident({ status: "closed", closedAt: getPastTime(0) }) }],
  ["to a receiver", { user: buildUser({ roles: ["receiver"], facilityId: facility.id }) }],
])("offers no new notification %s", async (_, options) => {
  await renderFacilityReply([unanswered], options);

  expect(getHeadline()).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Resend|Choose another/ })).toBeNull();
});

test("requests the record's notifications on focus and every 15 s", async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ["setTimeout", "clearTimeout", "setImmediate", "nextTick", "queueMicrotask"],
  });
  const { server } = await renderFacilityReply([{}]);
  const getPollRequests = () => server.requests.filter(({ query }) => query.recordId === record.id);
  await waitFor(() => expect(getPollRequests()).toHaveLength(1));

  await act(async () => jest.advanceTimersByTime(15_000));
  jest.useRealTimers();

  await waitFor(() => expect(getPollRequests()).toHaveLength(2));
});
