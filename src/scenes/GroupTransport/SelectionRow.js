import { memo } from "react";
import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import SummaryRow from "~/components/SummaryRow";
import Touchable from "~/components/Touchable";
import TriageChip from "~/containers/TriageChip";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useKindText from "~/hooks/useKindText";
import useStatusText from "~/hooks/useStatusText";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { joinParts } from "~/i18n/joinParts";
import { useThemedStyles } from "~/theme";

function SelectionRow({ record, isSelected, onChange }) {
  const { t } = useTranslation("domain");
  const styles = useThemedStyles(getStyles);
  const { getUnitName } = useDirectoryNames();
  const title = formatRecordTitle(record);
  const detail = joinParts(useKindText(record), useStatusText(record), getUnitName(record.unitId));

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={[t(`triage.${record.triage}`), title, detail].join(", ")}
      style={[styles.row, isSelected && styles.selected]}
      onPress={() => onChange([record], !isSelected)}
    >
      <SummaryRow
        leading={<TriageChip triage={record.triage} kind={record.kind} />}
        title={title}
        lines={[detail]}
        trailing={
          <Icon
            name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
            size={28}
            color={isSelected ? "primary" : "muted"}
          />
        }
      />
    </Touchable>
  );
}

export default memo(SelectionRow);

const getStyles = ({ colors, spacing }) => ({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  selected: { backgroundColor: colors.primaryContainer, borderBottomColor: colors.surface },
});
