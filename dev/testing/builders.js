import { randomUUID } from "node:crypto";

import { isAssessmentPositive } from "~/domain/assessments";
import { buildPendingNotification } from "~/domain/notifications";
import { DEFAULT_RECORD_FIELDS } from "~/domain/recordFields";

// Constant default ids relate the built entities: a default record belongs to the default incident.
const ORGANISATION_ID = "00000000-0000-4000-8000-000000000001";
const USER_ID = "00000000-0000-4000-8000-000000000002";
const INCIDENT_ID = "00000000-0000-4000-8000-000000000003";
const FACILITY_ID = "00000000-0000-4000-8000-000000000004";
const USER_NAME = "Dana Whitfield";

export function buildUser(overrides) {
  return {
    id: USER_ID,
    displayName: USER_NAME,
    organisationId: ORGANISATION_ID,
    organisationName: "Demo County EMS",
    partnerIds: [],
    roles: ["responder"],
    facilityId: null,
    unitId: null,
    ...overrides,
  };
}

/** Every incident after a test's first needs its own `id` in `overrides`. */
export function buildIncident(overrides) {
  return {
    id: INCIDENT_ID,
    name: "I-35 bus collision",
    type: "mci",
    locationText: "I-35 northbound, mile 238",
    status: "active",
    startedAt: new Date().toISOString(),
    closedAt: null,
    organisationId: ORGANISATION_ID,
    participantIds: [ORGANISATION_ID],
    revision: 1,
    capacities: [],
    arrivalReports: [],
    ...overrides,
  };
}

export function buildCapacity(overrides) {
  return {
    facilityId: FACILITY_ID,
    immediate: 3,
    delayed: 5,
    minor: 10,
    load: { immediate: 0, delayed: 0, minor: 0 },
    statedAt: new Date().toISOString(),
    statedByName: USER_NAME,
    ...overrides,
  };
}

export function buildArrivalReport(overrides) {
  return {
    id: randomUUID(),
    facilityId: FACILITY_ID,
    tagNumber: "T-1001",
    reportedAt: new Date().toISOString(),
    reportedByName: USER_NAME,
    status: "open",
    ...overrides,
  };
}

export function buildRecord(overrides) {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    incidentId: INCIDENT_ID,
    ...DEFAULT_RECORD_FIELDS,
    location: null,
    status: "registered",
    destinationFacilityId: null,
    unitId: null,
    createdBy: USER_ID,
    createdByName: USER_NAME,
    createdAt,
    updatedByName: USER_NAME,
    updatedAt: createdAt,
    vitalsUpdatedAt: null,
    version: 1,
    revision: 1,
    observations: [],
    assessments: [],
    photos: [],
    statusEvents: [],
    notifications: [],
    ...overrides,
  };
}

export function buildAssessment(overrides) {
  const assessment = {
    id: randomUUID(),
    recordId: randomUUID(),
    type: "stroke",
    answers: {},
    onsetTime: null,
    createdAt: new Date().toISOString(),
    createdByName: USER_NAME,
    ...overrides,
  };
  return { ...assessment, positive: isAssessmentPositive(assessment) };
}

export function buildStatusEvent(overrides) {
  return {
    id: randomUUID(),
    recordId: randomUUID(),
    from: "registered",
    to: "awaiting_transport",
    at: new Date().toISOString(),
    by: USER_ID,
    byName: USER_NAME,
    unitId: null,
    facilityId: null,
    disposition: null,
    voidedAt: null,
    voidedByName: null,
    voidReason: null,
    ...overrides,
  };
}

/** The default notification is pending, and reached the server at its `sentAt`. */
export function buildNotification({ sentAt = new Date().toISOString(), ...overrides } = {}) {
  const fields = {
    id: randomUUID(),
    facilityId: FACILITY_ID,
    etaMinutes: 10,
    assessmentIds: [],
    triage: "none",
    sentAt,
  };
  return {
    ...buildPendingNotification(buildUser(), buildRecord(), fields),
    deliveredAt: sentAt,
    ...overrides,
  };
}

export function buildFacility(overrides) {
  return {
    id: randomUUID(),
    organisationId: ORGANISATION_ID,
    name: "Mercy General",
    capabilities: ["general"],
    diversion: false,
    ...overrides,
  };
}

export function buildUnit(overrides) {
  return {
    id: randomUUID(),
    organisationId: ORGANISATION_ID,
    name: "Medic 12",
    ...overrides,
  };
}
