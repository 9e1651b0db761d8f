import { useState } from "react";

import useRecord from "~/hooks/useRecord";

import MissingRecord from "./MissingRecord";
import RecordForm from "./RecordForm";

export default function RecordEditor({ route }) {
  const { recordId, initialFields = {}, scan } = route.params ?? {};
  const record = useRecord(recordId);
  // An edit carries the version that was displayed when editing began, so a download must not replace it.
  const [baseRecord] = useState(record);

  if (recordId && !baseRecord) {
    return <MissingRecord />;
  }
  return <RecordForm baseRecord={baseRecord} record={record} initialFields={initialFields} scan={scan} />;
}
