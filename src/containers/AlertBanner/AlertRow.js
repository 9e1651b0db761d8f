import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useAlertsStore from "~/hooks/useAlertsStore";
import useDelayedFlag from "~/hooks/useDelayedFlag";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import { formatErrorCode } from "~/i18n/formatErrorCode";
import { joinParts } from "~/i18n/joinParts";
import { COMPACT_FONT_SCALE, useTheme, useThemedStyles } from "~/theme";

import useViewAlert from "./useViewAlert";

// The second half of a double tap would acknowledge the next alert unread.
const ACKNOWLEDGE_DELAY_MS = 500;

const PRESENTATIONS_BY_TYPE = {
  diverted: { tone: "error", icon: "directions-fork", routeName: "FacilityReply" },
  incoming: { tone: "warning", icon: "bell-ring", routeName: "Inbox" },
  unannounced: { tone: "warning", icon: "bell-ring", routeName: "Inbox" },
  cancelled: { tone: "info", icon: "cancel", routeName: "Inbox" },
  rerouted: { tone: "info", icon: "cancel", routeName: "Inbox" },
  unplannedArrival: { tone: "warning", icon: "map-marker-alert", routeName: "RecordDetail" },
  refused: { tone: "error", icon: "alert-circle", routeName: "SyncQueue" },
};

export default function AlertRow({ alert, alertCount }) {
  const { t } = useTranslation("alerts");
  const styles = useThemedStyles(getStyles);
  const { getFacilityName } = useDirectoryNames();
  const acknowledgeAlert = useAlertsStore((state) => state.acknowledgeAlert);
  const viewAlert = useViewAlert();
  const canAcknowledge = useDelayedFlag(true, ACKNOWLEDGE_DELAY_MS);
  const { type, entity, facilityId, tagNumber, triage, reason, errorCode } = alert;
  const { tone, icon, routeName } = PRESENTATIONS_BY_TYPE[type];
  const { fill, text } = useTheme().tones[tone];
  const textProps = { variant: "secondary", color: text, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  const detail = errorCode ? formatErrorCode(errorCode, entity) : (reason ?? t(`domain:triage.${triage}`));

  return (
    <View testID="alert-banner" style={[styles.row, { backgroundColor: fill, borderColor: text }]}>
      <Icon name={icon} color={text} />
      <View accessible role="alert" aria-live="assertive" style={styles.lines}>
        <Text weight="bold" numberOfLines={2} {...textProps}>
          {t(`title.${type}`, {
            context: entity,
            facility: getFacilityName(facilityId) ?? t("unknownFacility"),
          })}
        </Text>
        <Text numberOfLines={2} {...textProps}>
          {joinParts(tagNumber ?? t("noTag"), detail)}
        </Text>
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
        onPress={() => acknowledgeAlert(alert.id)}
        style={[styles.acknowledgeButton, { borderColor: text }]}
      />
    </View>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 2,
  },
  lines: { flex: 1, paddingLeft: spacing.sm },
  viewButton: {
    minWidth: targetSizes.primary,
    minHeight: targetSizes.control,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  acknowledgeButton: { borderWidth: 1.5 },
});
