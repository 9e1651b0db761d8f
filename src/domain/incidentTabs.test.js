import { buildUser } from "../../dev/testing/builders";
import { getIncidentTabs } from "./incidentTabs";

test.each([
  [["responder"], ["Records"]],
  [["transport"], ["Records"]],
  [["receiver"], ["Inbox"]],
  [
    ["transport", "receiver"],
    ["Records", "Inbox"],
  ],
  [["supervisor"], ["Records", "Inbox", "Summary"]],
])("gives the roles %j the tabs %j", (roles, expectedTabs) => {
  expect(getIncidentTabs(buildUser({ roles }))).toEqual(expectedTabs);
});
