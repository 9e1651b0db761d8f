import { planMerge } from "~/domain/duplicates";
import { isDischargedDuplicate } from "~/domain/status";

import { buildRecord } from "../../../dev/testing/builders";
import { startServerAndDevice } from "../../../dev/testing/devices";
import { buildDischargedDuplicate, buildDuplicatePair } from "../../../dev/testing/duplicateScenarios";

async function startWithPair(overrides) {
  const pair = buildDuplicatePair(overrides);
  const { server, device } = await startServerAndDevice({ records: Object.values(pair) });
  const plan = planMerge(device.getView(pair.holder.id), device.getView(pair.untagged.id));
  return { server, device, pair, plan };
}

test.each([
  ["registered", "holder", "untagged"],
  ["in_transport", "untagged", "holder"],
])("merging a %s untagged record leaves the tag on the %s", async (status, survivorKey, duplicateKey) => {
  const { server, device, pair, plan } = await startWithPair({ untagged: { status, triage: "immediate" } });

  await device.mergeDuplicate(plan, { lastName: "Okafor" });
  expect((await device.findRecordByTag("T-1")).id).toBe(pair[survivorKey].id);
  await device.syncNow();

  const duplicate = server.getRecord(pair[duplicateKey].id);
  expect(server.getRecord(pair[survivorKey].id)).toMatchObject({
    status,
    tagNumber: "T-1",
    duplicateTagNumber: null,
    lastName: "Okafor",
  });
  expect(duplicate).toMatchObject({ tagNumber: null, duplicateTagNumber: "T-1" });
  expect(isDischargedDuplicate(duplicate)).toBe(true);
  expect(device.getItems()).toEqual([]);
});

test("queues nothing if the duplicate is no longer registered", async () => {
  const { server, device, pair, plan } = await startWithPair();
  server.addRecord({ ...pair.untagged, status: "awaiting_transport" });
  await device.syncNow();

  await expect(device.mergeDuplicate(plan, { lastName: "Okafor" })).rejects.toThrow("not registered");

  expect(device.getItems()).toEqual([]);
});

test("a concurrent edit of the survivor becomes a conflict", async () => {
  const { server, device, pair, plan } = await startWithPair();
  server.addRecord({ ...pair.holder, lastName: "Reyes", version: 2 });

  await device.mergeDuplicate(plan, { lastName: "Okafor" });
  await device.syncNow();

  expect(device.getView(pair.holder.id).conflict).toMatchObject({
    local: { lastName: "Okafor" },
    server: { lastName: "Reyes" },
  });
});

test("claims a tag that a discharged duplicate holds and that lookups skip", async () => {
  const { untagged } = buildDuplicatePair();
  const holder = buildDischargedDuplicate({ tagNumber: "T-1", duplicateTagNumber: null });
  const { server, device } = await startServerAndDevice({ records: [holder, untagged] });
  expect(await device.findRecordByTag("T-1")).toBeNull();

  await device.claimTag({ survivor: device.getView(untagged.id), duplicate: device.getView(holder.id) });
  await device.syncNow();

  expect(server.getRecord(untagged.id)).toMatchObject({ tagNumber: "T-1", duplicateTagNumber: null });
});

test("links the belongings of the duplicate to the survivor", async () => {
  const { server, device, plan } = await startWithPair();
  const pet = buildRecord({ kind: "pet", ownerId: plan.duplicate.id });
  server.addRecord(pet);
  await device.syncNow();

  await device.mergeDuplicate({ ...plan, belongings: [device.getView(pet.id)] }, {});
  await device.syncNow();

  expect(server.getRecord(pet.id).ownerId).toBe(plan.survivor.id);
});
