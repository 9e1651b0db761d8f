import useDirectoryStore from "./useDirectoryStore";
import useRecordsStore from "./useRecordsStore";

/** Returns the open incident, or undefined if none is open or the user no longer belongs to it. */
export default function useOpenIncident() {
  const incidentId = useRecordsStore((state) => state.incidentId);
  return useDirectoryStore((state) => state.incidents.find((incident) => incident.id === incidentId));
}
