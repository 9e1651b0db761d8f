import { useTranslation } from "react-i18next";

import SelectSheet from "~/components/SelectSheet";
import useDirectoryPolling from "~/hooks/useDirectoryPolling";
import useDirectoryStore from "~/hooks/useDirectoryStore";

// Sorts "Medic 2" before "Medic 12".
const NAME_COLLATOR = new Intl.Collator("en", { numeric: true });

/** Lists the units of the participants of `incident`, and refreshes them while mounted. */
export default function UnitSheet({ incident, ...props }) {
  const { t } = useTranslation("recordDetail");
  const units = useDirectoryStore((state) => state.units);
  useDirectoryPolling();

  const unitOptions = units
    .filter((unit) => incident.participantIds.includes(unit.organisationId))
    .sort((first, second) => NAME_COLLATOR.compare(first.name, second.name))
    .map((unit) => ({ value: unit.id, label: unit.name }));
  return (
    <SelectSheet isVisible options={[...unitOptions, { value: null, label: t("unit.none") }]} {...props} />
  );
}
