import { CIPHER_BATCH_SIZE } from "~/db/batches";
import { getDatabaseName } from "~/db/getDatabaseName";

import { openDevice, startServerAndDevice } from "../../../dev/testing/devices";

const ITEM_COUNT = 3 * CIPHER_BATCH_SIZE;

async function storeBacklog() {
  const { server, device } = await startServerAndDevice();
  for (let index = 0; index < ITEM_COUNT; index += 1) await device.createRecord({ tagNumber: `T-${index}` });
  await device.session.close();
  return { server, adapters: device.adapters, databaseName: getDatabaseName(device.session.userId) };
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

test("an item that fails authentication is reported, and no item is deleted", async () => {
  const { server, adapters, databaseName } = await storeBacklog();
  const connection = await adapters.database.open(databaseName);
  await connection.runAsync("UPDATE outbox SET ciphertext = zeroblob(64) WHERE sequence = ?", [ITEM_COUNT]);
  const device = await openDevice(server, { adapters });

  await device.syncNow();

  expect(device.getSyncState().localError.message).toContain("failed authentication");
  expect(device.getItems()).toHaveLength(ITEM_COUNT);
});
