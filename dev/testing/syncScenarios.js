// Each function takes the result of renderScene and puts its session into one sync state.
import { act } from "@testing-library/react-native";

export function runSync({ session }) {
  return act(() => session.stores.sync.getState().syncNow());
}

/** Saves `changedFields` locally and attempts one upload while the server is in `serverMode`. */
export async function editRecord(scene, { record, changedFields, serverMode }) {
  const { recordsById, updateRecord } = scene.session.stores.records.getState();
  scene.server.setMode(serverMode);
  await act(() => updateRecord(recordsById.get(record.id), changedFields));
  await runSync(scene);
}

/** Edits `record` offline while another device saves `serverFields`, then reconnects. */
export async function createConflict(scene, { record, localFields, serverFields }) {
  await editRecord(scene, { record, changedFields: localFields, serverMode: "offline" });
  scene.server.addRecord({ ...record, ...serverFields, version: record.version + 1 });
  scene.server.setMode("normal");
  await runSync(scene);
}
