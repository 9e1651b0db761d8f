import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { buildLicencePayload } from "../../../dev/fakes/buildLicencePayload";
import { pressButton } from "../../../dev/testing/pressButton";
import { renderAppInIncident } from "../../../dev/testing/renderApp";
import { scanBarcode } from "../../../dev/testing/scanBarcode";

/** Enters the first name "Jo" in a new record, presses `buttonName` and scans `payload`. */
async function scanFromEditor(buttonName, payload) {
  const { adapters } = await renderAppInIncident();
  await pressButton("New record");
  await userEvent.paste(await screen.findByLabelText("First name"), "Jo");
  await pressButton(buttonName);
  await scanBarcode(adapters.camera, payload);
}

test("fills the tag and keeps the other inputs", async () => {
  await scanFromEditor("Scan tag", "T-2002");

  expect(await screen.findByLabelText("Tag number")).toHaveDisplayValue("T-2002");
  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Jo");
});

test("fills a confirmed licence, and keeps the inputs that it lacks", async () => {
  await scanFromEditor("Scan licence", buildLicencePayload({ DAC: null }));

  await pressButton("Use these details");

  expect(await screen.findByLabelText("Last name")).toHaveDisplayValue("EXAMPLE");
  expect(screen.getByLabelText("Date of birth")).toHaveDisplayValue("04/23/1979");
  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Jo");
});

test("overwrites nothing when the licence is not confirmed", async () => {
  await scanFromEditor("Scan licence", buildLicencePayload());
  expect(await screen.findByText("Replaces Jo")).toBeOnTheScreen();

  await pressButton("Cancel");
  await pressButton("Enter manually");

  expect(await screen.findByLabelText("First name")).toHaveDisplayValue("Jo");
});

test("returns to manual entry when the licence is not readable", async () => {
  await scanFromEditor("Scan licence", "not a licence");

  expect(await screen.findByText("Licence not readable")).toBeOnTheScreen();
  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Jo");
});

test("scrolls to the notice of an unreadable licence", async () => {
  ScrollView.prototype.scrollTo.mockClear();

  await scanFromEditor("Scan licence", "not a licence");

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false }));
});
