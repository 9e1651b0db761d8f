import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Linking } from "react-native";

import { getPermissionState } from "./getPermissionState";

const BARCODE_TYPES_BY_MODE = {
  tag: ["code128", "code39", "code93", "codabar", "itf14", "ean13", "ean8", "upc_a", "upc_e", "qr"],
  licence: ["pdf417"],
};

/** Holds the camera while mounted. `onScan(text)` repeats for as long as a barcode of `mode` is in view. */
function Viewfinder({ mode, isTorchOn = false, onScan, onError, style, ref }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    // Without pictureRef, the picture is written to the cache directory as plaintext.
    takePicture: () => cameraRef.current.takePictureAsync({ pictureRef: true }),
  }));

  const barcodeTypes = BARCODE_TYPES_BY_MODE[mode];
  const scannerProps = barcodeTypes && {
    barcodeScannerSettings: { barcodeTypes },
    // On Android, `data` is a display value: for a licence, only the name.
    onBarcodeScanned: ({ raw, data }) => onScan(raw ?? data),
  };
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onMountError={onError}
      style={style}
      {...scannerProps}
    />
  );
}

const camera = {
  getPermission: async () => getPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};

export default camera;
