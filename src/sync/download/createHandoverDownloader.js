import { createSerialQueue } from "~/db/createSerialQueue";
import { hasRole } from "~/domain/permissions";

import { isLostChanges } from "../restore/lostChanges";
import { restoreDiversions } from "../restore/restoreDiversions";
import { downloadRecords } from "./downloadRecords";

const PERMANENT_ERROR_CODES = ["not_found", "permission_denied"];

/** Downloads the feeds of incidents, open or not, and the notifications to the user's facility. Never rejects. */
export function createHandoverDownloader({
  api,
  localStore,
  status,
  signal,
  onFeedReset,
  waitForFeedRefresh,
}) {
  // A push during a download queues another. Restarting instead would never finish on a slow link.
  const enqueueTask = createSerialQueue();
  // A server restore ends every session, so one download of each stored feed per session detects it.
  // An incident that was unlisted before the restore would be mistaken for one that the backup lacks.
  const { feeds } = localStore.getState().values;
  const outdatedIncidentIds = new Set(
    Object.keys(feeds).filter((id) => isUnfollowed(id) && !feeds[id].retentionStartedAt),
  );
  let isInboxOutdated = false;

  // The server still serves an expired incident's feed, so a pending download would undo its erasure.
  localStore.subscribe(({ values }, previousState) => {
    for (const incidentId of Object.keys(previousState.values.feeds)) {
      if (!values.feeds[incidentId]) outdatedIncidentIds.delete(incidentId);
    }
  });

  function isUnfollowed(incidentId) {
    return incidentId !== localStore.getState().values.openIncidentId;
  }

  /** No push announces most of the writes with which other phones restore a record. */
  function getRestoringIncidentIds() {
    return localStore
      .getState()
      .items.filter(isLostChanges)
      .map(({ incidentId }) => incidentId);
  }

  function getInboxFacilityId() {
    const { user } = localStore.getState().values;
    return user !== null && (hasRole(user, "receiver") || hasRole(user, "supervisor"))
      ? user.facilityId
      : null;
  }

  /** Resolves with whether `download` needs a retry. */
  async function attemptDownload(download) {
    try {
      await download();
      status.reportOutcome();
      return false;
    } catch (error) {
      status.reportOutcome(error);
      return !PERMANENT_ERROR_CODES.includes(error.code);
    }
  }

  async function downloadFeed(incidentId) {
    if (!isUnfollowed(incidentId)) await waitForFeedRefresh();
    outdatedIncidentIds.delete(incidentId);
    const needsRetry = await attemptDownload(() =>
      downloadRecords({ api, localStore, incidentId, signal, onFeedReset }),
    );
    if (needsRetry) outdatedIncidentIds.add(incidentId);
  }

  async function downloadFacilityNotifications() {
    isInboxOutdated = false;
    const facilityId = getInboxFacilityId();
    if (facilityId === null) return;

    const needsRetry = await attemptDownload(async () => {
      const notifications = await api.listNotifications({ facilityId });
      await localStore.runTransaction(async (transaction) => {
        const unlistedDiversions = await restoreDiversions(transaction, notifications);
        await transaction.saveValues({ facilityNotifications: [...notifications, ...unlistedDiversions] });
      });
    });
    isInboxOutdated ||= needsRetry;
    status.setState({ hasRequestedInbox: true });
  }

  const downloadOutdated = () =>
    enqueueTask(async () => {
      const incidentIds = new Set([
        ...outdatedIncidentIds,
        ...getRestoringIncidentIds().filter(isUnfollowed),
      ]);
      await Promise.all([...incidentIds].map(downloadFeed));
      if (isInboxOutdated) await downloadFacilityNotifications();
    });

  function downloadIncidents(incidentIds) {
    incidentIds.forEach((id) => outdatedIncidentIds.add(id));
    isInboxOutdated = true;
    return downloadOutdated();
  }

  return {
    downloadIncidents,
    /** Retries the downloads that failed. */
    downloadOutdated,

    /** A facility can receive patients from every active incident. */
    refreshInbox() {
      const incidents = getInboxFacilityId() === null ? [] : (localStore.getState().values.incidents ?? []);
      return downloadIncidents(
        incidents.filter((incident) => incident.status === "active").map(({ id }) => id),
      );
    },

    /** A reply also changes the record, so a difference downloads the feed, which carries both. */
    async refreshNotifications(recordId) {
      await attemptDownload(async () => {
        const notifications = await api.listNotifications({ recordId });
        const view = (await localStore.getViewsById([recordId])).get(recordId);
        const statusesById = new Map(view?.notifications.map((stored) => [stored.id, stored.status]));
        const changed = notifications.find((listed) => listed.status !== statusesById.get(listed.id));
        if (changed) await downloadIncidents([changed.incidentId]);
      });
    },
  };
}
