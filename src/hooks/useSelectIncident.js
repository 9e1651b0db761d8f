import { useNavigation } from "@react-navigation/native";

import useRecordsStore from "./useRecordsStore";

/** Returns a function that opens an incident and makes its record list the stack's only route. */
export default function useSelectIncident() {
  const navigation = useNavigation();
  const openIncident = useRecordsStore((state) => state.openIncident);

  return async function selectIncident(incidentId) {
    await openIncident(incidentId);
    navigation.reset({ routes: [{ name: "Incident" }] });
  };
}
