import { existsSync } from "node:fs";
import path from "node:path";

import { exitWithError } from "../../dev/launcher/processes.mjs";

// The headless shell is preferred: it starts no browser UI processes for each simulated device.
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH or the Chromium on PATH, so that Playwright downloads no browser. */
export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));

  const executablePath = candidates.find(existsSync);
  if (!executablePath)
    exitWithError("Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.");
  return executablePath;
}
