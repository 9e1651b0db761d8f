import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useAnnouncement from "~/components/useAnnouncement";
import useAlertsStore from "~/hooks/useAlertsStore";
import useDelayedFlag from "~/hooks/useDelayedFlag";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import { formatErrorCode } from "~/i18n/formatErrorCode";
import { joinParts, joinSpokenParts } from "~/i18n/joinParts";
import { CORRUPT_ITEM_ERROR_CODE } from "~/sync/outbox/items";
import { COMPACT_FONT_SCALE, useTheme, useThemedStyles } from "~/theme";

import useViewAlert from "./useViewAlert";

// The second half of a double tap would acknowledge the next alert unread.
const ACKNOWLEDGE_DELAY_MS = 500;
// Fewer alerts are acknowledged one by one, which keeps the banner at one row.
const MIN_BULK_ALERT_COUNT = 3;

const PRESENTATIONS_BY_TYPE = {
  diverted: { tone: "error", icon: "directions-fork", routeName: "FacilityReply" },
  redirected: { tone: "error", icon: "directions-fork", routeName: "FacilityReply" },
  walkIn: { tone: "warning", icon: "walk", routeName: "ArrivalReports" },
  walkInConfirmed: { tone: "info", icon: "walk", routeName: "Inbox" },
  incoming: { tone: "warning", icon: "bell-ring", routeName: "Inbox" },
  unannounced: { tone: "warning", icon: "bell-ring", routeName: "Inbox" },
  cancelled: { tone: "info", icon: "cancel", routeName: "Inbox" },
  rerouted: { tone: "info", icon: "cancel", routeName: "Inbox" },
  unplannedArrival: { tone: "warning", icon: "map-marker-alert", routeName: "RecordDetail" },
  refused: { tone: "error", icon: "alert-circle", routeName: "SyncQueue" },
};

/** `sameTypeIds` are the ids of the unacknowledged alerts of the type of `alert`, its own included. */
export default function AlertRow({ alert, alertCount, sameTypeIds }) {
  const { t } = useTranslation("alerts");
  const styles = useThemedStyles(getStyles);
  const { getFacilityName } = useDirectoryNames();
  const acknowledgeAlerts = useAlertsStore((state) => state.acknowledgeAlerts);
  const viewAlert = useViewAlert();
  const canAcknowledge = useDelayedFlag(true, ACKNOWLEDGE_DELAY_MS);
  const { type, entity, facilityId, tagNumber, triage, reason, errorCode } = alert;
  const { tone, icon, routeName } = PRESENTATIONS_BY_TYPE[type];
  const { fill, text } = useTheme().tones[tone];
  const textProps = { variant: "secondary", color: text, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  const triageText = triage && t(`domain:triage.${triage}`);
  const errorText = errorCode && formatErrorCode(errorCode, entity);
  const title = t(`title.${type}`, {
    context: entity,
    facility: getFacilityName(facilityId) ?? t("unknownFacility"),
  });
  const isTagUnknown = errorCode === CORRUPT_ITEM_ERROR_CODE;
  const message = isTagUnknown ? null : joinParts(tagNumber ?? t("noTag"), reason ?? triageText);
  const bulkLabel = t(`acknowledgeAll.${type}`, { total: sameTypeIds.length });
  useAnnouncement(joinSpokenParts(title, message, errorText));

  return (
    <View testID="alert-banner" style={[styles.banner, { backgroundColor: fill, borderColor: text }]}>
      <View style={styles.row}>
        <Icon name={icon} color={text} />
        <View accessible role="alert" aria-live="assertive" style={styles.lines}>
          <Text weight="bold" numberOfLines={2} {...textProps}>
            {title}
          </Text>
          {message && (
            <Text numberOfLines={2} {...textProps}>
              {message}
            </Text>
          )}
        </View>
        <Touchable
          label={t("viewLabel", { count: alertCount })}
          onPress={() => viewAlert(alert, routeName)}
          style={styles.viewButton}
        >
          <Text weight="bold" {...textProps}>
            {t("view")}
          </Text>
          {alertCount > 1 && (
            <Text {...textProps} variant="caption">
              {t("position", { count: alertCount })}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon="check"
          label={t("acknowledge")}
          color={text}
          disabled={!canAcknowledge}
          onPress={() => acknowledgeAlerts([alert.id])}
          style={[styles.acknowledgeButton, { borderColor: text }]}
        />
      </View>
      {/* An error text ends with what to do next, so it takes the full width and is never truncated. */}
      {errorText && (
        <Text style={styles.errorText} {...textProps}>
          {errorText}
        </Text>
      )}
      {sameTypeIds.length >= MIN_BULK_ALERT_COUNT && (
        <Touchable
          label={bulkLabel}
          disabled={!canAcknowledge}
          onPress={() => acknowledgeAlerts(sameTypeIds)}
          style={[styles.bulkButton, { borderColor: text }]}
        >
          <Icon name="check-all" size={20} color={text} />
          <Text weight="bold" style={styles.bulkLabel} {...textProps}>
            {bulkLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  banner: { borderBottomWidth: 2 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, paddingLeft: spacing.sm },
  errorText: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  viewButton: {
    minWidth: targetSizes.primary,
    minHeight: targetSizes.control,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  acknowledgeButton: { borderWidth: 1.5 },
  bulkButton: {
    minHeight: targetSizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  bulkLabel: { flexShrink: 1 },
});
