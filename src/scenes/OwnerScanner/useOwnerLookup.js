import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getOwnerError } from "~/domain/belongings";
import { findCounterpart } from "~/domain/duplicates";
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

  function handleLookup(tagNumber, taggedRecord) {
    // The lookup returns the tag's holder, who may not be the scanned person while a duplicate is unresolved.
    const isAmbiguous = taggedRecord && findCounterpart(recordsById, taggedRecord);
    const ownerError = isAmbiguous ? "ambiguousTag" : getOwnerError(taggedRecord, belongingId);
    if (ownerError) showError(`belongings:errors.${ownerError}`, tagNumber);
    else if (navigation.isFocused()) onOwner(taggedRecord.id);
  }

  function submitTag(tagNumber) {
    setError(null);
    findRecordByTag(tagNumber).then(
      (taggedRecord) => handleLookup(tagNumber, taggedRecord),
      () => showError("scanner:tagPrompt.lookupFailed", tagNumber),
    );
  }

  return { submitTag, error };
}
