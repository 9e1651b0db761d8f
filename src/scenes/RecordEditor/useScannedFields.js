import { useEffect } from "react";

import { toFormValues } from "./formValues";

/** Writes `scannedFields` into their inputs as unsaved edits, and leaves the other inputs as they are. */
export default function useScannedFields({ setValue }, scannedFields) {
  useEffect(() => {
    if (!scannedFields) return;
    const values = toFormValues(scannedFields);
    for (const name of Object.keys(scannedFields)) {
      setValue(name, values[name], { shouldDirty: true, shouldTouch: true, shouldValidate: true });
    }
  }, [scannedFields, setValue]);
}
