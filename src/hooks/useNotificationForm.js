import { useRef, useState } from "react";

import { DEFAULT_ETA_MINUTES, parseEta } from "~/domain/eta";
import { getSharedValue } from "~/domain/groupActions";

import useAdapters from "./useAdapters";
import useBelongings from "./useBelongings";
import useDirectoryPolling from "./useDirectoryPolling";
import useGroupPlan from "./useGroupPlan";
import useUser from "./useUser";

/** Holds the fields of one notification for each of `candidates`. `isGroup` applies getSkipReason's `groupUnitId`. */
export default function useNotificationForm(candidates, { isGroup = false } = {}) {
  const user = useUser();
  const { haptics } = useAdapters();
  const etaInputRef = useRef(null);
  const [facilityId, setFacilityId] = useState(getSharedValue(candidates, "destinationFacilityId"));
  const [etaText, setEtaText] = useState(String(DEFAULT_ETA_MINUTES));
  const [unitId, setUnitId] = useState(getSharedValue(candidates, "unitId") ?? user.unitId);
  const groupUnitId = isGroup ? unitId : undefined;
  const plan = useGroupPlan("notify", candidates, groupUnitId);
  const belongingsField = useBelongings(plan.records, "notify");
  useDirectoryPolling();

  /** Returns runGroupAction's `recordIds` and `fields`. An invalid ETA gets the focus, and the result is null. */
  function validateForm() {
    const etaMinutes = parseEta(etaText);
    if (etaMinutes === null) {
      haptics.signalError();
      etaInputRef.current.focus();
      return null;
    }
    return {
      recordIds: [...candidates.map(({ id }) => id), ...belongingsField.selectedIds],
      fields: { facilityId, etaMinutes, unitId, groupUnitId },
    };
  }

  // A notification can replace the assigned unit, but cannot clear it.
  const isUnitRequired = candidates.every((record) => record.unitId !== null);
  return {
    plan,
    facilityField: { records: plan.records, value: facilityId, onChange: setFacilityId },
    etaField: { ref: etaInputRef, value: etaText, onChange: setEtaText },
    unitField: { isRequired: isUnitRequired, value: unitId, onChange: setUnitId },
    belongingsField,
    validateForm,
  };
}
