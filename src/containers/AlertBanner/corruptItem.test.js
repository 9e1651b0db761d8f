import { screen } from "@testing-library/react-native";

import { buildRecord } from "../../../dev/testing/builders";
import { corruptRows } from "../../../dev/testing/deviceDatabase";
import { startServerAndDevice } from "../../../dev/testing/devices";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderApp } from "../../../dev/testing/renderApp";

test("the alert of a corrupt item does not say that its record has no tag", async () => {
  const record = buildRecord({ tagNumber: "T-1001" });
  const { device } = await startServerAndDevice({ records: [record] });
  await device.changeStatus(record.id, { to: "discharged", disposition: "other" });
  await device.session.close();
  await corruptRows(device, "outbox");

  await renderApp({ records: [record], adapters: device.adapters });
  await pressButton("Sign in with your organisation");

  const banner = await screen.findByTestId("alert-banner");
  expect(banner).toHaveTextContent(/This change is damaged on this phone/);
  expect(banner).not.toHaveTextContent(/No tag/);
});
