// localStorage shares the value between the control panel and the app's iframe.
const STORAGE_KEY = "preview.cameraPermission";

export function getCameraPermission() {
  return localStorage.getItem(STORAGE_KEY) ?? "granted";
}

export function setCameraPermission(state) {
  localStorage.setItem(STORAGE_KEY, state);
}
