import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";

import SummaryRow from "~/components/SummaryRow";
import Touchable from "~/components/Touchable";
import { getCurrentNotification } from "~/domain/transportProgress";
import useTransportText from "~/hooks/useTransportText";
import { useThemedStyles } from "~/theme";

import ReplyBadge from "./ReplyBadge";

// Below this width times the font scale, the badge wraps under the text.
const MIN_SUMMARY_WIDTH = 200;

/** Shows `title` over the unit and due time. With a reply badge, it opens the reply timeline. */
export default function TransportSummary({ record, leading, title }) {
  const styles = useThemedStyles(getStyles);
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const transportText = useTransportText(record);
  const notification = getCurrentNotification(record);
  const summary = <SummaryRow leading={leading} title={title} lines={[transportText]} />;
  if (!notification) return summary;

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate("FacilityReply", { recordId: record.id })}
    >
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>{summary}</View>
      <ReplyBadge notification={notification} />
    </Touchable>
  );
}

const getStyles = ({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  summary: { flexGrow: 1, flexShrink: 1 },
});
