import { useEffect, useState } from "react";

import { getTransitionAction } from "~/domain/groupActions";

import useRecordsStore from "./useRecordsStore";
import useSaveAction from "./useSaveAction";

const COOLDOWN_MS = 1_000;

/**
 * Saves transitions of one record. The next step's button replaces the one just pressed, and a transition
 * cannot be undone, so the caller disables its buttons while `isBlocked`, which outlasts a double tap.
 */
export default function useChangeStatus(recordId) {
  const changeRecordStatus = useRecordsStore((state) => state.changeStatus);
  const runGroupAction = useRecordsStore((state) => state.runGroupAction);
  const { runSave, isSaving, saveError } = useSaveAction();
  const [isInCooldown, setIsInCooldown] = useState(false);

  useEffect(() => {
    if (!isInCooldown) return undefined;
    const timeoutId = setTimeout(() => setIsInCooldown(false), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [isInCooldown]);

  function changeStatus(change, belongingIds = []) {
    return runSave(async () => {
      if (belongingIds.length === 0) await changeRecordStatus(recordId, change);
      else await runGroupAction(getTransitionAction(change.to), [recordId, ...belongingIds], change);
      setIsInCooldown(true);
    });
  }

  return { changeStatus, isBlocked: isSaving || isInCooldown, saveError };
}
