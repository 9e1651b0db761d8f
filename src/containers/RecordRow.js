import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { isPossibleDuplicate } from "~/domain/duplicates";
import { getReplyState } from "~/domain/notifications";
import { getFullName } from "~/domain/recordFields";
import { getCurrentNotification } from "~/domain/transportProgress";
import useCurrentTime from "~/hooks/useCurrentTime";
import useKindText from "~/hooks/useKindText";
import useRecordsStore from "~/hooks/useRecordsStore";
import useStatusText from "~/hooks/useStatusText";
import { formatRecordName, getDisplayTag } from "~/i18n/formatRecord";
import { formatElapsedTime } from "~/i18n/formatTime";
import { joinParts, joinSpokenParts } from "~/i18n/joinParts";
import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

import NextStepButton from "./NextStepButton";
import ReplyBadge from "./ReplyBadge";
import SyncIcon from "./SyncIcon";
import TriageChip from "./TriageChip";

const ACTIONABLE_REPLY_STATES = ["notSent", "noResponse", "diverted"];

/** `onPress` receives the record's id, so that all rows share one callback and stay memoized. */
function RecordRow({ record, onPress }) {
  const { t } = useTranslation("recordList");
  const styles = useThemedStyles(getStyles);
  const currentTime = useCurrentTime();
  const statusText = useStatusText(record);
  const isDuplicate = useRecordsStore((state) => isPossibleDuplicate(state.recordsById, record));

  const tag = getDisplayTag(record);
  const name = formatRecordName(record);
  const kindText = useKindText(record);
  const duplicateText = isDuplicate ? t("possibleDuplicate") : null;
  const notification = getCurrentNotification(record);
  const replyState = notification && getReplyState(notification, currentTime);
  const isReplyActionable = ACTIONABLE_REPLY_STATES.includes(replyState);
  const label = joinSpokenParts(
    t(`domain:triage.${record.triage}`),
    tag,
    name,
    kindText,
    statusText,
    isReplyActionable && t(`domain:replyState.${replyState}`),
    duplicateText,
    t(`syncQueue:syncState.${record.syncState}`),
  );

  return (
    <View style={styles.item}>
      <Touchable testID="record-row" label={label} onPress={() => onPress(record.id)} style={styles.row}>
        <TriageChip triage={record.triage} kind={record.kind} />
        <View style={styles.summary}>
          <Text numberOfLines={2} color={getFullName(record) ? "text" : "muted"}>
            {tag && <Text weight="bold">{`${tag}  `}</Text>}
            {name}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {joinParts(kindText, statusText)}
          </Text>
          {isReplyActionable && (
            <View style={styles.reply}>
              <ReplyBadge notification={notification} />
            </View>
          )}
          {duplicateText && (
            <Text variant="label" color="warning">
              {duplicateText}
            </Text>
          )}
        </View>
        <View style={styles.sync}>
          <SyncIcon syncState={record.syncState} />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatElapsedTime(record.updatedAt, currentTime)}
          </Text>
        </View>
      </Touchable>
      <NextStepButton record={record} isCompact style={styles.nextStep} />
    </View>
  );
}

export default memo(RecordRow);

const getStyles = ({ colors, spacing }) => ({
  item: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.surface },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  reply: { flexDirection: "row", paddingTop: spacing.xs },
  nextStep: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  summary: { flex: 1 },
  sync: { alignItems: "flex-end", gap: spacing.xs },
});
