import { expect } from "@playwright/test";

export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function getRadio(page, name) {
  return page.getByRole("radio", { name, exact: true });
}

/** Excludes the screens that stay mounted under the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getRecordRow(page, text) {
  return page.getByTestId("record-row").filter({ hasText: text, visible: true });
}

export function getTab(page, name) {
  return page.getByRole("tab", { name });
}

export function getInboxCard(page, text) {
  return page.getByTestId("inbox-card").filter({ hasText: text, visible: true });
}

export function setAirplaneMode(page, isOn) {
  return page.context().setOffline(isOn);
}

/** `expectedHeading` is the facility's name for a user who is only a receiver. */
export async function openIncident(page, name, expectedHeading = name) {
  await page.getByRole("button", { name }).click();
  await expect(page.getByRole("heading", { name: expectedHeading })).toBeVisible();
}

/** Fills the open editor. `values` maps text field labels to values; `Triage` names a category. */
export async function fillEditor(page, { Triage: triage, ...values }) {
  if (triage) await getRadio(page, triage).click();
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole("textbox", { name: label }).fill(value);
  }
}

async function submitEditor(page, values) {
  await getButton(page, "Save").waitFor();
  await fillEditor(page, values);
  await getButton(page, "Save").click();
  await expect(getButton(page, "Save")).toBeHidden();
}

/** Creates a record from the record list. */
export async function createRecord(page, values) {
  await getButton(page, "New record").click();
  await submitEditor(page, values);
}

/** Edits the record that the detail screen shows. */
export async function editRecord(page, values) {
  await getButton(page, "Edit").click();
  await submitEditor(page, values);
}
