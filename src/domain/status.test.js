import transitionCases from "../../contracts/transitions.json";
import { buildRecord, buildStatusEvent } from "../../dev/testing/builders";
import { getAllowedTransitions, isDischargedDuplicate, isValidTransition } from "./status";

test.each(transitionCases)("$name", ({ user, record, to, result }) => {
  expect(isValidTransition({ from: record.status, to })).toBe(result !== "invalid");
  expect(getAllowedTransitions(user, record).includes(to)).toBe(result === "allowed");
});

test.each([
  ["duplicate", true],
  ["treated_released", false],
])("isDischargedDuplicate for the disposition %s is %s", (disposition, expected) => {
  const statusEvents = [buildStatusEvent({ to: "discharged", disposition })];

  expect(isDischargedDuplicate(buildRecord({ status: "discharged", statusEvents }))).toBe(expected);
});
