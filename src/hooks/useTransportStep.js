import { useState } from "react";

import { getTransitionAction } from "~/domain/groupActions";
import { getUpcomingStatuses } from "~/domain/transportProgress";

import useBelongings from "./useBelongings";
import useChangeStatus from "./useChangeStatus";

/**
 * Like useChangeStatus, but first asks which belongings of `record` take the same step, if any can.
 * The caller renders BelongingsSheet with `belongingsPrompt` while that is not null.
 */
export default function useTransportStep(record) {
  const { changeStatus, isBlocked, saveError } = useChangeStatus(record.id);
  const [nextStatus] = getUpcomingStatuses(record);
  const action = getTransitionAction(nextStatus);
  const choice = useBelongings(action ? [record] : [], action);
  const [pendingChange, setPendingChange] = useState(null);
  // Closes the prompt once this user or another has made the transition.
  if (pendingChange && pendingChange.to !== nextStatus) setPendingChange(null);

  /** Resolves with false if the save failed. */
  async function requestChange(change) {
    if (change.to !== nextStatus || choice.belongings.length === 0) return changeStatus(change);
    setPendingChange(change);
    return true;
  }

  const belongingsPrompt = pendingChange && {
    record,
    action,
    choice,
    saveError,
    onConfirm: () => changeStatus(pendingChange, choice.selectedIds),
    onClose: () => setPendingChange(null),
  };
  return { changeStatus: requestChange, isBlocked, saveError, belongingsPrompt };
}
