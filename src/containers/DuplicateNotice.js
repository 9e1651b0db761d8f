import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { findCounterpart, getDischargedDuplicates } from "~/domain/duplicates";
import { canCreateRecord } from "~/domain/permissions";
import { isDischargedDuplicate } from "~/domain/status";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecordsStore from "~/hooks/useRecordsStore";
import useUser from "~/hooks/useUser";
import { formatAttachmentCounts } from "~/i18n/formatAttachmentCounts";

/** Links `record` to the other records under its tag, whether unresolved or discharged as duplicates. */
export default function DuplicateNotice({ record }) {
  const { t } = useTranslation("resolveDuplicate", { keyPrefix: "notice" });
  const counterpart = useRecordsStore((state) => findCounterpart(state.recordsById, record));
  const dischargedDuplicates = useRecordsStore(
    useShallow((state) => getDischargedDuplicates(state.recordsById, record)),
  );

  if (isDischargedDuplicate(record)) {
    return <LinkNotice variant="discharged" message={t("discharged.message")} linkedRecord={counterpart} />;
  }

  const untaggedRecord = record.duplicateTagNumber ? record : counterpart;
  return (
    <>
      {untaggedRecord && <UnresolvedNotice untaggedRecord={untaggedRecord} />}
      {dischargedDuplicates.map((duplicate) => (
        <LinkNotice
          key={duplicate.id}
          variant="survivor"
          message={formatAttachmentCounts(duplicate)}
          linkedRecord={duplicate}
        />
      ))}
    </>
  );
}

function UnresolvedNotice({ untaggedRecord: { id, duplicateTagNumber } }) {
  const { t } = useTranslation("resolveDuplicate");
  const navigation = useNavigation();
  const user = useUser();
  const canResolve = useOpenIncident()?.status === "active" && canCreateRecord(user);
  return (
    <Notice tone="warning" title={t("title")} message={t("notice.message", { tag: duplicateTagNumber })}>
      {canResolve && (
        <Button
          isCompact
          label={t("notice.action")}
          onPress={() => navigation.navigate("ResolveDuplicate", { recordId: id }, { pop: true })}
        />
      )}
    </Notice>
  );
}

function LinkNotice({ variant, message, linkedRecord }) {
  const { t } = useTranslation("resolveDuplicate", { keyPrefix: `notice.${variant}` });
  const navigation = useNavigation();
  return (
    <Notice tone="neutral" icon="call-merge" title={t("title")} message={message}>
      {linkedRecord && (
        <Button
          isCompact
          variant="outlined"
          label={t("action")}
          onPress={() => navigation.push("RecordDetail", { recordId: linkedRecord.id })}
        />
      )}
    </Notice>
  );
}
