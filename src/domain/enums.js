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

export const SEXES = ["m", "f", "x", "unknown"];

export const INCIDENT_TYPES = ["mci", "evacuation", "event", "clinic", "other"];
