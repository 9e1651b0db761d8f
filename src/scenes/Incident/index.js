import { isOnlyReceiver } from "~/domain/incidentTabs";
import useOpenIncident from "~/hooks/useOpenIncident";
import useUser from "~/hooks/useUser";

import FacilityScreen from "./FacilityScreen";
import IncidentScreen from "./IncidentScreen";
import IncidentTabs from "./IncidentTabs";
import UnavailableIncident from "./UnavailableIncident";

export default function Incident() {
  const user = useUser();
  const incident = useOpenIncident();
  // As children, the tabs do not render again when the subtitle changes.
  const tabs = <IncidentTabs />;

  // A receiver's inbox spans incidents, so it does not depend on the open one.
  if (isOnlyReceiver(user)) return <FacilityScreen facilityId={user.facilityId}>{tabs}</FacilityScreen>;
  return incident ? <IncidentScreen incident={incident}>{tabs}</IncidentScreen> : <UnavailableIncident />;
}
