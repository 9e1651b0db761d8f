import { useNavigation, usePreventRemoveContext } from "@react-navigation/native";

import useRecordsStore from "./useRecordsStore";

/** Returns a function that shows a record of any incident on `routeName`, opening its incident first. */
export default function useOpenRecord() {
  const navigation = useNavigation();
  const { preventedRoutes } = usePreventRemoveContext();
  const openIncidentId = useRecordsStore((state) => state.incidentId);
  const openIncident = useRecordsStore((state) => state.openIncident);

  return async function openRecord({ id, incidentId }, routeName = "RecordDetail") {
    const params = { recordId: id };
    if (incidentId === openIncidentId) {
      navigation.navigate(routeName, params);
    } else if (Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove)) {
      // An unsaved form belongs to the open incident, so this only raises its discard prompt.
      navigation.popToTop();
    } else {
      await openIncident(incidentId);
      navigation.reset({ routes: [{ name: "Incident" }, { name: routeName, params }] });
    }
  };
}
