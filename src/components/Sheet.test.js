import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Dimensions, TextInput } from "react-native";

import AppProviders from "~/app/AppProviders";

import { createFakeAdapters } from "../../dev/fakes/createFakeAdapters";
import { pressButton } from "../../dev/testing/pressButton";
import Button from "./Button";
import Sheet from "./Sheet";
import TextField from "./TextField";

function ReasonForm({ formatReason = (text) => text }) {
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState("");
  return (
    <>
      <Button label="Divert" onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title="Divert patient" onClose={() => setIsOpen(false)}>
        <TextField label="Reason" value={reason} onChangeText={(text) => setReason(formatReason(text))} />
      </Sheet>
    </>
  );
}

async function renderOpenSheet(props) {
  await renderAsync(
    <AppProviders adapters={createFakeAdapters()}>
      <ReasonForm {...props} />
    </AppProviders>,
  );
  await pressButton("Divert");
}

test("hides the screen from screen readers while it is open", async () => {
  await renderOpenSheet();

  expect(screen.queryByRole("button", { name: "Divert" })).toBeNull();
});

test("returns the screen to screen readers when it closes", async () => {
  await renderOpenSheet();

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Divert" })).toBeOnTheScreen();
});

test("limits its height to the window", async () => {
  await renderOpenSheet();

  expect(screen.getByLabelText("Divert patient")).toHaveStyle({
    maxHeight: Dimensions.get("window").height - 24,
  });
});

test("never renders a field with its previous text after a keystroke", async () => {
  await renderOpenSheet();
  const { instance: input } = screen.UNSAFE_getByType(TextInput);
  const committedValues = [];

  // A native input renders again in its change event, and then writes `value` to the native view.
  act(() => {
    input.props.onChangeText("CT");
    input.forceUpdate(() => committedValues.push(input.props.value));
  });

  expect(committedValues).toEqual(["CT"]);
});

test("shows a field's value when it differs from the typed text", async () => {
  await renderOpenSheet({ formatReason: (text) => text.toUpperCase() });

  fireEvent.changeText(screen.getByLabelText("Reason"), "ct");

  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("CT");
});
