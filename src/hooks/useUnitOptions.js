import { useTranslation } from "react-i18next";

import useDirectoryStore from "./useDirectoryStore";

// Sorts "Medic 2" before "Medic 12".
const NAME_COLLATOR = new Intl.Collator("en", { numeric: true });

/** Returns the select options for the units of the participants of `incident`, then "No unit". */
export default function useUnitOptions(incident) {
  const { t } = useTranslation("recordDetail");
  const units = useDirectoryStore((state) => state.units);
  const unitOptions = units
    .filter((unit) => incident.participantIds.includes(unit.organisationId))
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name))
    .map((unit) => ({ value: unit.id, label: unit.name }));
  return [...unitOptions, { value: null, label: t("unit.none") }];
}
