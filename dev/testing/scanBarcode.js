import { act, waitFor } from "@testing-library/react-native";

/** Waits for the viewfinder of the fake `camera`, and shows it a barcode. */
export async function scanBarcode(camera, text, readCount) {
  await waitFor(() => expect(camera.viewfinderProps).not.toBeNull());
  await act(async () => camera.showBarcode(text, readCount));
}
