import { randomUUID } from "node:crypto";

import { test as base } from "../support/fixtures.js";

// The demo data has an alert for "responder", which would appear on every screen.
export const RESPONDER = "responder2";

export const LONG_RECORD_FIELDS = {
  tagNumber: "TX-2027-000104857",
  firstName: "María Guadalupe Concepción",
  lastName: "Featherstonehaugh-Oyelaran",
  dob: "1948-11-23",
  sex: "f",
  triage: "immediate",
  chiefComplaint: "Crush injury to both legs, trapped for 40 minutes, short of breath",
  address: "12045 North Meadowbrook Crossing Boulevard, Apartment 1408, Pflugerville, TX 78660",
  notes: "Takes warfarin and insulin. Speaks Spanish. Her daughter is on the way to the scene.",
  vitals: { hr: 132, rr: 28, sbp: 188, dbp: 112, spo2: 100, gcs: 14 },
};

/** The end-to-end fixtures, with an incident whose name and location are long. */
export const test = base.extend({
  incident: async ({ api }, provide) => {
    await provide(
      await api.createIncident({
        name: `Interstate 35 northbound multi-vehicle collision ${randomUUID().slice(0, 4)}`,
        locationText: "Between the Williamson County line and the Old Settlers Boulevard overpass",
      }),
    );
  },
});
