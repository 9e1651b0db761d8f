import { getCameraPermission, setCameraPermission } from "./cameraPermission";
import PreviewBarcodeViewfinder from "./PreviewBarcodeViewfinder";
import PreviewPhotoViewfinder from "./PreviewPhotoViewfinder";

function Viewfinder(props) {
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
