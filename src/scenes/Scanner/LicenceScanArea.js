import moment from "moment";
import { useState } from "react";

import ScanArea from "~/containers/TagScanner/ScanArea";
import ScanHint from "~/containers/TagScanner/ScanHint";
import useReadFilter from "~/containers/TagScanner/useReadFilter";
import parseLicence from "~/domain/parseLicence";
import useAdapters from "~/hooks/useAdapters";
import useCurrentTime from "~/hooks/useCurrentTime";

import LicenceSheet from "./LicenceSheet";

/** Calls `onResult` with `{fields}` after confirmation, or with `{isLicenceUnreadable: true}`. */
export default function LicenceScanArea({ currentFields, onResult, ...props }) {
  const { haptics } = useAdapters();
  const currentTime = useCurrentTime();
  const [fields, setFields] = useState(null);
  // PDF417 has error correction, so one read is reliable.
  const acceptRead = useReadFilter({ requiredReadCount: 1, isPaused: fields !== null });

  // `payload` also holds the licence number, so it must not be stored, logged or passed on.
  function handleScan(payload) {
    if (!acceptRead(payload)) return;
    const licence = parseLicence(payload, moment(currentTime).format("YYYY-MM-DD"));
    if (licence) {
      haptics.signalSuccess();
      setFields(omitAbsentFields(licence));
    } else {
      haptics.signalError();
      onResult({ isLicenceUnreadable: true });
    }
  }

  return (
    <ScanArea onScan={handleScan} {...props}>
      <ScanHint mode="licence" />
      {fields && (
        <LicenceSheet
          fields={fields}
          currentFields={currentFields}
          onConfirm={() => onResult({ fields })}
          onCancel={() => setFields(null)}
        />
      )}
    </ScanArea>
  );
}

/** A field that `licence` lacks must not clear a value that the user entered. */
function omitAbsentFields(licence) {
  return Object.fromEntries(
    Object.entries(licence).filter(([, value]) => value !== null && value !== "unknown"),
  );
}
