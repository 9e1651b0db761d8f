import { createDerivedStore } from "./createDerivedStore";
import { createArrivalActions } from "./records/createArrivalActions";
import { createAssessmentActions } from "./records/createAssessmentActions";
import { createDuplicateActions } from "./records/createDuplicateActions";
import { createEditActions } from "./records/createEditActions";
import { createGroupActions } from "./records/createGroupActions";
import { createHandoverActions } from "./records/createHandoverActions";
import { createViewCache } from "./records/createViewCache";

/** The record views of the open incident, and the actions that write records. */
export function createRecordsStore({ localStore, coordinator, photoLibrary, getRecentLocation, random }) {
  const viewCache = createViewCache({ localStore, onError: coordinator.status.reportOutcome });

  function deriveState() {
    const { incidentId, recordsById } = viewCache.getState();
    return { incidentId, recordsById, loadState: getLoadState() };
  }

  /** `recordsById` can hold rows in each state. */
  function getLoadState() {
    const { incidentId, isLoading } = viewCache.getState();
    if (isLoading) return "loading";
    if (incidentId === null || incidentId in localStore.getState().values.feeds) return "ready";
    return coordinator.status.getState().failedIncidentId === incidentId ? "notDownloaded" : "loading";
  }

  const openIncident = (openIncidentId) =>
    localStore.runTransaction((transaction) => transaction.saveValues({ openIncidentId }));

  return createDerivedStore({
    sources: [viewCache, localStore, coordinator.status],
    deriveState,
    actions: {
      openIncident,
      addPhoto: photoLibrary.addPhoto,
      loadImage: photoLibrary.loadImage,
      ...createEditActions({ localStore, viewCache, getRecentLocation, random }),
      ...createAssessmentActions({ localStore, random }),
      ...createDuplicateActions({ localStore }),
      ...createGroupActions({ localStore, random }),
      ...createArrivalActions({ localStore, random }),
      ...createHandoverActions({ localStore, random }),
    },
  });
}
