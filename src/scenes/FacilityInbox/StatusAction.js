import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import { FACILITY_DISPOSITIONS, getAllowedTransitions } from "~/domain/status";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import useUser from "~/hooks/useUser";
import { formatDisposition } from "~/i18n/formatDisposition";

import ReasonButton from "./ReasonButton";

/** Receive or Discharge, whichever the user may do to the arrived or received `record`. */
export default function StatusAction({ record }) {
  const { t } = useTranslation("facilityInbox");
  const changeStatus = useRecordsStore((state) => state.changeStatus);
  const { runSave, saveError } = useSaveAction();
  const allowedStatuses = getAllowedTransitions(useUser(), record);

  return (
    <>
      <SaveErrorNotice error={saveError} />
      {allowedStatuses.includes("received") && (
        <Button
          isCompact
          icon="account-check"
          label={t("receive")}
          onPress={() => runSave(() => changeStatus(record.id, { to: "received" }))}
        />
      )}
      {allowedStatuses.includes("discharged") && (
        <ReasonButton
          keyPrefix="discharge"
          record={record}
          choices={FACILITY_DISPOSITIONS.map((value) => ({ value, label: formatDisposition(value) }))}
          onSave={(disposition) => changeStatus(record.id, { to: "discharged", disposition })}
        />
      )}
    </>
  );
}
