import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { formatVitals, MISSING_VITAL_TEXT } from "~/i18n/formatRecord";
import { useThemedStyles } from "~/theme";

const TREND_ICONS = { up: "arrow-up-bold", down: "arrow-down-bold" };
// Each fits its widest value and a trend arrow, so that the columns of the history align.
const MIN_COLUMN_WIDTHS = { hr: 36, bp: 76, rr: 34, spo2: 48, gcs: 42 };

/** `trends` is the result of getVitalTrends. Blood pressure shows the trend of sbp. */
export default function VitalReadings({ vitals, trends }) {
  const { t } = useTranslation("clinicalHistory");
  const styles = useThemedStyles(getStyles);
  const { fontScale } = useWindowDimensions();

  function renderReading({ name, text }) {
    const trend = trends[name === "bp" ? "sbp" : name];
    const spokenValue = `${t(`domain:vital.${name}`)}: ${text ?? t("recordDetail:notRecorded")}`;
    return (
      <View
        key={name}
        accessible
        role="group"
        aria-label={trend ? `${spokenValue}, ${t(`trend.${trend.direction}`, trend)}` : spokenValue}
        style={[styles.reading, { minWidth: MIN_COLUMN_WIDTHS[name] * fontScale }]}
      >
        <View style={styles.label}>
          <Text variant="caption" color="muted">
            {t(`domain:vitalShort.${name}`)}
          </Text>
          {trend && <Icon name={TREND_ICONS[trend.direction]} size={16} color="primary" />}
        </View>
        <Text variant="title" color={text ? "text" : "muted"}>
          {text ?? MISSING_VITAL_TEXT}
        </Text>
      </View>
    );
  }

  return <View style={styles.readings}>{formatVitals(vitals).map(renderReading)}</View>;
}

const getStyles = ({ spacing }) => ({
  readings: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  reading: { flexGrow: 1 },
  label: { flexDirection: "row", alignItems: "center" },
});
