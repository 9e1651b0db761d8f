import { useTranslation } from "react-i18next";

import ReasonSheet from "~/containers/ReasonSheet";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import { FACILITY_DISPOSITIONS, SITE_DISPOSITIONS } from "~/domain/status";
import { formatDisposition } from "~/i18n/formatDisposition";

export default function DispositionSheet({ record, saveError, onConfirm, onClose }) {
  const { t } = useTranslation("recordStatus");
  const isOnSite = record.status === "registered";
  const dispositions = isOnSite ? SITE_DISPOSITIONS : FACILITY_DISPOSITIONS;

  return (
    <ReasonSheet
      isVisible
      title={t(isOnSite ? "release.title" : "discharge.title")}
      choices={dispositions.map((value) => ({ value, label: formatDisposition(value) }))}
      textLabel={t("disposition")}
      confirmLabel={t(isOnSite ? "release.confirm" : "discharge.confirm")}
      onConfirm={(disposition) => onConfirm({ to: "discharged", disposition })}
      onClose={onClose}
    >
      <SaveErrorNotice error={saveError} />
    </ReasonSheet>
  );
}
