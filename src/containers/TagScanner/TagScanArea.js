import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import { MAX_TAG_LENGTH } from "~/domain/limits";
import { normalizeTagNumber } from "~/domain/tags";
import useAdapters from "~/hooks/useAdapters";

import { getTagError } from "./getTagError";
import ScanArea from "./ScanArea";
import useReadFilter from "./useReadFilter";

// A single read of a 1D barcode can drop digits.
const REQUIRED_READ_COUNT = 3;
const ERROR_DURATION_MS = 4_000;

/** Calls `onTag(tagNumber)` once for each tag that comes into view. */
export default function TagScanArea({ isPaused, onTag, overlay, ...props }) {
  const { t } = useTranslation("scanner", { keyPrefix: "invalidTag" });
  const { haptics } = useAdapters();
  const [tagError, setTagError] = useState(null);
  // Separate filters, so that a maker's QR link beside the barcode does not interrupt its consecutive reads.
  const acceptTagRead = useReadFilter({ requiredReadCount: REQUIRED_READ_COUNT, isPaused });
  const acceptInvalidRead = useReadFilter({ requiredReadCount: REQUIRED_READ_COUNT, isPaused });

  useEffect(() => {
    if (!tagError) return undefined;
    const timeoutId = setTimeout(() => setTagError(null), ERROR_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [tagError]);

  function handleScan(text) {
    const tagNumber = normalizeTagNumber(text);
    const error = getTagError(tagNumber);
    if (error && acceptInvalidRead(text)) {
      haptics.signalError();
      setTagError(error);
    } else if (!error && acceptTagRead(tagNumber)) {
      haptics.signalSuccess();
      setTagError(null);
      onTag(tagNumber);
    }
  }

  return (
    <ScanArea onScan={handleScan} {...props}>
      {tagError && (
        <Notice tone="warning" title={t("title")} message={t(tagError, { limit: MAX_TAG_LENGTH })} />
      )}
      {overlay}
    </ScanArea>
  );
}
