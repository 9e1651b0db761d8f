import { CIPHER_BATCH_SIZE } from "~/db/batches";

import { openDevice, startServerAndDevice } from "../../../dev/testing/devices";

const ITEM_COUNT = 3 * CIPHER_BATCH_SIZE;

async function storeBacklog() {
  const { server, device } = await startServerAndDevice();
  for (let index = 0; index < ITEM_COUNT; index += 1) await device.createRecord({ tagNumber: `T-${index}` });
  await device.session.close();
  return { server, adapters: device.adapters };
}

test("the first sync after a launch uploads the whole backlog", async () => {
  const { server, adapters } = await storeBacklog();
  const device = await openDevice(server, { adapters });

  await device.syncNow();

  expect(server.getRecords()).toHaveLength(ITEM_COUNT);
});

test("a tag lookup right after a launch finds the last unsent record", async () => {
  const { server, adapters } = await storeBacklog();
  const device = await openDevice(server, { adapters });
  const tagNumber = `T-${ITEM_COUNT - 1}`;

  expect(await device.findRecordByTag(tagNumber)).toMatchObject({ tagNumber });
});
