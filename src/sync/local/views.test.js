import { buildIncident, buildRecord, buildUser } from "../../../dev/testing/builders";
import { buildIncidentViews, buildRecordView } from "./views";

const buildState = (incidents) => ({
  values: { user: buildUser(), incidents },
  items: [],
  itemsByOwnerId: new Map(),
});
const omitFields = (entity, fields) =>
  Object.fromEntries(Object.entries(entity).filter(([name]) => !(name in fields)));

test("completes an incident that an earlier release stored", () => {
  const expected = { capacities: [], arrivalReports: [] };

  expect(buildIncidentViews(buildState([omitFields(buildIncident(), expected)]))).toMatchObject([expected]);
});

test("completes a record that an earlier release stored", () => {
  const expected = { estimatedAge: null, ownerId: null, observations: [] };
  const record = omitFields(buildRecord(), expected);

  expect(buildRecordView(buildState([]), record.id, record)).toMatchObject(expected);
});
