import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import Chip from "~/components/Chip";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import { useThemedStyles } from "~/theme";

import { groupItems } from "./groupItems";

/** Selects or deselects all of the listed `records`, or those of one unit. */
export default function SelectionChips({ records, selection: { selectedIds, setRecordsSelected } }) {
  const { t } = useTranslation("groupTransport");
  const styles = useThemedStyles(getStyles);
  const { getUnitName } = useDirectoryNames();
  const unitGroups = groupItems(records, ({ unitId }) => unitId)
    .filter(([unitId]) => getUnitName(unitId))
    .map(([unitId, members]) => ({ key: unitId, label: getUnitName(unitId), members }))
    .sort((first, second) => second.members.length - first.members.length);

  function renderChip({ key, label, members }) {
    const isSelected = members.every(({ id }) => selectedIds.has(id));
    return (
      <Chip
        key={key}
        role="checkbox"
        label={t("labelWithCount", { label, count: members.length })}
        isSelected={isSelected}
        onPress={() => setRecordsSelected(members, !isSelected)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {[{ key: "all", label: t("selectAll"), members: records }, ...unitGroups].map(renderChip)}
    </ScrollView>
  );
}

const getStyles = ({ spacing }) => ({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
