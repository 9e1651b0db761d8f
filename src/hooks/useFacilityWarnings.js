import { getFacilityWarnings } from "~/domain/facilityChoice";
import { formatFacilityWarning } from "~/i18n/formatFacilityWarning";

import useCapacities from "./useCapacities";

/** Returns the `{title, message}` of each warning about sending `records` to `facility`, if one is given. */
export default function useFacilityWarnings(facility, records) {
  const capacities = useCapacities();
  if (!facility) return [];
  return getFacilityWarnings(facility, records, capacities).map((warning) =>
    formatFacilityWarning(warning, facility),
  );
}
