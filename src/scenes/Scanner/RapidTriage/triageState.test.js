import { INITIAL_TRIAGE_STATE, reduceTriageState, TARGET_CHANGE_LOCK_MS } from "./triageState";

describe("a tag that is scanned during a write", () => {
  const target = { tagNumber: "T-1" };
  const inputLock = { durationMs: TARGET_CHANGE_LOCK_MS };
  const state = reduceTriageState(
    { ...INITIAL_TRIAGE_STATE, target },
    { type: "tagScanned", tagNumber: "T-2" },
  );

  test("stays the target when the write succeeds", () => {
    const action = { type: "saveSucceeded", target, recordId: "record-1", triage: "minor" };

    expect(reduceTriageState(state, action)).toMatchObject({
      target: { tagNumber: "T-2" },
      skippedTarget: null,
      lastEntry: { tagNumber: "T-1" },
      inputLock,
    });
  });

  test("is skipped when the write fails", () => {
    const action = { type: "saveFailed", target, triage: "minor" };

    expect(reduceTriageState(state, action)).toMatchObject({
      target,
      skippedTarget: { tagNumber: "T-2" },
      failedTriage: "minor",
      inputLock,
    });
  });
});
