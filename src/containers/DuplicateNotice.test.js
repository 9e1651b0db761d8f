import { screen } from "@testing-library/react-native";

import { buildAssessment, buildIncident } from "../../dev/testing/builders";
import { buildDischargedDuplicate, buildDuplicatePair } from "../../dev/testing/duplicateScenarios";
import { pressButton } from "../../dev/testing/pressButton";
import { renderScene } from "../../dev/testing/renderScene";
import DuplicateNotice from "./DuplicateNotice";

const { holder, untagged } = buildDuplicatePair();
const discharged = buildDischargedDuplicate({ assessments: [buildAssessment()] });

function renderNotice(records, options) {
  return renderScene(() => <DuplicateNotice record={records[0]} />, { records, ...options });
}

test.each([
  ["holder", "Resolve duplicate", [holder, untagged], "ResolveDuplicate", untagged],
  ["untagged record", "Resolve duplicate", [untagged, holder], "ResolveDuplicate", untagged],
  ["survivor", "Open duplicate", [holder, discharged], "RecordDetail", discharged],
  ["discharged duplicate", "Open main record", [discharged, holder], "RecordDetail", holder],
])("the %s offers %j", async (_name, buttonLabel, records, routeName, expectedRecord) => {
  const { getCurrentRoute } = await renderNotice(records);

  await pressButton(buttonLabel);

  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { recordId: expectedRecord.id } });
});

test("offers no action in a closed incident", async () => {
  await renderNotice([untagged, holder], { incident: buildIncident({ status: "closed" }) });

  expect(screen.getByText("Possible duplicate")).toBeOnTheScreen();
  expect(screen.queryByRole("button")).toBeNull();
});
