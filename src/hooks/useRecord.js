import useRecordsStore from "./useRecordsStore";

/** Returns the local view of a record, or undefined if it is deleted or no longer visible. */
export default function useRecord(recordId) {
  return useRecordsStore((state) => state.recordsById.get(recordId));
}
