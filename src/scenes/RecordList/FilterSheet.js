import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Chip from "~/components/Chip";
import ChipGroup from "~/components/ChipGroup";
import SectionHeader from "~/components/SectionHeader";
import Sheet from "~/components/Sheet";
import { FILTER_OPTIONS } from "~/domain/recordQuery";

/** Each choice applies at once, so the main button shows the resulting count. */
export default function FilterSheet({ isVisible, query, onClose }) {
  const { t } = useTranslation("recordList");
  return (
    <Sheet
      isVisible={isVisible}
      title={t("filters.title")}
      onClose={onClose}
      footer={
        <>
          <Button label={t("filters.show", { count: query.records.length })} onPress={onClose} />
          <Button variant="text" isCompact label={t("filters.clear")} onPress={query.clearFilters} />
        </>
      }
    >
      {Object.entries(FILTER_OPTIONS).map(([field, values]) => (
        <Fragment key={field}>
          <SectionHeader title={t(`domain:field.${field}`)} />
          <ChipGroup role="group" aria-label={t(`domain:field.${field}`)}>
            {values.map((value) => (
              <Chip
                key={value}
                role="checkbox"
                label={t(`domain:${field}.${value}`)}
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
