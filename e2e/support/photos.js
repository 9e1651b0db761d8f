import { expect } from "@playwright/test";

import { getButton } from "./screens.js";

/** Adds a photo to the record that the detail screen shows. */
export async function takePhoto(page, caption) {
  await getButton(page, "Photo").click();
  await getButton(page, "Take photo").click();
  await page.getByRole("textbox", { name: "Caption" }).fill(caption);
  await getButton(page, "Save").click();
  await expect(getButton(page, "Save")).toBeHidden();
}

/** Waits until the browser has decoded the image in `locator`, at `minWidth` pixels or more. */
export function expectImageDecoded(locator, minWidth) {
  return expect
    .poll(() => locator.locator("img").evaluate((image) => image.naturalWidth))
    .toBeGreaterThanOrEqual(minWidth);
}
