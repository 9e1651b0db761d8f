// localStorage shares the value between the control panel and the app's iframe, and keeps it across reloads.
const PASSCODE_STORAGE_KEY = "preview.hasPasscode";

const channel = new BroadcastChannel("preview.resume");

export function hasPasscode() {
  return localStorage.getItem(PASSCODE_STORAGE_KEY) !== "false";
}

/** Simulates a short visit to the system settings. */
export function setHasPasscode(value) {
  localStorage.setItem(PASSCODE_STORAGE_KEY, String(value));
  channel.postMessage({ shouldLock: false });
}

/** Simulates a return to the app after the lock timeout. */
export function lockApp() {
  channel.postMessage({ shouldLock: true });
}

export function subscribeToResume(listener) {
  channel.addEventListener("message", ({ data }) => listener(data));
}
