import { startServerAndDevice } from "../../../dev/testing/devices";
import { buildDischargedDuplicate, buildDuplicatePair } from "../../../dev/testing/duplicateScenarios";

const pair = buildDuplicatePair();
const duplicate = buildDischargedDuplicate();

const startWithDuplicate = () => startServerAndDevice({ records: [pair.holder, pair.untagged, duplicate] });

test.each([
  ["holder", "T-2"],
  ["untagged", "T-1"],
])("retagging the %s record to T-2 leaves the discharged duplicate under %s", async (key, expectedTag) => {
  const { server, device } = await startWithDuplicate();

  await device.updateRecord(device.getView(pair[key].id), { tagNumber: "T-2" });
  await device.syncNow();

  expect(server.getRecord(duplicate.id).duplicateTagNumber).toBe(expectedTag);
});

test("the discharged duplicate follows the tag that a conflict resolution keeps", async () => {
  const { server, device } = await startWithDuplicate();
  const displayedRecord = device.getView(pair.holder.id);
  server.addRecord({ ...pair.holder, lastName: "Reyes", version: 2 });
  await device.updateRecord(displayedRecord, { tagNumber: "T-2" });
  await device.syncNow();

  await device.resolveConflict(pair.holder.id, { tagNumber: "T-1" });
  await device.syncNow();

  expect(server.getRecord(duplicate.id).duplicateTagNumber).toBe("T-1");
});
