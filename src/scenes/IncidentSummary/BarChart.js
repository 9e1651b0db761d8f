import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { useTheme, useThemedStyles } from "~/theme";

/** One bar per row, stacked by triage and scaled to the largest. `rows` are `{value, label, counts, onPress}`. */
export default function BarChart({ title, rows, emptyText }) {
  const styles = useThemedStyles(getStyles);
  const maxTotal = Math.max(...rows.map(({ counts }) => counts.total));
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SectionHeader title={title} />
      {rows.map((row) => (
        <BarRow key={row.value} row={row} maxTotal={maxTotal} />
      ))}
      {rows.length === 0 && (
        <Text variant="secondary" color="muted" style={styles.emptyText}>
          {emptyText}
        </Text>
      )}
    </Card>
  );
}

function BarRow({ row: { label, counts, onPress }, maxTotal }) {
  const { t } = useTranslation("domain");
  const styles = useThemedStyles(getStyles);
  const theme = useTheme();
  const segments = Object.entries(counts.byTriage).filter(([, count]) => count > 0);
  const spokenSegments = segments.map(([triage, count]) => `${count} ${t(`triage.${triage}`)}`);

  return (
    <Touchable
      label={[`${label}: ${counts.total}`, ...spokenSegments].join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="secondary" numberOfLines={3} style={styles.label}>
        {label}
      </Text>
      <View style={styles.bar}>
        {segments.map(([triage, count]) => {
          const { fill, border } = theme.triage[triage];
          return (
            <View
              key={triage}
              style={[styles.segment, { flex: count, backgroundColor: fill, borderColor: border }]}
            />
          );
        })}
        <View style={{ flex: maxTotal - counts.total }} />
      </View>
      <Text weight="bold" align="right" color={counts.total > 0 ? "text" : "muted"} style={styles.total}>
        {counts.total}
      </Text>
    </Touchable>
  );
}

const getStyles = ({ spacing, targetSizes }) => ({
  card: { gap: 0, paddingBottom: spacing.xs },
  emptyText: { paddingVertical: spacing.sm },
  row: { minHeight: targetSizes.control, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { width: "40%" },
  bar: { flex: 1, height: 20, flexDirection: "row", gap: 2 },
  segment: { minWidth: 5, borderWidth: 1, borderRadius: 4 },
  total: { minWidth: spacing.xxl },
});
