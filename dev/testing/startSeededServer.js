import { startInMemoryServer } from "../in-memory-server";
import { registerTeardown } from "./registerTeardown";

/** Starts an in-memory server that holds the given entities, and stops it after the current test. */
export async function startSeededServer({ incidents = [], records = [], facilities = [], units = [] }) {
  const server = await startInMemoryServer();
  registerTeardown(server.close);
  incidents.forEach(server.addIncident);
  records.forEach(server.addRecord);
  facilities.forEach(server.addFacility);
  units.forEach(server.addUnit);
  return server;
}
