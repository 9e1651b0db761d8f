import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getOwnerError } from "~/domain/belongings";
import { findCounterpart, getCountedRecords } from "~/domain/duplicates";
import useAdapters from "~/hooks/useAdapters";
import useRecordsStore from "~/hooks/useRecordsStore";

/** Calls `onOwner(ownerId)` if a submitted tag is a person's. Otherwise `error` is `{textKey, tagNumber}`. */
export default function useOwnerLookup({ belongingId, onOwner }) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const findRecordByTag = useRecordsStore((state) => state.findRecordByTag);
  const recordsById = useRecordsStore((state) => state.recordsById);
  const [error, setError] = useState(null);

  function showError(textKey, tagNumber) {
    haptics.signalError();
    setError({ textKey, tagNumber });
  }

  function handleLookup(tagNumber, holder) {
    const taggedRecord =
      holder ?? getCountedRecords(recordsById).find((record) => record.duplicateTagNumber === tagNumber);
    // While a duplicate is unresolved, either record can be the scanned person's.
    const isAmbiguous = taggedRecord && findCounterpart(recordsById, taggedRecord);
    const ownerError = isAmbiguous ? "ambiguousTag" : getOwnerError(taggedRecord, belongingId);
    if (ownerError) showError(`belongings:errors.${ownerError}`, tagNumber);
    else if (navigation.isFocused()) onOwner(taggedRecord.id);
  }

  function submitTag(tagNumber) {
    setError(null);
    findRecordByTag(tagNumber).then(
      (holder) => handleLookup(tagNumber, holder),
      () => showError("scanner:tagPrompt.lookupFailed", tagNumber),
    );
  }

  return { submitTag, error };
}
