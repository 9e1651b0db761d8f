import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";

/** Acts on a scanned or typed tag. `prompt` is `{type, tagNumber, onConfirm?}` when the user must respond. */
export default function useTagLookup({ incident, record, draftFields, canCreate, openEditor }) {
  const navigation = useNavigation();
  const findRecordByTag = useRecordsStore((state) => state.findRecordByTag);
  const updateRecord = useRecordsStore((state) => state.updateRecord);
  const { runSave, isSaving, saveError } = useSaveAction();
  const [prompt, setPrompt] = useState(null);

  function submitTag(tagNumber) {
    findRecordByTag(tagNumber).then(
      (taggedRecord) => navigation.isFocused() && routeTag(tagNumber, taggedRecord),
      () => setPrompt({ type: "lookupFailed", tagNumber }),
    );
  }

  function routeTag(tagNumber, taggedRecord) {
    if (!record && !draftFields) {
      openOrCreateRecord(tagNumber, taggedRecord);
    } else if (taggedRecord && taggedRecord.id !== record?.id) {
      // Opening it without a prompt would look as if the tag had been set on the user's own patient.
      setPrompt({ type: "duplicate", tagNumber, onConfirm: () => openRecord(taggedRecord) });
    } else if (draftFields) {
      openEditor({ fields: { tagNumber } });
    } else if (taggedRecord) {
      navigation.goBack();
    } else if (record.tagNumber) {
      setPrompt({ type: "replace", tagNumber, onConfirm: () => saveTag(tagNumber) });
    } else {
      saveTag(tagNumber);
    }
  }

  function openOrCreateRecord(tagNumber, taggedRecord) {
    if (taggedRecord) {
      openRecord(taggedRecord);
    } else if (canCreate) {
      navigation.replace("RecordEditor", { initialFields: { tagNumber } });
    } else {
      setPrompt({ type: incident?.status === "closed" ? "incidentClosed" : "notFound", tagNumber });
    }
  }

  function openRecord({ id }) {
    navigation.replace("RecordDetail", { recordId: id });
  }

  async function saveTag(tagNumber) {
    const isSaved = await runSave(() => updateRecord(record, { tagNumber }));
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  return {
    submitTag,
    prompt,
    closePrompt: () => setPrompt(null),
    isBusy: isSaving || prompt !== null,
    saveError,
  };
}
