/** Puts a barcode in view of the preview camera, until the next call. An empty `text` removes it. */
export function showBarcode(page, text) {
  return page.evaluate((value) => sessionStorage.setItem("preview.barcode", value), text);
}

/** `state` is "undetermined", "granted", "denied" or "blocked". */
export function setCameraPermission(page, state) {
  return page.evaluate((value) => localStorage.setItem("preview.cameraPermission", value), state);
}

/** While `shouldFail` is true, the preview camera reports an error when it starts. */
export function setCameraFailure(page, shouldFail) {
  return page.evaluate((value) => sessionStorage.setItem("preview.cameraFailure", value), String(shouldFail));
}
