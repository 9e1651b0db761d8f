import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import useCurrentTime from "~/hooks/useCurrentTime";
import { formatVitals, MISSING_VITAL_TEXT } from "~/i18n/formatRecord";
import { formatClockTime } from "~/i18n/formatTime";
import { useThemedStyles } from "~/theme";

export default function VitalsCard({ record: { vitals, vitalsUpdatedAt } }) {
  const { t } = useTranslation("recordDetail");
  const styles = useThemedStyles(getStyles);
  const currentTime = useCurrentTime();

  return (
    <Card>
      <SectionHeader title={t("domain:field.vitals")}>
        {vitals && vitalsUpdatedAt && (
          <Text variant="caption" color="muted">
            {formatClockTime(vitalsUpdatedAt, currentTime)}
          </Text>
        )}
      </SectionHeader>
      {vitals ? (
        <View style={styles.readings}>
          {formatVitals(vitals).map(({ name, text }) => (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${t(`domain:vital.${name}`)}: ${text ?? t("notRecorded")}`}
              style={styles.reading}
            >
              <Text variant="caption" color="muted">
                {t(`domain:vitalShort.${name}`)}
              </Text>
              <Text variant="title" color={text ? "text" : "muted"}>
                {text ?? MISSING_VITAL_TEXT}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <Text color="muted">{t("notRecorded")}</Text>
      )}
    </Card>
  );
}

const getStyles = ({ spacing }) => ({
  readings: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  reading: { flexGrow: 1 },
});
