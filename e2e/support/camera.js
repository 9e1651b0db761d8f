/** Puts a barcode in view of the preview camera, until the next call. An empty `text` removes it. */
export function showBarcode(page, text) {
  return page.evaluate((value) => sessionStorage.setItem("preview.barcode", value), text);
}

/** `state` is "undetermined", "granted", "denied" or "blocked". */
export function setCameraPermission(page, state) {
  return page.evaluate((value) => localStorage.setItem("preview.cameraPermission", value), state);
}
