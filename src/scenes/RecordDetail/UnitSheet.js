import SelectSheet from "~/components/SelectSheet";
import useDirectoryPolling from "~/hooks/useDirectoryPolling";
import useUnitOptions from "~/hooks/useUnitOptions";

/** Lists the units of the participants of `incident`, and refreshes them while mounted. */
export default function UnitSheet({ incident, ...props }) {
  const unitOptions = useUnitOptions(incident);
  useDirectoryPolling();
  return <SelectSheet isVisible options={unitOptions} {...props} />;
}
