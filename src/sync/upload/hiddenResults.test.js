import { buildFacility } from "../../../dev/testing/builders";
import { startServerAndDevice } from "../../../dev/testing/devices";

const HIDDEN_RESULT = {
  status: 403,
  body: { code: "result_not_visible", message: "The write was applied." },
};

test("an applied creation whose result is hidden blocks none of the record's later items", async () => {
  const { server, device } = await startServerAndDevice();
  const id = await device.createRecord({});
  await device.editRecord(id, { notes: "edited" });
  await device.changeStatus(id, { to: "awaiting_transport", facilityId: buildFacility().id });
  server.setInterceptor(async ({ body }, getResponse) => {
    const response = await getResponse();
    return body?.version === 0 ? HIDDEN_RESULT : response;
  });

  await device.syncNow();

  expect(server.getRecord(id)).toMatchObject({ notes: "edited", status: "awaiting_transport" });
  expect(device.getItems()).toEqual([]);
});
