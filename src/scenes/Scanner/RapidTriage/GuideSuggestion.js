import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import useDelayedFlag from "~/hooks/useDelayedFlag";

import CategoryButton from "./CategoryButton";
import { DOUBLE_TAP_LOCK_MS } from "./triageState";

export default function GuideSuggestion({ guideName, triage, hasTarget, onConfirm, onDecline }) {
  const { t } = useTranslation("rapidTriage");
  // The confirm button appears where the last answer was, so a double tap would otherwise save.
  const isEnabled = useDelayedFlag(hasTarget, DOUBLE_TAP_LOCK_MS);
  const triageLabel = t(`domain:triage.${triage}`);
  const caption = t("guide.suggestion", { guide: t(`guide.names.${guideName}`) });
  useAnnouncement(`${caption} ${triageLabel}`);
  return (
    <>
      <View accessible aria-live="polite" style={styles.summary}>
        <Text variant="label" color="muted">
          {caption}
        </Text>
        <Text variant="display">{triageLabel}</Text>
        <Text color="muted">{t(hasTarget ? "guide.confirmHint" : "guide.scanHint")}</Text>
      </View>
      {hasTarget && (
        <>
          <CategoryButton
            triage={triage}
            label={t("guide.confirm", { triage: triageLabel })}
            disabled={!isEnabled}
            onSelect={onConfirm}
            style={styles.confirm}
          />
          <Button label={t("guide.decline")} variant="outlined" disabled={!isEnabled} onPress={onDecline} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 148 },
  confirm: { minHeight: 88 },
});
