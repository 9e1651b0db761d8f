import { render } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";
import { Linking } from "react-native";

import camera from "./camera";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

/** Returns the props that CameraView received. */
function renderViewfinder(props) {
  render(<camera.Viewfinder {...props} />);
  return CameraView.mock.lastCall[0];
}

test.each([
  ["getPermission", Camera.getCameraPermissionsAsync],
  ["requestPermission", Camera.requestCameraPermissionsAsync],
])("%s resolves with the permission state", async (methodName, nativeFunction) => {
  nativeFunction.mockResolvedValueOnce({ status: "denied", canAskAgain: false });

  expect(await camera[methodName]()).toBe("blocked");
});

test("opens the system settings", () => {
  camera.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  ["tag", { barcodeTypes: expect.arrayContaining(["code128", "code39", "qr"]) }],
  ["licence", { barcodeTypes: ["pdf417"] }],
  ["photo", undefined],
])("sets the barcode types of %s mode", (mode, expected) => {
  expect(renderViewfinder({ mode }).barcodeScannerSettings).toEqual(expected);
});

test.each([
  [{ raw: "raw text", data: "display text" }, "raw text"],
  [{ data: "T-1001" }, "T-1001"],
])("reports the scan result %j as %s", (result, expected) => {
  const onScan = jest.fn();

  renderViewfinder({ mode: "tag", onScan }).onBarcodeScanned(result);

  expect(onScan).toHaveBeenCalledWith(expected);
});

test("enables the torch", () => {
  expect(renderViewfinder({ mode: "tag", isTorchOn: true }).enableTorch).toBe(true);
});

test("takes a picture without writing a file", async () => {
  const ref = createRef();
  const takePictureAsync = jest.fn(async () => "picture");
  renderViewfinder({ mode: "photo", ref }).ref.current = { takePictureAsync };

  expect(await ref.current.takePicture()).toBe("picture");
  expect(takePictureAsync).toHaveBeenCalledWith({ pictureRef: true });
});
