import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import { REPLY_TONES } from "~/containers/ReplyBadge";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import { useTheme, useThemedStyles } from "~/theme";

const REPLY_ICONS = {
  notSent: "radio-handheld",
  pending: "timer-sand",
  noResponse: "clock-alert",
  confirmed: "check-circle",
  diverted: "directions-fork",
  cancelled: "cancel",
};

export default function ReplyHeadline({ notification, replyState }) {
  const { t } = useTranslation("facilityReply");
  const styles = useThemedStyles(getStyles);
  const { fill, text } = useTheme().tones[REPLY_TONES[replyState]];
  const facility = useDirectoryNames().getFacilityName(notification.facilityId) ?? t("unknownFacility");
  // A cancelled notification keeps the text of its confirmation, which no longer applies.
  const reply = replyState === "cancelled" ? null : notification.reply;
  const title = t(`headline.${replyState}`);
  const message = t(reply ? "quotedReply" : `explanation.${replyState}`, { facility, reply });
  useAnnouncement(`${title}, ${message}`);

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      testID="reply-headline"
      style={[styles.headline, { backgroundColor: fill }]}
    >
      <Icon name={REPLY_ICONS[replyState]} size={44} color={text} />
      <Text variant="headline" color={text} align="center">
        {title}
      </Text>
      <Text color={text} align="center">
        {message}
      </Text>
    </View>
  );
}

const getStyles = ({ radii, spacing }) => ({
  headline: { alignItems: "center", gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
});
