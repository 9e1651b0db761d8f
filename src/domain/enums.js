export const RECORD_KINDS = ["person", "patient", "pet", "property"];

/** In descending order of priority. */
export const TRIAGE_CATEGORIES = ["immediate", "delayed", "minor", "expectant", "deceased", "none"];

export const RECORD_STATUSES = [
  "registered",
  "awaiting_transport",
  "in_transport",
  "arrived",
  "received",
  "discharged",
];

/** The statuses in which a record is expected at a facility. */
export const TRANSPORT_STATUSES = ["awaiting_transport", "in_transport"];

export const PRE_ARRIVAL_STATUSES = ["registered", ...TRANSPORT_STATUSES];

export const SEXES = ["m", "f", "x", "unknown"];

export const INCIDENT_TYPES = ["mci", "evacuation", "event", "clinic", "other"];
