import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import MissingRecordScreen from "~/containers/MissingRecordScreen";
import RecordMessageScreen from "~/containers/RecordMessageScreen";
import { findCounterpart, planMerge } from "~/domain/duplicates";
import { isDischargedDuplicate } from "~/domain/status";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";
import useRecordsStore from "~/hooks/useRecordsStore";

import Comparison from "./Comparison";
import MergeForm from "./MergeForm";
import ReleasedTag from "./ReleasedTag";

/** Route parameters: the `recordId` of the record with a `duplicateTagNumber`, and `isMerging` for the second step. */
export default function ResolveDuplicate() {
  const { t } = useTranslation("resolveDuplicate");
  const { recordId, isMerging } = useRoute().params;
  const incident = useOpenIncident();
  const record = useRecord(recordId);
  const counterpart = useRecordsStore((state) => record && findCounterpart(state.recordsById, record));
  const isLoading = useRecordsStore((state) => state.loadState === "loading");
  if (!record || !incident || isLoading) return <MissingRecordScreen />;

  const screenProps = { record, screenTitle: t("title") };
  if (!record.duplicateTagNumber || isDischargedDuplicate(record)) {
    return (
      <RecordMessageScreen
        {...screenProps}
        icon="check"
        title={t("resolved.title")}
        message={t("resolved.message")}
      />
    );
  }
  if (incident.status === "closed") {
    return (
      <RecordMessageScreen
        {...screenProps}
        icon="lock-outline"
        title={t("conflict:closed.title")}
        message={t("conflict:closed.message")}
      />
    );
  }
  if (!counterpart) return <ReleasedTag record={record} />;

  const plan = planMerge(record, counterpart);
  if (isMerging && plan) {
    // The key clears the choices when either record changes, so that no value is overwritten unseen.
    const key = [plan.survivor.id, record.updatedAt, counterpart.updatedAt].join();
    return <MergeForm key={key} plan={plan} />;
  }
  // MergeForm shows the duplicate in its first column, so both steps name the records alike.
  const records = plan ? [plan.duplicate, plan.survivor] : [record, counterpart];
  return <Comparison record={record} records={records} canMerge={plan !== null} />;
}
