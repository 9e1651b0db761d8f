import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Card from "~/components/Card";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { useTheme, useThemedStyles } from "~/theme";

// From this window width per unit of font scale, "Awaiting transport" and its count fit half of the card.
const MIN_TWO_COLUMN_WIDTH = 375;

/** One bar per row, stacked by triage and scaled to the largest. `rows` are `{value, label, counts, onPress}`. */
export default function BarChart({ title, rows, emptyText }) {
  const styles = useThemedStyles(getStyles);
  const { width, fontScale } = useWindowDimensions();
  // Each bar is a full-size touch target, so one column would push the second chart off the screen.
  const rowWidth = width / fontScale >= MIN_TWO_COLUMN_WIDTH && rows.length > 1 ? "47%" : "100%";
  const maxTotal = Math.max(...rows.map(({ counts }) => counts.total));
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SectionHeader title={title} />
      <View style={styles.grid}>
        {rows.map((row) => (
          <BarRow key={row.value} row={row} maxTotal={maxTotal} width={rowWidth} />
        ))}
      </View>
      {rows.length === 0 && (
        <Text variant="secondary" color="muted" style={styles.emptyText}>
          {emptyText}
        </Text>
      )}
    </Card>
  );
}

function BarRow({ row: { label, counts, onPress }, maxTotal, width }) {
  const { t } = useTranslation("domain");
  const styles = useThemedStyles(getStyles);
  const theme = useTheme();
  const segments = Object.entries(counts.byTriage).filter(([, count]) => count > 0);
  const spokenSegments = segments.map(([triage, count]) => `${count} ${t(`triage.${triage}`)}`);

  return (
    <Touchable
      label={[`${label}: ${counts.total}`, ...spokenSegments].join(", ")}
      onPress={onPress}
      style={[styles.row, { width }]}
    >
      <View style={styles.heading}>
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
        <Text weight="bold" color={counts.total > 0 ? "text" : "muted"}>
          {counts.total}
        </Text>
      </View>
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
    </Touchable>
  );
}

const getStyles = ({ colors, spacing, targetSizes }) => ({
  card: { gap: 0, paddingBottom: spacing.sm },
  emptyText: { paddingVertical: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  row: { minHeight: targetSizes.control, justifyContent: "flex-end", gap: 2, paddingVertical: spacing.xs },
  heading: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  label: { flex: 1 },
  bar: { height: 12, flexDirection: "row", gap: 2, borderRadius: 4, backgroundColor: colors.background },
  segment: { minWidth: 5, borderWidth: 1, borderRadius: 4 },
});
