import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import { MaxFontScaleContext } from "~/components/contexts";
import { getFieldsForKind } from "~/domain/recordFields";
import useKeepAwake from "~/hooks/useKeepAwake";
import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

import CategoryButtons from "./CategoryButtons";
import formatTargetName from "./formatTargetName";
import GuideSheet from "./GuideSheet";
import OutcomeBanner from "./OutcomeBanner";
import TargetHeader from "./TargetHeader";
import useRapidTriage from "./useRapidTriage";

/** `renderViewfinder({isPaused, onTag, overlay})` returns the camera area, which reports each tag in view. */
export default function RapidTriage({ renderViewfinder }) {
  const { t } = useTranslation("rapidTriage");
  const styles = useThemedStyles(getStyles);
  const {
    target,
    record,
    skippedTarget,
    lastEntry,
    failedTriage,
    isLocked,
    scanTag,
    selectTarget,
    reportGuideClosed,
    saveTriage,
  } = useRapidTriage();
  useKeepAwake(true);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const targetName = target && formatTargetName(target);
  const canTriage = target !== null && (!record || getFieldsForKind(record.kind).includes("triage"));
  // The camera points elsewhere during an examination, and the answers belong to the current target.
  const isPaused = isGuideOpen && canTriage;

  function closeGuide() {
    setIsGuideOpen(false);
    reportGuideClosed();
  }

  function confirmSuggestion(triage) {
    closeGuide();
    saveTriage(triage);
  }

  // Messages overlay the camera so that the category buttons never move.
  const overlay = (
    <View style={styles.overlay}>
      <OutcomeBanner
        failedTriage={failedTriage}
        skippedTarget={skippedTarget}
        lastEntry={lastEntry}
        onSelectTarget={selectTarget}
      />
    </View>
  );

  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <View style={styles.camera}>{renderViewfinder({ isPaused, onTag: scanTag, overlay })}</View>
      <View style={styles.panel}>
        <TargetHeader
          targetName={targetName}
          isTagged={Boolean(target?.tagNumber)}
          record={record}
          canTriage={canTriage}
        />
        {/* A new key cancels a press that began on the previous target. */}
        <CategoryButtons key={targetName} disabled={!canTriage || isLocked} onSelect={saveTriage} />
        <View style={styles.actions}>
          <Button
            label={t("noTag")}
            icon="tag-off-outline"
            variant="text"
            isCompact
            disabled={target?.tagNumber === null && !record}
            onPress={() => selectTarget({ tagNumber: null })}
            style={styles.action}
          />
          <Button
            label={t("guideMe")}
            icon="sign-direction"
            variant="text"
            isCompact
            onPress={() => setIsGuideOpen(true)}
            style={styles.action}
          />
        </View>
      </View>
      {isGuideOpen && (
        <GuideSheet
          targetName={canTriage ? targetName : null}
          onConfirm={confirmSuggestion}
          onClose={closeGuide}
        />
      )}
    </MaxFontScaleContext>
  );
}

const getStyles = ({ radii, spacing }) => ({
  // On a short screen the camera is clipped at its top, so that the overlay and the buttons stay whole.
  camera: { flexBasis: 220, flexGrow: 2, flexShrink: 1, justifyContent: "flex-end", overflow: "hidden" },
  overlay: { overflow: "hidden", borderRadius: radii.control },
  panel: { flexGrow: 1, paddingHorizontal: spacing.lg },
  actions: { flexDirection: "row", gap: spacing.sm, paddingVertical: spacing.xs },
  action: { flex: 1 },
});
