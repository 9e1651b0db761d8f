import { useEffect, useReducer } from "react";

import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";

import { getRecordsUnderTag } from "../getRecordsUnderTag";
import { INITIAL_TRIAGE_STATE, reduceTriageState } from "./triageState";

/** Returns the triage state, the target's existing `record` if it has one, and the actions. */
export default function useRapidTriage() {
  const [state, dispatch] = useReducer(reduceTriageState, INITIAL_TRIAGE_STATE);
  const { target, inputLock } = state;
  const record = useRecordsStore(({ recordsById }) => findTargetRecord(recordsById, target));
  const findRecordByTag = useRecordsStore((store) => store.findRecordByTag);
  const createRecord = useRecordsStore((store) => store.createRecord);
  const updateRecord = useRecordsStore((store) => store.updateRecord);
  const { runSave, isSaving } = useSaveAction();

  useEffect(() => {
    if (inputLock === null) return undefined;
    const timeoutId = setTimeout(() => dispatch({ type: "lockExpired" }), inputLock.durationMs);
    return () => clearTimeout(timeoutId);
  }, [inputLock]);

  /** Resolves with the id of the created or updated record. */
  async function writeTriage(triage) {
    // While the incident is loading, the database has records that `recordsById` lacks.
    const existingRecord = record ?? (await findRecordByTag(target.tagNumber));
    if (!existingRecord) return createRecord({ tagNumber: target.tagNumber, triage });
    if (existingRecord.triage !== triage) await updateRecord(existingRecord, { triage });
    return existingRecord.id;
  }

  function saveTriage(triage) {
    return runSave(async () => {
      try {
        dispatch({ type: "saveSucceeded", target, triage, recordId: await writeTriage(triage) });
      } catch (error) {
        dispatch({ type: "saveFailed", target, triage });
        throw error;
      }
    });
  }

  return {
    ...state,
    record,
    isLocked: isSaving || inputLock !== null,
    scanTag: (tagNumber) => dispatch({ type: "tagScanned", tagNumber }),
    selectTarget: (selectedTarget) => dispatch({ type: "targetSelected", target: selectedTarget }),
    reportGuideClosed: () => dispatch({ type: "guideClosed" }),
    saveTriage,
  };
}

function findTargetRecord(recordsById, target) {
  if (target?.recordId) return recordsById.get(target.recordId);
  if (!target?.tagNumber) return undefined;
  return getRecordsUnderTag(recordsById.values(), target.tagNumber)[0];
}
