import { applyConflictChoices, getConflictChoices } from "./conflicts";
import { DEFAULT_RECORD_FIELDS, pickEditableFields } from "./recordFields";

function buildConflict({ local, server }) {
  return {
    base: DEFAULT_RECORD_FIELDS,
    local: pickEditableFields(local),
    server: pickEditableFields(server),
  };
}

describe("getConflictChoices", () => {
  test.each([
    { localValue: "immediate", serverValue: "none", preselected: "local" },
    { localValue: "none", serverValue: "minor", preselected: "server" },
    { localValue: "immediate", serverValue: "minor", preselected: null },
  ])("preselects $preselected for local $localValue and server $serverValue", (choice) => {
    const conflict = buildConflict({
      local: { triage: choice.localValue },
      server: { triage: choice.serverValue },
    });

    expect(getConflictChoices(conflict)).toEqual([{ field: "triage", ...choice }]);
  });

  test("omits a field that both sides changed to the same value", () => {
    const conflict = buildConflict({ local: { vitals: { hr: 80 } }, server: { vitals: { hr: 80 } } });

    expect(getConflictChoices(conflict)).toEqual([]);
  });
});

describe("applyConflictChoices", () => {
  const conflict = buildConflict({
    local: { triage: "immediate", notes: "Pale" },
    server: { triage: "minor", firstName: "Ana" },
  });

  test("merges the chosen and the preselected sides", () => {
    expect(applyConflictChoices(conflict, { triage: "local" })).toEqual(
      pickEditableFields({ triage: "immediate", notes: "Pale", firstName: "Ana" }),
    );
  });

  test("lets a choice override the preselected side", () => {
    expect(applyConflictChoices(conflict, { triage: "local", notes: "server" }).notes).toBe("");
  });

  test("throws without a choice for a field that both sides changed", () => {
    expect(() => applyConflictChoices(conflict, {})).toThrow('no entry for "triage"');
  });
});
