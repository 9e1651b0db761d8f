import { replaceLoads } from "~/domain/capacity";
import { summarizeIncident } from "~/domain/incidentSummary";
import { memoizeByIdentity } from "~/domain/memoizeByIdentity";
import { hasFieldRole } from "~/domain/permissions";

import useOpenIncident from "./useOpenIncident";
import useRecordsStore from "./useRecordsStore";
import useUser from "./useUser";

const getSummary = memoizeByIdentity((recordsById) => summarizeIncident(recordsById.values()));

/**
 * Returns the open incident's capacities. A device that holds all its records counts the loads itself,
 * which includes unsent transports. Any other device uses the server's loads.
 */
export default function useCapacities() {
  const user = useUser();
  const capacities = useOpenIncident()?.capacities ?? [];
  const needsRecords = capacities.length > 0 && hasFieldRole(user);
  const recordsById = useRecordsStore((state) =>
    needsRecords && state.loadState === "ready" ? state.recordsById : null,
  );
  return recordsById ? replaceLoads(capacities, getSummary(recordsById)) : capacities;
}
