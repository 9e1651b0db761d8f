import { useEffect, useState } from "react";

import useRecordsStore from "./useRecordsStore";
import useSaveAction from "./useSaveAction";

const COOLDOWN_MS = 1_000;

/**
 * Saves transitions of one record. The next step's button replaces the one just pressed, and a transition
 * cannot be undone, so the caller disables its buttons while `isBlocked`, which outlasts a double tap.
 */
export default function useChangeStatus(recordId) {
  const changeRecordStatus = useRecordsStore((state) => state.changeStatus);
  const { runSave, isSaving, saveError } = useSaveAction();
  const [isInCooldown, setIsInCooldown] = useState(false);

  useEffect(() => {
    if (!isInCooldown) return undefined;
    const timeoutId = setTimeout(() => setIsInCooldown(false), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [isInCooldown]);

  function changeStatus(change) {
    return runSave(async () => {
      await changeRecordStatus(recordId, change);
      setIsInCooldown(true);
    });
  }

  return { changeStatus, isBlocked: isSaving || isInCooldown, saveError };
}
