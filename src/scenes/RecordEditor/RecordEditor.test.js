import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../../../dev/testing/pressButton";
import {
  fillInputs,
  getFocusedLabel,
  getRecords,
  renderEditor,
  saveForm,
  selectOption,
} from "../../../dev/testing/recordEditor";

describe("new record", () => {
  test("preselects the patient kind and no triage category", async () => {
    await renderEditor();

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Patient");
  });

  test("saves with every input empty", async () => {
    const scene = await renderEditor();

    await saveForm(scene);

    expect(getRecords(scene)).toMatchObject([
      { kind: "patient", triage: "none", tagNumber: null, vitals: null },
    ]);
  });

  test("saves the normalized inputs", async () => {
    const scene = await renderEditor();

    await selectOption("Immediate");
    await pressButton("Sex, Unknown");
    await selectOption("Male");
    await fillInputs({
      "Tag number": " t-1048",
      "First name": "Luis ",
      "Date of birth": "03141981",
      "Heart rate": "0",
    });
    await saveForm(scene);

    expect(getRecords(scene)).toMatchObject([
      {
        triage: "immediate",
        sex: "m",
        tagNumber: "T-1048",
        firstName: "Luis",
        dob: "1981-03-14",
        vitals: { hr: 0, sbp: null },
      },
    ]);
  });

  test("fills the form from initialFields", async () => {
    await renderEditor({ params: { initialFields: { tagNumber: "T-7" } } });

    expect(screen.getByLabelText("Tag number")).toHaveDisplayValue("T-7");
  });

  test("gives haptic feedback on save", async () => {
    const scene = await renderEditor();

    await saveForm(scene);

    expect(scene.adapters.haptics.signals).toEqual(["success"]);
  });

  test("creates one record when Save is tapped twice", async () => {
    const scene = await renderEditor();
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitFor(() => expect(scene.getCurrentRoute().name).toBe("Incident"));

    expect(getRecords(scene)).toHaveLength(1);
  });

  test("keeps the inputs when the write fails", async () => {
    const { adapters } = await renderEditor();
    adapters.database.setWriteError(new Error("SQLITE_FULL"));

    await fillInputs({ "First name": "Luis" });
    await pressButton("Save");

    expect(await screen.findByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("First name")).toHaveDisplayValue("Luis");
  });
});

describe("kind", () => {
  test.each([
    ["Pet", "Pet’s name"],
    ["Property", "Item"],
  ])("%s has its own inputs", async (kind, nameLabel) => {
    await renderEditor();

    await selectOption(kind);

    expect(screen.getByLabelText(nameLabel)).toBeOnTheScreen();
    expect(screen.getByLabelText("Description")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Systolic")).toBeNull();
  });

  test.each([
    ["Last name", "Santos"],
    ["Date of birth", "3/14"],
    ["Systolic", "120"],
  ])("a change keeps the text in %s", async (label, text) => {
    await renderEditor();

    await fillInputs({ [label]: text });
    await selectOption("Property");

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test("the return key skips the inputs that the kind hides", async () => {
    await renderEditor();
    await selectOption("Pet");

    fireEvent(screen.getByLabelText("Pet’s name"), "submitEditing");

    await waitFor(() => expect(getFocusedLabel()).toBe("Description"));
  });
});

describe("going back", () => {
  test("needs no confirmation without changes", async () => {
    const scene = await renderEditor();

    await pressButton("Back");

    expect(scene.getCurrentRoute().name).toBe("Incident");
  });

  test("keeps the inputs on Keep editing", async () => {
    await renderEditor();
    await fillInputs({ Notes: "Alert" });

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Alert");
  });

  test("saves nothing on Discard", async () => {
    const scene = await renderEditor();
    await fillInputs({ Notes: "Alert" });

    await pressButton("Back");
    await pressButton("Discard");

    expect(scene.getCurrentRoute().name).toBe("Incident");
    expect(getRecords(scene)).toEqual([]);
  });
});
