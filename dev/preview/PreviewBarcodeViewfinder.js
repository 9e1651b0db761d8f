import { useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";

import { buildLicencePayload } from "../fakes/buildLicencePayload";

const FRAME_INTERVAL_MS = 60;
const SCAN_FRAME_SELECTOR = '[data-testid="scan-frame"]';
// End-to-end tests put a barcode in view through this sessionStorage key.
const BARCODE_STORAGE_KEY = "preview.barcode";

const SAMPLES_BY_MODE = {
  tag: [
    { label: "T-1001", getText: () => "T-1001" },
    { label: "Unused", getText: () => `T-${2000 + Math.floor(Math.random() * 8000)}` },
  ],
  licence: [
    { label: "Specimen", getText: () => buildLicencePayload() },
    { label: "Damaged", getText: () => buildLicencePayload({ DBB: null }) },
  ],
};

/** Offers sample barcodes, and reports the chosen one on every frame, as a camera does. */
export default function PreviewBarcodeViewfinder({ mode, isTorchOn, onScan, style }) {
  const [sampleText, setSampleText] = useState(null);
  const [hasStoredBarcode, setHasStoredBarcode] = useState(false);
  const [scanFrame, setScanFrame] = useState(null);
  const readFrame = useEffectEvent(() => {
    const storedText = sessionStorage.getItem(BARCODE_STORAGE_KEY);
    setHasStoredBarcode(Boolean(storedText));
    const text = sampleText ?? storedText;
    if (text) onScan(text);
  });

  useEffect(() => {
    const intervalId = setInterval(() => readFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  function findScanFrame(element) {
    if (element) setScanFrame(element.parentElement.querySelector(SCAN_FRAME_SELECTOR));
  }

  const samples = (
    <View style={styles.samples}>
      {hasStoredBarcode ? (
        <div className="preview-barcode" />
      ) : (
        SAMPLES_BY_MODE[mode].map(({ label, getText }) => (
          <Button
            key={label}
            label={label}
            variant="tonal"
            isCompact
            onPress={() => setSampleText(getText())}
          />
        ))
      )}
    </View>
  );

  // The mode switch and the notices move the scan frame off the viewfinder's centre.
  return (
    <View ref={findScanFrame} style={[isTorchOn && styles.torch, style]}>
      {scanFrame && createPortal(samples, scanFrame)}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    pointerEvents: "auto",
  },
  torch: { backgroundColor: "#46525f" },
});
