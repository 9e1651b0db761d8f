import { screen, waitFor } from "@testing-library/react-native";

import ArrivalNotice from "~/containers/ArrivalNotice";
import ArrivalReportsLink from "~/containers/ArrivalReportsLink";

import {
  addArrival,
  buildNotifiedRecord,
  crew,
  facility,
  otherFacility,
} from "../../../dev/testing/alertScenarios";
import {
  buildArrivalReport,
  buildIncident,
  buildRecord,
  buildUnit,
  buildUser,
} from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderScene } from "../../../dev/testing/renderScene";
import { runSync } from "../../../dev/testing/syncScenarios";
import ArrivalReports from ".";

function renderSupervisor(records, Scene = ArrivalReports) {
  return renderScene(Scene, {
    user: buildUser({ roles: ["supervisor"] }),
    incident: buildIncident({ arrivalReports: [buildArrivalReport({ facilityId: otherFacility.id })] }),
    facilities: [facility, otherFacility],
    units: [buildUnit({ id: crew.unitId, name: "Medic 12" })],
    records,
  });
}

async function pressCardButton(name) {
  await waitFor(() => expect(screen.getByTestId("arrival-report")).toHaveProp("pointerEvents", "auto"));
  await pressButton(name);
}

const queryConfirmButtons = () => screen.queryAllByRole("button", { name: "Confirm arrival" });

test("states the effects of a confirmation, and applies them with one tap", async () => {
  const record = buildNotifiedRecord();
  const { server } = await renderSupervisor([record]);
  await screen.findByText(/Mercy General will be told.*Medic 12 logged no pickup/);

  await pressCardButton("Confirm arrival");

  expect(await screen.findByText("No walk-ins to review")).toBeOnTheScreen();
  await waitFor(() => expect(server.getRecord(record.id).status).toBe("arrived"));
});

test("a report is unmatched until its record syncs", async () => {
  const scene = await renderSupervisor([]);
  expect(screen.getByText("No matching record yet")).toBeOnTheScreen();

  scene.server.addRecord(buildRecord({ tagNumber: "T-1001", firstName: "Ana", lastName: "Reyes" }));
  await runSync(scene);

  expect(await screen.findByText("Ana Reyes")).toBeOnTheScreen();
  expect(queryConfirmButtons()).toHaveLength(1);
});

test("offers each record of a duplicated tag", async () => {
  await renderSupervisor([
    buildRecord({ tagNumber: "T-1001" }),
    buildRecord({ duplicateTagNumber: "T-1001" }),
  ]);

  expect(await screen.findByText("2 records have this tag")).toBeOnTheScreen();
  expect(queryConfirmButtons()).toHaveLength(2);
});

test("confirms the report of a record that has already arrived at the reporting facility", async () => {
  await renderSupervisor([addArrival(buildNotifiedRecord(), otherFacility)]);
  await screen.findByText(/already shows the arrival/);
  expect(screen.queryByText(/will be unassigned/)).toBeNull();

  await pressCardButton("Confirm arrival");

  expect(await screen.findByTestId("arrival-report-row")).toHaveTextContent(/Confirmed/);
});

test("the report of a record that has arrived at another facility can only be dismissed", async () => {
  await renderSupervisor([addArrival(buildNotifiedRecord(), facility)]);
  await screen.findByText(/cannot be moved/);
  expect(queryConfirmButtons()).toEqual([]);

  await pressCardButton("Dismiss");
  await pressButton("Dismiss report");

  expect(await screen.findByTestId("arrival-report-row")).toHaveTextContent(/Dismissed/);
});

test.each([
  ["1 walk-in to review", ArrivalReportsLink],
  ["Review walk-in", () => <ArrivalNotice record={buildRecord({ tagNumber: "T-1001" })} />],
])("the button '%s' opens the reports", async (name, Scene) => {
  const { getCurrentRoute } = await renderSupervisor([], Scene);

  await pressButton(name);

  expect(getCurrentRoute().name).toBe("ArrivalReports");
});
