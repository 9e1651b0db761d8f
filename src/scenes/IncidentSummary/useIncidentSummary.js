import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import { summarizeIncident } from "~/domain/incidentSummary";
import useSession from "~/hooks/useSession";

/** Returns the open incident's summary. A hidden tab stays mounted, so it subscribes only while focused. */
export default function useIncidentSummary() {
  const store = useSession().stores.records;
  const [recordsById, setRecordsById] = useState(store.getState().recordsById);

  useFocusEffect(
    useCallback(() => {
      const readRecords = () => setRecordsById(store.getState().recordsById);
      readRecords();
      return store.subscribe(readRecords);
    }, [store]),
  );

  return useMemo(() => summarizeIncident(recordsById.values()), [recordsById]);
}
