import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Badge from "~/components/Badge";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import SectionHeader from "~/components/SectionHeader";
import Text from "~/components/Text";
import TriageBadge from "~/containers/TriageBadge";
import useRecordsStore from "~/hooks/useRecordsStore";
import { COMPACT_FONT_SCALE, useThemedStyles } from "~/theme";

import { formatFieldValue } from "./formatFieldValue";

// A longer value is hard to read in half the screen's width.
const MAX_COLUMN_TEXT_LENGTH = 60;
// A word of this length would break in the middle in a column of a 320 dp screen.
const LONG_WORD_PATTERN = /\S{13}/;

/** Shows the local and the server value of one field as a radio group. */
export default function FieldChoice({ choice, labels, onSelect }) {
  const { t } = useTranslation("conflict");
  const styles = useThemedStyles(getStyles);
  const { fontScale } = useWindowDimensions();
  const recordsById = useRecordsStore((state) => state.recordsById);
  const { field, label, localValue, serverValue, preselected, selectedSide } = choice;

  const options = Object.entries({ local: localValue, server: serverValue }).map(([side, value]) => ({
    side,
    value,
    text: formatFieldValue(field, value, recordsById),
    isSelected: side === selectedSide,
  }));
  const hasColumns =
    fontScale <= COMPACT_FONT_SCALE &&
    options.every(({ text }) => text.length <= MAX_COLUMN_TEXT_LENGTH && !LONG_WORD_PATTERN.test(text));

  return (
    <View style={styles.section}>
      <SectionHeader title={label}>
        {!preselected && <Badge tone="warning" label={labels.undecided} />}
      </SectionHeader>
      <View role="radiogroup" aria-label={label} style={[styles.options, hasColumns && styles.columns]}>
        {options.map(({ side, value, text, isSelected }) => (
          <Card
            key={side}
            role="radio"
            label={`${label}, ${labels[side]}: ${text || t("empty")}`}
            aria-checked={isSelected}
            isSelected={isSelected}
            onPress={() => onSelect(side)}
            style={[styles.option, hasColumns && styles.column]}
          >
            <View style={styles.side}>
              <Icon
                name={isSelected ? "radiobox-marked" : "radiobox-blank"}
                color={isSelected ? "primary" : "muted"}
              />
              <Text variant="secondary" weight="semibold" color="muted">
                {labels[side]}
              </Text>
            </View>
            {field === "triage" ? (
              <TriageBadge triage={value} style={styles.badge} />
            ) : (
              <Text color={text ? "text" : "muted"}>{text || t("empty")}</Text>
            )}
          </Card>
        ))}
      </View>
    </View>
  );
}

const getStyles = ({ spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  options: { gap: spacing.sm },
  columns: { flexDirection: "row" },
  option: { paddingHorizontal: spacing.md },
  column: { flex: 1 },
  side: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  badge: { alignSelf: "flex-start" },
});
