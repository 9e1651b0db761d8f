import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Chip from "~/components/Chip";
import ChipGroup from "~/components/ChipGroup";
import SectionHeader from "~/components/SectionHeader";
import { INCIDENT_TYPES } from "~/domain/enums";
import { INCIDENT_TYPE_ICONS } from "~/theme";

export default function TypeField({ control }) {
  const { t } = useTranslation("newIncident");
  const { field } = useController({ control, name: "type" });
  return (
    <>
      <SectionHeader title={t("fields.type")} />
      <ChipGroup role="radiogroup" aria-label={t("fields.type")}>
        {INCIDENT_TYPES.map((type) => (
          <Chip
            key={type}
            icon={type === field.value ? "check" : INCIDENT_TYPE_ICONS[type]}
            label={t(`domain:incidentType.${type}`)}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
