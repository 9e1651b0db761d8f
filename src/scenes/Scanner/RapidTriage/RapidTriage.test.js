import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { TRIAGE_GUIDES } from "~/domain/triageGuides";
import messages from "~/i18n/en/rapidTriage.json";

import { buildRecord } from "../../../../dev/testing/builders";
import { buildDuplicatePair } from "../../../../dev/testing/duplicateScenarios";
import { renderScene } from "../../../../dev/testing/renderScene";
import RapidTriage from ".";

async function renderRapidTriage(options) {
  const renderViewfinder = jest.fn(({ overlay }) => overlay);
  const { session, adapters } = await renderScene(
    () => <RapidTriage renderViewfinder={renderViewfinder} />,
    options,
  );
  const store = session.stores.records;
  return {
    database: adapters.database,
    haptics: adapters.haptics,
    scanTag: (tagNumber) => act(() => renderViewfinder.mock.lastCall[0].onTag(tagNumber)),
    getEntries: () =>
      [...store.getState().recordsById.values()].map(({ tagNumber, triage }) => [tagNumber, triage]),
  };
}

const getButton = (name) => screen.getByRole("button", { name });
const getTarget = () => screen.getByTestId("triage-target");

/** Presses each button as soon as it is enabled. */
async function pressButtons(...names) {
  for (const name of names) {
    await waitFor(() => expect(getButton(name)).toBeEnabled(), { timeout: 5000 });
    await act(async () => fireEvent.press(getButton(name)));
  }
}

test.each(["Immediate", "Delayed", "Minor", "Expectant", "Deceased"])(
  "saves a new tag as %s in one tap",
  async (label) => {
    const { scanTag, getEntries, haptics } = await renderRapidTriage();
    scanTag("T-1");
    expect(getTarget()).toHaveTextContent(/T-1.*New tag/);

    await pressButtons(label);

    expect(screen.getByText(`T-1 saved as ${label}`)).toBeOnTheScreen();
    expect(getEntries()).toEqual([["T-1", label.toLowerCase()]]);
    expect(getTarget()).toHaveTextContent(/Scan a tag/);
    expect(haptics.signals).toEqual(["success"]);
  },
);

test("shows the category of a known tag and updates its record", async () => {
  const record = buildRecord({ tagNumber: "T-1", firstName: "Ana", lastName: "Reyes", triage: "minor" });
  const { scanTag, getEntries } = await renderRapidTriage({ records: [record] });
  scanTag("T-1");
  expect(getTarget()).toHaveTextContent(/T-1.*Ana Reyes.*Minor/);

  await pressButtons("Immediate");

  expect(getEntries()).toEqual([["T-1", "immediate"]]);
});

test("updates an unresolved duplicate whose tag has no holder", async () => {
  const { scanTag, getEntries } = await renderRapidTriage({ records: [buildDuplicatePair().untagged] });
  scanTag("T-1");

  await pressButtons("Immediate");

  expect(getEntries()).toEqual([[null, "immediate"]]);
});

test("warns that a tag has an unresolved duplicate", async () => {
  const { scanTag } = await renderRapidTriage({ records: Object.values(buildDuplicatePair()) });

  scanTag("T-1");

  expect(getTarget()).toHaveTextContent(/Possible duplicate/);
});

test("disables the categories without a tag", async () => {
  await renderRapidTriage();

  expect(getButton("Immediate")).toBeDisabled();
});

test("disables the categories for a property tag", async () => {
  const { scanTag } = await renderRapidTriage({
    records: [buildRecord({ tagNumber: "P-1", kind: "property" })],
  });

  scanTag("P-1");
  // Selecting the target by hand clears the input lock, which would also disable the button.
  await pressButtons("No tag", "Go back");

  expect(getTarget()).toHaveTextContent(/P-1.*Property/);
  expect(getButton("Immediate")).toBeDisabled();
});

test("creates one untagged record on a double tap", async () => {
  const { getEntries } = await renderRapidTriage();
  await pressButtons("No tag");

  const button = getButton("Delayed");
  await act(() => Promise.all([fireEvent.press(button), fireEvent.press(button)]));

  expect(getEntries()).toEqual([[null, "delayed"]]);
});

test("ignores a tap just after the tag changed, and restores the skipped tag on request", async () => {
  const { scanTag, getEntries } = await renderRapidTriage();
  scanTag("T-1");
  scanTag("T-2");

  await act(async () => fireEvent.press(getButton("Deceased")));
  expect(screen.getByText("T-1 skipped, nothing saved")).toBeOnTheScreen();
  await pressButtons("Go back", "Deceased");

  expect(getEntries()).toEqual([["T-1", "deceased"]]);
});

test("changes the last entry, then resumes with the next tag", async () => {
  const { scanTag, getEntries } = await renderRapidTriage();
  await pressButtons("No tag", "Minor");
  scanTag("T-2");

  await pressButtons("Change", "Immediate", "Delayed");

  expect(getEntries()).toEqual([
    [null, "immediate"],
    ["T-2", "delayed"],
  ]);
});

test("reports a failed save and keeps the tag for a retry", async () => {
  const { database, scanTag, getEntries, haptics } = await renderRapidTriage();
  database.setWriteError(new Error("SQLITE_FULL"));
  scanTag("T-1");

  await pressButtons("Minor");
  expect(await screen.findByText(/^Not saved. Tap Minor again/)).toBeOnTheScreen();
  database.setWriteError(null);
  await pressButtons("Minor");

  expect(getEntries()).toEqual([["T-1", "minor"]]);
  expect(haptics.signals).toEqual(["error", "success"]);
});

describe("the guide", () => {
  test("saves its suggestion only on confirmation", async () => {
    const { scanTag, getEntries } = await renderRapidTriage();
    scanTag("T-1");

    await pressButtons(
      "Guide me",
      "Child (JumpSTART)",
      "No, cannot walk",
      "Yes, breathing",
      "Yes, under 15 or over 45",
    );
    expect(getEntries()).toEqual([]);
    await pressButtons("Confirm Immediate");

    expect(await screen.findByText("T-1 saved as Immediate")).toBeOnTheScreen();
  });

  test("does not pass the second tap of a double tap to the categories under it", async () => {
    await renderRapidTriage();
    await pressButtons("No tag", "Guide me");

    fireEvent.press(getButton("Close"));

    expect(getButton("Deceased")).toBeDisabled();
  });

  test("steps back one question", async () => {
    await renderRapidTriage();

    await pressButtons("Guide me", "Adult (START)", "No, cannot walk", "Previous question");

    expect(screen.getByRole("heading", { name: "Can they walk?" })).toBeOnTheScreen();
  });

  test("requires a tag before confirmation", async () => {
    const { scanTag } = await renderRapidTriage();
    await pressButtons("Guide me", "Adult (START)", "Yes, walking");
    expect(screen.queryByRole("button", { name: "Confirm Minor" })).toBeNull();

    scanTag("T-1");
    await pressButtons("Confirm Minor");

    expect(await screen.findByText("T-1 saved as Minor")).toBeOnTheScreen();
  });

  test("has text for each question", () => {
    const questions = Object.values(TRIAGE_GUIDES).flatMap(Object.keys);

    expect(new Set(Object.keys(messages.guide.questions))).toEqual(new Set(questions));
  });
});
