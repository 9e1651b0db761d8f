// localStorage shares the value between the control panel and the app's iframe, and keeps it across reloads.
const STORAGE_KEY = "preview.airplaneMode";

export function isAirplaneModeOn() {
  return localStorage.getItem(STORAGE_KEY) === "true";
}

/** Stores `isOn`, which dispatches a `storage` event in the app's iframe. */
export function setAirplaneMode(isOn) {
  localStorage.setItem(STORAGE_KEY, String(isOn));
}
