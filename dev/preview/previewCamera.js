import { useEffect } from "react";

import { getCameraPermission, setCameraPermission } from "./cameraPermission";
import PreviewBarcodeViewfinder from "./PreviewBarcodeViewfinder";
import PreviewPhotoViewfinder from "./PreviewPhotoViewfinder";

// End-to-end tests make the camera fail to start through this sessionStorage key.
const FAILURE_STORAGE_KEY = "preview.cameraFailure";

function Viewfinder({ onError, ...props }) {
  useEffect(() => {
    if (sessionStorage.getItem(FAILURE_STORAGE_KEY) === "true") onError();
  }, [onError]);

  return props.mode === "photo" ? (
    <PreviewPhotoViewfinder {...props} />
  ) : (
    <PreviewBarcodeViewfinder {...props} />
  );
}

export const previewCamera = {
  getPermission: async () => getCameraPermission(),
  async requestPermission() {
    setCameraPermission("granted");
    return "granted";
  },
  openSettings: async () =>
    window.alert("A phone opens its settings here. Use Camera permission in the preview panel."),
  Viewfinder,
};
