import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import SummaryRow from "~/components/SummaryRow";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import TriageChip from "~/containers/TriageChip";
import { isIncoming } from "~/domain/inbox";
import useCurrentTime from "~/hooks/useCurrentTime";
import useOpenRecord from "~/hooks/useOpenRecord";
import { joinSpokenParts } from "~/i18n/joinParts";
import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

import { formatCardTitle, formatCountdown, formatStatusTime } from "./formatCard";

// Below this window width times the font scale, the time is one line under the text.
const MIN_TIME_COLUMN_WIDTH = 300;

/** The first row of a card, which opens the record. It counts down to the due time of `notification`. */
export default function CardSummary({ record, notification, contextText }) {
  const { t } = useTranslation("domain");
  const currentTime = useCurrentTime();
  const openRecord = useOpenRecord();

  const title = formatCardTitle(record, currentTime);
  const lines = [record.chiefComplaint, contextText];
  const time = isIncoming(record)
    ? notification && formatCountdown(notification, currentTime)
    : formatStatusTime(record, currentTime);
  const label = joinSpokenParts(t(`triage.${record.triage}`), title, ...lines, time?.spokenText);

  return (
    <Touchable label={label} onPress={() => openRecord(record)}>
      <SummaryRow
        leading={<TriageChip triage={record.triage} kind={record.kind} />}
        stacksBelowWidth={MIN_TIME_COLUMN_WIDTH}
        title={title}
        lines={lines}
        trailing={time && <CardTime {...time} />}
      />
    </Touchable>
  );
}

function CardTime({ value, caption, isOverdue }) {
  const styles = useThemedStyles(getStyles);
  const { width, fontScale } = useWindowDimensions();
  const isColumn = width >= MIN_TIME_COLUMN_WIDTH * fontScale;
  const textProps = isColumn && { align: "right", maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View style={!isColumn && styles.line}>
      <Text variant={isOverdue ? "title" : "headline"} color={isOverdue ? "error" : "text"} {...textProps}>
        {value}
      </Text>
      <Text variant="caption" color={isOverdue ? "error" : "muted"} {...textProps}>
        {caption}
      </Text>
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  line: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
});
