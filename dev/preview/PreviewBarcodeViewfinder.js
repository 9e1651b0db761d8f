import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Icon from "~/components/Icon";

import { buildLicencePayload } from "../fakes/buildLicencePayload";

const FRAME_INTERVAL_MS = 60;
// End-to-end tests put a barcode in view through this sessionStorage key.
const BARCODE_STORAGE_KEY = "preview.barcode";

const SAMPLES_BY_MODE = {
  tag: [
    { label: "T-1001", icon: "barcode", getText: () => "T-1001" },
    { label: "Unused", icon: "barcode", getText: () => `T-${2000 + Math.floor(Math.random() * 8000)}` },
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

  return (
    <View style={[styles.samples, isTorchOn && styles.torch, style]}>
      {hasStoredBarcode ? (
        <Icon name="barcode" size={112} color="text" />
      ) : (
        SAMPLES_BY_MODE[mode].map(({ label, icon, getText }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant="tonal"
            isCompact
            onPress={() => setSampleText(getText())}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  torch: { backgroundColor: "#46525f" },
});
