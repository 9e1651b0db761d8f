import path from "node:path";

import { ROOT_DIRECTORY } from "../../dev/launcher/processes.mjs";

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const COLOR_SCHEMES = ["dark", "light"];
export const PHONE_SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
// Playwright can finish CSS animations, but React Native's run in JavaScript.
const ANIMATION_DURATION_MS = 250;

/**
 * Saves `page` as screenshots/<name>-<width>-<color scheme>.png, for each of `sizes` in both color schemes.
 * Leaves the page in the light scheme at the last size.
 */
export async function captureState(page, name, { sizes = PHONE_SIZES, fullPage = false } = {}) {
  // A phone has no pointer, so no control may show its hover style.
  await page.mouse.move(0, 0);

  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}-${size.width}-${colorScheme}.png`),
        animations: "disabled",
        fullPage,
      });
    }
  }
}
