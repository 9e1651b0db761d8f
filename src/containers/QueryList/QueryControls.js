import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import IconButton from "~/components/IconButton";
import SearchField from "~/components/SearchField";
import { MAX_TEXT_LENGTH } from "~/domain/limits";
import { useThemedStyles } from "~/theme";

import ActiveFilters from "./ActiveFilters";
import FilterSheet from "./FilterSheet";
import TriageTiles from "./TriageTiles";

/** `query` is the result of useRecordQuery. */
export default function QueryControls({ query }) {
  const { t } = useTranslation("recordList");
  const styles = useThemedStyles(getStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = Object.values(query.filters).flat().length;

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchField
          label={t("search")}
          clearLabel={t("clearSearch")}
          value={query.searchText}
          onChangeText={query.setSearchText}
          maxLength={MAX_TEXT_LENGTH}
          style={styles.search}
        />
        <IconButton
          icon="filter-variant"
          label={t("filters.open", { count: filterCount })}
          color={filterCount > 0 ? "onPrimary" : "muted"}
          onPress={openSheet}
          style={filterCount > 0 ? styles.activeFilterButton : styles.filterButton}
        />
      </View>
      <TriageTiles
        countByTriage={query.countByTriage}
        selectedValues={query.filters.triage}
        onToggle={(triage) => query.toggleFilter("triage", triage)}
      />
      <ActiveFilters filters={query.filters} onRemove={query.toggleFilter} />
      {isSheetOpen && <FilterSheet query={query} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const getStyles = ({ colors, spacing }) => ({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  searchRow: { flexDirection: "row", gap: spacing.sm },
  search: { flex: 1 },
  filterButton: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  activeFilterButton: { backgroundColor: colors.primary },
});
