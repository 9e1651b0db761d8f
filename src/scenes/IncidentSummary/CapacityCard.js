import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import { getCapacityUsages } from "~/domain/capacity";
import useCurrentTime from "~/hooks/useCurrentTime";
import useFilterLabel from "~/hooks/useFilterLabel";
import { formatCapacityAge, formatCapacityUsage } from "~/i18n/formatCapacity";
import { useThemedStyles } from "~/theme";

export default function CapacityCard({ capacities }) {
  const { t } = useTranslation("capacity");
  const getFilterLabel = useFilterLabel();
  if (capacities.length === 0) return null;

  const rows = capacities
    .map((capacity) => ({ capacity, name: getFilterLabel("destinationFacilityId", capacity.facilityId) }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return (
    <Card role="group" aria-label={t("title")}>
      <SectionHeader title={t("title")} />
      {rows.map((row) => (
        <CapacityRow key={row.capacity.facilityId} {...row} />
      ))}
    </Card>
  );
}

function CapacityRow({ name, capacity }) {
  const { t } = useTranslation("capacity");
  const styles = useThemedStyles(getStyles);
  const currentTime = useCurrentTime();
  return (
    <View accessible testID="capacity-row" style={styles.row}>
      <View style={styles.heading}>
        <Text variant="label">{name}</Text>
        <Text variant="secondary" color="muted">
          {formatCapacityAge(capacity, currentTime)}
        </Text>
      </View>
      <View style={styles.usages}>
        {getCapacityUsages(capacity).map((usage) => {
          const text = formatCapacityUsage(usage);
          return usage.isExceeded ? (
            <Badge key={usage.triage} tone="warning" label={t("exceededUsage", { usage: text })} />
          ) : (
            <Badge key={usage.triage} label={text} />
          );
        })}
      </View>
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  row: { gap: spacing.xs, paddingBottom: spacing.xs },
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.sm },
  usages: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
