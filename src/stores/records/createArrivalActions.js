import {
  canConfirmArrival,
  findArrivalReport,
  getOpenArrivalReports,
  getStatusesToArrival,
  hasUnitWithoutPickup,
} from "~/domain/arrivalReports";
import { normalizeTagNumber } from "~/domain/tags";
import { generateId } from "~/storage/generateId";
import { queueArrivalReport } from "~/sync/handlers/arrivalReport";
import { queueArrivalResolution } from "~/sync/handlers/arrivalResolution";
import { queueAssignment } from "~/sync/handlers/assignment";
import { findArrivalItem, queueStatusEvent } from "~/sync/handlers/statusEvent";
import { buildIncidentViews } from "~/sync/local/views";

export function createArrivalActions({ localStore, random }) {
  const findIncident = (isMatch) => buildIncidentViews(localStore.getState()).find(isMatch);

  /** Skips `queueItems` if a second tap, or another supervisor, has already resolved the report. */
  const resolveOpenReport = (reportId, queueItems) =>
    localStore.runTransaction(async (transaction) => {
      const incident = findIncident((candidate) => findArrivalReport(candidate, reportId));
      if (!incident) throw new Error(`Arrival report ${reportId} is not on this device.`);
      const report = findArrivalReport(incident, reportId);
      if (report.status === "open") await queueItems(transaction, { incident, report });
    });

  return {
    /** Queues nothing if the user's facility has an open report of the tag. */
    reportArrival: (incidentId, tagText) =>
      localStore.runTransaction(async (transaction) => {
        const incident = findIncident(({ id }) => id === incidentId);
        const tagNumber = normalizeTagNumber(tagText);
        const { facilityId } = transaction.getValues().user;
        const isRepeat = (report) => report.facilityId === facilityId && report.tagNumber === tagNumber;
        if (getOpenArrivalReports(incident).some(isRepeat)) return;
        await queueArrivalReport(transaction, incident, { id: generateId(random), tagNumber });
      }),

    /** Rejects if the record is arrived or beyond outside the report's facility. */
    confirmArrival: (reportId, recordId) =>
      resolveOpenReport(reportId, async (transaction, target) => {
        await queueWalkIn(transaction, recordId, target.report.facilityId);
        const arrivalItemId = findArrivalItem(transaction, recordId)?.id;
        await queueArrivalResolution(transaction, { ...target, arrivalItemId }, "confirmed");
      }),

    dismissArrival: (reportId) =>
      resolveOpenReport(reportId, (transaction, target) =>
        queueArrivalResolution(transaction, target, "dismissed"),
      ),
  };
}

async function queueWalkIn(transaction, recordId, facilityId) {
  const record = await transaction.getView(recordId);
  if (!canConfirmArrival(record, { facilityId }))
    throw new Error(`Record ${recordId} cannot arrive at ${facilityId} from status ${record.status}.`);
  const statuses = getStatusesToArrival(record);
  if (statuses.length === 0) return;

  // Each status event is stamped with the record's unit.
  if (hasUnitWithoutPickup(record)) await queueAssignment(transaction, record, null);
  for (const to of statuses) {
    await queueStatusEvent(transaction, await transaction.getView(recordId), { to, facilityId });
  }
}
