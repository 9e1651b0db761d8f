import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Button from "~/components/Button";
import useCameraPermission from "~/hooks/useCameraPermission";
import useTorch from "~/hooks/useTorch";
import { useThemedStyles } from "~/theme";

import CameraPermissionPrompt from "../CameraPermissionPrompt";
import ScanHint from "./ScanHint";
import TagEntrySheet from "./TagEntrySheet";
import TagScanArea from "./TagScanArea";

/**
 * Fills a Screen's body, and calls `onTag(tagNumber)` for each scanned or typed tag.
 * `overlay` replaces the aiming hint, and is also shown without camera access.
 */
export default function TagScanner({ onTag, isPaused = false, overlay }) {
  const { t } = useTranslation("scanner");
  const styles = useThemedStyles(getStyles);
  const { permission, requestPermission } = useCameraPermission();
  const { isTorchOn, torchAction } = useTorch();
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const openEntry = () => setIsEntryOpen(true);

  return (
    <View style={styles.scanner}>
      {permission === "granted" && (
        // With enlarged text, `overlay` and the controls can be taller than the screen.
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <TagScanArea
            mode="tag"
            isTorchOn={isTorchOn}
            isPaused={isPaused || isEntryOpen}
            onTag={onTag}
            overlay={
              <>
                {overlay || <ScanHint mode="tag" />}
                <View style={styles.controls}>
                  <Button
                    variant="tonal"
                    isCompact
                    icon="keyboard-outline"
                    label={t("enterManually")}
                    style={styles.entryButton}
                    onPress={openEntry}
                  />
                  <Button variant="tonal" isCompact isIconOnly {...torchAction} />
                </View>
              </>
            }
          />
        </ScrollView>
      )}
      {permission !== "granted" && permission !== null && (
        <CameraPermissionPrompt
          permission={permission}
          message={t("permission.message")}
          onRequest={requestPermission}
          onEnterManually={openEntry}
        >
          {overlay && <View style={styles.overlay}>{overlay}</View>}
        </CameraPermissionPrompt>
      )}
      {isEntryOpen && <TagEntrySheet onTag={onTag} onClose={() => setIsEntryOpen(false)} />}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  scanner: { flex: 1 },
  content: { flexGrow: 1 },
  controls: { flexDirection: "row", gap: spacing.sm },
  entryButton: { flex: 1 },
  overlay: { padding: spacing.lg, paddingBottom: 0 },
});
