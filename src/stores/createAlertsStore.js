import { shallow } from "zustand/vanilla/shallow";

import { isSenderOrCrew } from "~/domain/audience";
import { TRANSPORT_STATUSES } from "~/domain/enums";
import { getOpenNotification } from "~/domain/notifications";
import { getCurrentAlerts } from "~/sync/alerts/alertRules";
import { reconcileAlerts } from "~/sync/alerts/reconcileAlerts";
import { buildIncidentViews } from "~/sync/local/views";

import { createDerivedStore } from "./createDerivedStore";

/** The alerts of every incident. Each is raised once, and stays stored for as long as it is true. */
export function createAlertsStore({ localStore, handoverCache, inbox, onError }) {
  const ruleInputs = createDerivedStore({
    sources: [localStore, handoverCache, inbox],
    deriveState() {
      const { values, items } = localStore.getState();
      const { formerNotifications } = inbox.getState();
      const { user, incidents } = values;
      return { ...handoverCache.getState(), user, incidents, items, formerNotifications };
    },
  });
  let alerts = [];

  function filterByActiveIncident(entities) {
    const { incidents } = ruleInputs.getState();
    const activeIds = new Set(incidents?.filter(({ status }) => status === "active").map(({ id }) => id));
    return entities.filter(({ incidentId }) => activeIds.has(incidentId));
  }

  function deriveState() {
    const { user, records } = ruleInputs.getState();
    const unacknowledged = localStore.getState().values.raisedAlerts.filter((alert) => !alert.isAcknowledged);
    if (!shallow(unacknowledged, alerts)) alerts = unacknowledged;
    const isReplyPending = filterByActiveIncident(records).some((record) => isAwaitingReply(user, record));
    return { alerts, isReplyPending };
  }

  /** Resolves with whether an alert was raised. */
  async function updateAlerts() {
    let hasNewAlerts = false;
    await localStore.runTransaction(async (transaction) => {
      const { isLoading, records, ...context } = ruleInputs.getState();
      // Without every record, true alerts would be dropped and then raised again.
      if (isLoading) return;
      const values = transaction.getValues();
      const currentAlerts = getCurrentAlerts({
        ...context,
        incidents: buildIncidentViews(localStore.getState()).filter(({ status }) => status === "active"),
        records: filterByActiveIncident(records),
        raisedAlerts: filterByActiveIncident(values.raisedAlerts),
      });
      const { newAlerts, raisedAlerts } = reconcileAlerts(values, currentAlerts);
      await transaction.saveValues({ raisedAlerts });
      hasNewAlerts = newAlerts.length > 0;
    });
    return hasNewAlerts;
  }

  /** Raises alerts and calls `onAlert` once for each group of them. Returns a function that stops it. */
  function startMonitoring(onAlert) {
    const checkRules = () => updateAlerts().then((hasNewAlerts) => hasNewAlerts && onAlert(), onError);
    checkRules();
    return ruleInputs.subscribe(checkRules);
  }

  const acknowledgeAlerts = (alertIds) =>
    localStore
      .runTransaction((transaction) => {
        const markAcknowledged = (alert) =>
          alertIds.includes(alert.id) ? { ...alert, isAcknowledged: true } : alert;
        return transaction.saveValues({
          raisedAlerts: transaction.getValues().raisedAlerts.map(markAcknowledged),
        });
      })
      .catch(onError);

  return createDerivedStore({
    sources: [ruleInputs, localStore],
    deriveState,
    actions: { startMonitoring, acknowledgeAlerts },
  });
}

function isAwaitingReply(user, record) {
  const isPending = getOpenNotification(record)?.status === "pending";
  return isPending && TRANSPORT_STATUSES.includes(record.status) && isSenderOrCrew(user, record);
}
