import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SummaryRow from "~/components/SummaryRow";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import TriageChip from "~/containers/TriageChip";
import { isIncoming } from "~/domain/inbox";
import useCurrentTime from "~/hooks/useCurrentTime";
import useOpenRecord from "~/hooks/useOpenRecord";
import { COMPACT_FONT_SCALE } from "~/theme";

import { formatCardTitle, formatCountdown, formatStatusTime } from "./formatCard";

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
  const spokenParts = [t(`triage.${record.triage}`), title, ...lines, time?.spokenText];

  return (
    <Touchable label={spokenParts.filter(Boolean).join(", ")} onPress={() => openRecord(record)}>
      <SummaryRow
        leading={<TriageChip triage={record.triage} kind={record.kind} />}
        title={title}
        lines={lines}
        trailing={time && <CardTime {...time} />}
      />
    </Touchable>
  );
}

function CardTime({ value, caption, isOverdue }) {
  const textProps = { align: "right", maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View>
      <Text variant={isOverdue ? "title" : "headline"} color={isOverdue ? "error" : "text"} {...textProps}>
        {value}
      </Text>
      <Text variant="caption" color={isOverdue ? "error" : "muted"} {...textProps}>
        {caption}
      </Text>
    </View>
  );
}
