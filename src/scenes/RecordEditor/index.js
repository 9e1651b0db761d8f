import MissingRecordScreen from "~/containers/MissingRecordScreen";
import useEditedRecord from "~/hooks/useEditedRecord";

import RecordForm from "./RecordForm";

export default function RecordEditor({ route }) {
  const { recordId, initialFields = {}, scan } = route.params ?? {};
  // An edit carries the version that was displayed when editing began, so a download must not replace it.
  const { record, initialRecord: baseRecord } = useEditedRecord(recordId);
  if (recordId && !baseRecord) return <MissingRecordScreen />;

  return <RecordForm baseRecord={baseRecord} record={record} initialFields={initialFields} scan={scan} />;
}
