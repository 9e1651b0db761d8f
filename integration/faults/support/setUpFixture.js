import { openApiSession } from "../../../dev/launcher/apiSession.mjs";
import { createTestDatabase } from "../../support/createTestDatabase";
import { ACCOUNTS, DIRECTORY } from "../../support/directory";
import { openPhone } from "../../support/openPhone";
import { openSqlSession } from "../../support/openSqlSession";
import { startServer } from "../../support/startServer";
import { waitUntilLoaded } from "./waits";

/** Starts a server for the test file, and creates an incident for each test. `api` is a supervisor's. */
export function setUpFixture(fileName) {
  const phones = [];

  const fixture = {
    /** Resolves with a phone that has downloaded the test's incident. `options` are those of `openPhone`. */
    async openPhone(options) {
      const phone = await fixture.signInPhone(options);
      await phone.openIncident(fixture.incidentId);
      await phone.syncNow();
      await waitUntilLoaded(phone);
      return phone;
    },

    async signInPhone(options) {
      const phone = await openPhone({
        serverUrl: fixture.server.url,
        account: ACCOUNTS.responder,
        ...options,
      });
      phones.push(phone);
      return phone;
    },

    openApiSession: (account) => openApiSession({ serverUrl: fixture.server.url, account }),
    createRecord: (fields) => fixture.api.createRecord({ incidentId: fixture.incidentId, ...fields }),
    listRecords: () => fixture.api.listRecords(fixture.incidentId),
  };

  beforeAll(async () => {
    fixture.env = createTestDatabase({ suiteName: `faults_${fileName}`, ...DIRECTORY });
    fixture.database = openSqlSession(fixture.env);
    fixture.server = await startServer(fixture.env);
    fixture.api = await fixture.openApiSession(ACCOUNTS.supervisor);
    [{ id: fixture.facilityId }] = await fixture.api.listFacilities();
    fixture.unitIdsByName = Object.fromEntries(
      (await fixture.api.listUnits()).map(({ name, id }) => [name, id]),
    );
  });

  beforeEach(async () => {
    fixture.incidentId = (await fixture.api.createIncident({ name: "Bus collision" })).id;
  });

  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));

  afterAll(() => Promise.all([fixture.database.close(), fixture.server?.kill()]));

  return fixture;
}
