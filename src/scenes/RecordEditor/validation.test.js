import { screen, waitFor } from "@testing-library/react-native";
import { Dimensions, ScrollView, View } from "react-native";

import { buildRecord } from "../../../dev/testing/builders";
import { pressButton } from "../../../dev/testing/pressButton";
import {
  fillInputs,
  getFocusedLabel,
  getRecords,
  renderEditor,
  saveForm,
} from "../../../dev/testing/recordEditor";

describe("validation", () => {
  test.each([
    ["Diastolic must be 0–200 and below systolic (120).", { Systolic: "120", Diastolic: "150" }],
    ["When systolic is 0, leave diastolic empty.", { Systolic: "0", Diastolic: "0" }],
    ["GCS must be a whole number, 3–15.", { "Glasgow Coma Scale": "2" }],
    ["HR must be a whole number, 0–300.", { "Heart rate": "1e2" }],
    [/not a real date/, { "Date of birth": "2/30/1981" }],
    [/cannot be in the future/, { "Date of birth": "1/1/2099" }],
    [/more than 120 years ago/, { "Date of birth": "1/1/1890" }],
    [/more than one date/, { "Date of birth": "1111981" }],
    ["Tag number can have at most 64 characters.", { "Tag number": "1".repeat(65) }],
    ["Notes can have at most 10,000 characters.", { Notes: "a".repeat(10_001) }],
  ])("blocks the save with %s", async (message, textByLabel) => {
    const scene = await renderEditor();

    await fillInputs(textByLabel);
    await pressButton("Save");

    expect(await screen.findByRole("alert", { name: message })).toBeOnTheScreen();
    expect(getRecords(scene)).toEqual([]);
  });

  test("focuses the first invalid input", async () => {
    await renderEditor();

    await fillInputs({ "Respiratory rate": "99", Systolic: "999" });
    await pressButton("Save");

    await waitFor(() => expect(getFocusedLabel()).toBe("Systolic"));
  });

  test.each([
    ["an invalid date of birth", { "Date of birth": "2/30/1981" }],
    ["a tag that is in use", { "Tag number": "T-1001" }],
  ])("scrolls to the row of %s on each save", async (_description, textByLabel) => {
    await renderEditor({ records: [buildRecord({ tagNumber: "T-1001" })] });
    await fillInputs(textByLabel);

    for (const rowTop of [300, 400]) {
      View.prototype.measureLayout.mockImplementationOnce((_ancestor, onSuccess) => onSuccess(16, rowTop));
      await pressButton("Save");

      await waitFor(() =>
        expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: rowTop - 8, animated: false }),
      );
    }
  });

  test("clears the diastolic error when systolic is corrected", async () => {
    await renderEditor();
    await fillInputs({ Systolic: "120", Diastolic: "150" });
    await pressButton("Save");
    await screen.findByRole("alert");

    await fillInputs({ Systolic: "210" });

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("offers to open the record that already has the tag", async () => {
    const existingRecord = buildRecord({ tagNumber: "T-1001" });
    const scene = await renderEditor({ records: [existingRecord] });

    await fillInputs({ "Tag number": "t-1001" });
    await pressButton("Save");
    expect(await screen.findByRole("alert")).toHaveTextContent(
      "Tag T-1001 is already used in this incident.",
    );
    await pressButton("Open existing record");

    await waitFor(() =>
      expect(scene.getCurrentRoute()).toMatchObject({
        name: "RecordDetail",
        params: { recordId: existingRecord.id },
      }),
    );
  });
});

describe("on a 320 dp screen", () => {
  const defaultWindow = Dimensions.get("window");
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test.each([
    ["under the row", 1, ["Sex", "Date of birth cannot be in the future."]],
    ["under its own field", 2, ["Date of birth cannot be in the future.", "Sex"]],
  ])("an error is %s at a font scale of %d", async (_description, fontScale, expectedTexts) => {
    Dimensions.set({ window: { ...defaultWindow, width: 320, fontScale } });
    await renderEditor();

    await fillInputs({ "Date of birth": "1/1/2099" });
    await pressButton("Save");
    await screen.findByRole("alert");

    const elements = screen.getAllByText(/^Sex$|in the future/, { includeHiddenElements: true });
    // Paper renders each label several times.
    expect([...new Set(elements.map(({ props }) => props.children))]).toEqual(expectedTexts);
  });
});

describe("estimated age", () => {
  test("is saved as a number", async () => {
    const scene = await renderEditor();

    await fillInputs({ "Estimated age": " 40 " });
    await saveForm(scene);

    expect(getRecords(scene)).toMatchObject([{ estimatedAge: 40 }]);
  });

  test.each(["121", "4.5", "forty"])("refuses %s", async (text) => {
    await renderEditor();

    await fillInputs({ "Estimated age": text });
    await pressButton("Save");

    expect(await screen.findByText("Estimated age must be in whole years, 0–120.")).toBeOnTheScreen();
  });

  test("is neither shown nor validated once a date of birth is entered", async () => {
    const scene = await renderEditor();

    await fillInputs({ "Estimated age": "400", "Date of birth": "03/14/1981" });

    expect(screen.queryByLabelText("Estimated age")).toBeNull();
    await saveForm(scene);
    expect(getRecords(scene)).toMatchObject([{ dob: "1981-03-14", estimatedAge: null }]);
  });
});
