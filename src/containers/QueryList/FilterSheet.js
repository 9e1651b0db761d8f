import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Chip from "~/components/Chip";
import ChipGroup from "~/components/ChipGroup";
import SectionHeader from "~/components/SectionHeader";
import Sheet from "~/components/Sheet";
import { getFilterOptions } from "~/domain/recordQuery";
import useFilterLabel from "~/hooks/useFilterLabel";

/** Each choice applies at once, so the main button shows the resulting count. */
export default function FilterSheet({ query, onClose }) {
  const { t } = useTranslation("recordList");
  const getFilterLabel = useFilterLabel();
  const groups = Object.entries(getFilterOptions(query.allRecords)).filter(([, values]) => values.length > 0);
  return (
    <Sheet
      isVisible
      title={t("filters.title")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("filters.show", { count: query.records.length })} onPress={onClose} />
          <Button variant="text" isCompact label={t("filters.clear")} onPress={query.clearFilters} />
        </>
      }
    >
      {groups.map(([field, values]) => (
        <Fragment key={field}>
          <SectionHeader title={t(`filters.field.${field}`)} />
          <ChipGroup role="group" aria-label={t(`filters.field.${field}`)}>
            {values.map((value) => (
              <Chip
                key={value}
                role="checkbox"
                label={getFilterLabel(field, value)}
                isSelected={query.filters[field].includes(value)}
                onPress={() => query.toggleFilter(field, value)}
              />
            ))}
          </ChipGroup>
        </Fragment>
      ))}
    </Sheet>
  );
}
