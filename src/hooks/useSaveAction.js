import { useRef, useState } from "react";

import useAdapters from "./useAdapters";

/**
 * Runs local writes with haptic feedback. `runSave(write)` resolves with whether `write` succeeded, and
 * ignores a second tap while one write is in progress. A failure is kept in `saveError` for SaveErrorNotice.
 */
export default function useSaveAction() {
  const { haptics } = useAdapters();
  const isSavingRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState(null);

  async function runSave(write) {
    if (isSavingRef.current) return false;
    isSavingRef.current = true;
    setIsSaving(true);
    setSaveError(null);
    try {
      await write();
      haptics.signalSuccess();
      return true;
    } catch (error) {
      setSaveError(error);
      haptics.signalError();
      return false;
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return { runSave, isSaving, saveError };
}
