import { getOpenArrivalReports } from "~/domain/arrivalReports";
import { canResolveArrivalReport } from "~/domain/permissions";

import useOpenIncident from "./useOpenIncident";
import useUser from "./useUser";

/** Returns the open incident's arrival reports that the user can confirm or dismiss. */
export default function useReviewableArrivalReports() {
  const incident = useOpenIncident();
  const user = useUser();
  return incident?.status === "active" && canResolveArrivalReport(user)
    ? getOpenArrivalReports(incident)
    : [];
}
