import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";

import RecordEditor from "~/scenes/RecordEditor";

import { pressButton } from "./pressButton";
import { renderScene } from "./renderScene";

export function renderEditor({ record, ...options } = {}) {
  const recordOptions = record && { records: [record], params: { recordId: record.id } };
  return renderScene(RecordEditor, { ...recordOptions, ...options });
}

export async function fillInputs(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

export const selectOption = (name) => userEvent.press(screen.getByRole("radio", { name }));
export const getRecords = (scene) => [...scene.session.stores.records.getState().recordsById.values()];
export const getFocusedLabel = () => TextInput.prototype.focus.mock.contexts.at(-1)?.props["aria-label"];

export async function saveForm(scene, buttonName = "Save") {
  await pressButton(buttonName);
  await waitFor(() => expect(scene.getCurrentRoute().name).toBe("Incident"));
}

beforeEach(() => TextInput.prototype.focus.mockClear());
