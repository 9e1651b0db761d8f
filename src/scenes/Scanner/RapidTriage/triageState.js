/**
 * @typedef {object} Target The patient that the next category tap applies to.
 * @property {string | null} tagNumber
 * @property {string} [recordId] Set when a saved entry is reopened.
 */

/** Longer than the time that a user needs to notice a different tag and abort a tap. */
export const TARGET_CHANGE_LOCK_MS = 1000;
/** Longer than the interval of a double tap, whose second tap must not reach the next tag or screen. */
export const DOUBLE_TAP_LOCK_MS = 350;

export const INITIAL_TRIAGE_STATE = {
  target: null,
  /** The unsaved target that `target` replaced. */
  skippedTarget: null,
  /** `{tagNumber, recordId, triage}` of the latest save. */
  lastEntry: null,
  /** The category that could not be saved for `target`. */
  failedTriage: null,
  /** `{durationMs}` while the category buttons ignore taps. Each new object restarts the timer. */
  inputLock: null,
};

export function reduceTriageState(state, action) {
  switch (action.type) {
    case "tagScanned":
      return applyScan(state, action.tagNumber);
    case "targetSelected":
      return { ...replaceTarget(state, action.target), inputLock: null };
    case "saveSucceeded":
      return applySave(state, action);
    case "saveFailed":
      return applySaveFailure(state, action);
    case "guideClosed":
      return lockAgainstDoubleTap(state);
    case "lockExpired":
      return { ...state, inputLock: null };
    default:
      throw new Error(`Unknown action type "${action.type}".`);
  }
}

function applyScan(state, tagNumber) {
  // A typed tag is submitted from a sheet that covers the category buttons.
  if (state.target === null) return lockAgainstDoubleTap({ ...state, target: { tagNumber } });
  if (state.target.tagNumber === tagNumber) return state;
  return replaceTargetWithLock(state, { tagNumber });
}

// A tag can be scanned while the write for `target` is in progress, so `state.target` may differ.
function applySave(state, { target, recordId, triage }) {
  const lastEntry = { tagNumber: target.tagNumber, recordId, triage };
  const savedState = { ...state, lastEntry, skippedTarget: null, failedTriage: null };
  if (state.target !== target) return savedState;

  // A correction or a retry only interrupts the next patient, whose tag is not read again while in view.
  const isInterruption = Boolean(target.recordId || state.failedTriage);
  const nextTarget = isInterruption ? state.skippedTarget : null;
  const durationMs = nextTarget ? TARGET_CHANGE_LOCK_MS : DOUBLE_TAP_LOCK_MS;
  return { ...savedState, target: nextTarget, inputLock: { durationMs } };
}

function applySaveFailure(state, { target, triage }) {
  const restoredState = state.target === target ? state : replaceTargetWithLock(state, target);
  return { ...restoredState, failedTriage: triage };
}

function replaceTarget(state, target) {
  const skippedTarget = isLastEntry(state.target, state.lastEntry) ? null : state.target;
  return { ...state, target, skippedTarget, failedTriage: null };
}

function replaceTargetWithLock(state, target) {
  return { ...replaceTarget(state, target), inputLock: { durationMs: TARGET_CHANGE_LOCK_MS } };
}

function lockAgainstDoubleTap(state) {
  return { ...state, inputLock: { durationMs: DOUBLE_TAP_LOCK_MS } };
}

function isLastEntry(target, lastEntry) {
  if (target === null || lastEntry === null) return false;
  return target.tagNumber ? target.tagNumber === lastEntry.tagNumber : target.recordId === lastEntry.recordId;
}
