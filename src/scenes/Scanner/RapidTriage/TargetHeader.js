import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "~/components/Badge";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import TriageBadge from "~/containers/TriageBadge";
import { isPossibleDuplicate } from "~/domain/duplicates";
import { getFullName } from "~/domain/recordFields";
import useRecordsStore from "~/hooks/useRecordsStore";
import { joinParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

/** Names the patient that the category buttons apply to. */
export default function TargetHeader({ targetName, isTagged, record, canTriage }) {
  const { t } = useTranslation("rapidTriage");
  const styles = useThemedStyles(getStyles);
  const isDuplicate = useRecordsStore((state) => record && isPossibleDuplicate(state.recordsById, record));
  const detail = joinParts(isDuplicate && t("recordList:possibleDuplicate"), record && getFullName(record));
  useAnnouncement(joinParts(targetName, detail));

  return (
    <View accessible aria-live="polite" testID="triage-target" style={styles.header}>
      {!targetName && <Icon name="barcode-scan" color="muted" />}
      <View style={styles.names}>
        {/* The tags of one batch differ only in their last characters. */}
        <Text variant="headline" color={targetName ? "text" : "muted"} ellipsizeMode="head" numberOfLines={1}>
          {targetName ?? t("scanPrompt")}
        </Text>
        {detail ? (
          <Text variant="secondary" color={isDuplicate ? "warning" : "muted"} numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      {targetName && !record && <Badge label={t(isTagged ? "newTag" : "newRecord")} />}
      {record && !canTriage && <Badge label={t(`domain:kind.${record.kind}`)} tone="warning" />}
      {record && canTriage && (
        <>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {t("currentTriage")}
          </Text>
          <TriageBadge triage={record.triage} />
        </>
      )}
    </View>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  header: { minHeight: targetSizes.primary, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  names: { flex: 1 },
});
