import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { canReportArrival } from "~/domain/permissions";
import useInboxStore from "~/hooks/useInboxStore";
import useOpenRecord from "~/hooks/useOpenRecord";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import useUser from "~/hooks/useUser";

import { getRecordsUnderTag } from "./getRecordsUnderTag";

/** Acts on a scanned or typed tag. `prompt` is `{type, tagNumber, onConfirm?}` when the user must respond. */
export default function useTagLookup({ incident, record, draftFields, canCreate, openEditor }) {
  const navigation = useNavigation();
  const user = useUser();
  const findRecordByTag = useRecordsStore((state) => state.findRecordByTag);
  const updateRecord = useRecordsStore((state) => state.updateRecord);
  const recordsById = useRecordsStore((state) => state.recordsById);
  const inboxRecords = useInboxStore((state) => state.records);
  const openRecordWithIncident = useOpenRecord();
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
    const records = getMatchingRecords(tagNumber, taggedRecord);
    if (records.length > 1) {
      setPrompt({ type: "ambiguous", tagNumber, records, onSelect: openRecord });
    } else if (records.length === 1) {
      openRecord(records[0]);
    } else if (canCreate) {
      navigation.replace("RecordEditor", { initialFields: { tagNumber } });
    } else if (incident?.status === "closed") {
      setPrompt({ type: "incidentClosed", tagNumber });
    } else if (canReportArrival(user)) {
      const onConfirm = () => navigation.replace("ReportArrival", { tagNumber });
      setPrompt({ type: "unannounced", tagNumber, onConfirm });
    } else {
      setPrompt({ type: "notFound", tagNumber });
    }
  }

  /** A receiver's inbox spans incidents. With `canCreate`, a tag that the open incident lacks is a new record. */
  function getMatchingRecords(tagNumber, taggedRecord) {
    const inboxMatches = canCreate
      ? []
      : getRecordsUnderTag(inboxRecords, tagNumber).filter(({ incidentId }) => incidentId !== incident?.id);
    // While the incident is loading, `recordsById` can lack `taggedRecord`.
    const duplicates = getRecordsUnderTag(recordsById.values(), tagNumber).filter(
      ({ id }) => id !== taggedRecord?.id,
    );
    return [taggedRecord, ...duplicates, ...inboxMatches].filter(Boolean);
  }

  function openRecord(taggedRecord) {
    if (taggedRecord.incidentId === incident?.id) {
      navigation.replace("RecordDetail", { recordId: taggedRecord.id });
    } else {
      runSave(() => openRecordWithIncident(taggedRecord));
    }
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
