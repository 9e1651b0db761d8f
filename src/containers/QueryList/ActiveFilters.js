import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import Chip from "~/components/Chip";
import useFilterLabel from "~/hooks/useFilterLabel";
import { useThemedStyles } from "~/theme";

// TriageTiles already shows the triage filter.
const CHIP_FIELDS = ["destinationFacilityId", "status", "kind"];

export default function ActiveFilters({ filters, onRemove }) {
  const { t } = useTranslation("recordList");
  const styles = useThemedStyles(getStyles);
  const getFilterLabel = useFilterLabel();
  const chips = CHIP_FIELDS.flatMap((field) =>
    filters[field].map((value) => ({ field, value, label: getFilterLabel(field, value) })),
  );
  if (chips.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ field, value, label }) => (
        <Chip
          key={value}
          role="button"
          icon="close"
          label={label}
          aria-label={t("filters.remove", { label })}
          isSelected
          onPress={() => onRemove(field, value)}
        />
      ))}
    </ScrollView>
  );
}

const getStyles = ({ spacing }) => ({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
