import { useMemo } from "react";

import { countInboxRecords, groupInboxRecords } from "~/domain/inbox";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useInboxStore from "~/hooks/useInboxStore";
import useRecordsStore from "~/hooks/useRecordsStore";

export const ALL_FACILITIES = "all";

/**
 * Returns the inbox of `facilityId`, which may be ALL_FACILITIES. The inbox of `ownFacilityId` spans
 * incidents; any other covers the open incident.
 */
export default function useInbox({ facilityId, ownFacilityId }) {
  const isOwnFacility = facilityId === ownFacilityId;
  const isAllFacilities = facilityId === ALL_FACILITIES;
  const ownInbox = useInboxStore();
  const incidents = useDirectoryStore((state) => state.incidents);
  const recordsById = useRecordsStore((state) => state.recordsById);
  const incidentLoadState = useRecordsStore((state) => state.loadState);

  const recordsBySection = useMemo(() => {
    const records = isOwnFacility ? ownInbox.records : [...recordsById.values()];
    return groupInboxRecords(
      records.filter((record) => isAllFacilities || record.destinationFacilityId === facilityId),
      incidents,
    );
  }, [isOwnFacility, isAllFacilities, facilityId, ownInbox.records, recordsById, incidents]);
  const listedRecords = Object.values(recordsBySection).flat();

  return {
    recordsBySection,
    countsBySection: countInboxRecords(listedRecords, incidents),
    formerNotifications: isOwnFacility ? ownInbox.formerNotifications : [],
    loadState: isOwnFacility ? ownInbox.loadState : incidentLoadState,
    hasSeveralIncidents: new Set(listedRecords.map((record) => record.incidentId)).size > 1,
    isOwnFacility,
    isAllFacilities,
  };
}
