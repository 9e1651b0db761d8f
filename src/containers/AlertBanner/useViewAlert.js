import { useNavigation } from "@react-navigation/native";

import useOpenIncident from "~/hooks/useOpenIncident";
import useOpenRecord from "~/hooks/useOpenRecord";
import useRecordsStore from "~/hooks/useRecordsStore";

/** Returns a function that shows `routeName`, where the user can act on an alert. */
export default function useViewAlert() {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const incident = useOpenIncident();
  const openIncident = useRecordsStore((state) => state.openIncident);

  return async function viewAlert({ recordId, incidentId }, routeName) {
    if (routeName === "SyncQueue") {
      navigation.navigate(routeName);
    } else if (routeName !== "Inbox") {
      await openRecord({ id: recordId, incidentId }, routeName);
    } else if (incident) {
      navigation.navigate("Incident", { screen: routeName }, { pop: true });
    } else {
      await openIncident(incidentId);
      navigation.reset({ routes: [{ name: "Incident", params: { screen: routeName } }] });
    }
  };
}
