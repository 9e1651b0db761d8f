import { useState } from "react";

import useRecord from "./useRecord";
import useRecordsStore from "./useRecordsStore";

/** Returns the view of `recordId` when the form opened, and its current view unless it was removed. */
export default function useEditedRecord(recordId) {
  const record = useRecord(recordId);
  const [initialRecord] = useState(record);
  // A form can outlast its session, and a record that the next one has yet to load is not removed.
  const isLoading = useRecordsStore((state) => state.loadState === "loading");
  return { initialRecord, record: isLoading ? (record ?? initialRecord) : record };
}
