import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { MaxFontScaleContext } from "~/components/contexts";
import SegmentedControl from "~/components/SegmentedControl";
import CameraViewfinder from "~/containers/CameraViewfinder";
import { COMPACT_FONT_SCALE, DARK_THEME } from "~/theme";

/** The camera picture with the mode switch and aiming frame, dark in both themes. `children` sit at its bottom. */
export default function ScanArea({ mode, modes = [mode], onModeChange, isTorchOn, onScan, children }) {
  const { t } = useTranslation("scanner");
  const options = modes.map((value) => ({ value, label: t(`mode.${value}`) }));
  return (
    <View style={styles.area}>
      <ThemeProvider theme={DARK_THEME}>
        {modes.length > 1 && (
          <View style={styles.modeSwitch}>
            <SegmentedControl label={t("modeLabel")} options={options} value={mode} onChange={onModeChange} />
          </View>
        )}
        <CameraViewfinder
          mode={mode === "licence" ? "licence" : "tag"}
          isTorchOn={isTorchOn}
          onScan={onScan}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.frameContainer}>
            <View testID="scan-frame" style={styles.frame} />
          </View>
        </CameraViewfinder>
      </ThemeProvider>
      <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const { colors, radii, spacing } = DARK_THEME;
const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  modeSwitch: { zIndex: 1 },
  frameContainer: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    pointerEvents: "none",
  },
  frame: {
    flexGrow: 1,
    minHeight: 56,
    maxHeight: 220,
    borderWidth: 3,
    borderColor: colors.success,
    borderRadius: radii.button,
  },
});
