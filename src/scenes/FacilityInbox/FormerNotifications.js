import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import SummaryRow from "~/components/SummaryRow";
import Text from "~/components/Text";
import TriageChip from "~/containers/TriageChip";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatClockTime } from "~/i18n/formatTime";
import { useThemedStyles } from "~/theme";

/** Lists the diverted and cancelled `notifications`, whose records the facility can no longer read. */
export default function FormerNotifications({ notifications }) {
  const { t } = useTranslation("facilityInbox", { keyPrefix: "former" });
  const styles = useThemedStyles(getStyles);
  const currentTime = useCurrentTime();
  if (notifications.length === 0) return null;

  function formatReason({ status, reply, cancellationReason }) {
    return status === "diverted"
      ? t("diverted", { reason: reply })
      : t("cancelled", { context: cancellationReason });
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t("title")} />
      {notifications.map((notification) => (
        <Card key={notification.id} accessible testID="former-notification">
          <SummaryRow
            leading={<TriageChip triage={notification.triage} />}
            title={notification.tagNumber ?? t("noTag")}
            lines={[formatReason(notification)]}
            trailing={
              <Text variant="caption" color="muted">
                {formatClockTime(notification.cancelledAt ?? notification.repliedAt, currentTime)}
              </Text>
            }
          />
        </Card>
      ))}
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
