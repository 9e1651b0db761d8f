import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ReasonSheet from "~/containers/ReasonSheet";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useSaveAction from "~/hooks/useSaveAction";
import { formatRecordTitle } from "~/i18n/formatRecord";

/** Asks for a reason and passes it to `onSave`. `keyPrefix` selects the texts: divert or discharge. */
export default function ReasonButton({ keyPrefix, record, choices, onSave }) {
  const { t } = useTranslation("facilityInbox", { keyPrefix });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runSave, saveError } = useSaveAction();

  async function saveReason(reason) {
    if (await runSave(() => onSave(reason))) setIsSheetOpen(false);
  }

  return (
    <>
      <Button isCompact variant="outlined" label={t("action")} onPress={() => setIsSheetOpen(true)} />
      <ReasonSheet
        isVisible={isSheetOpen}
        title={t("title", { patient: formatRecordTitle(record) })}
        choices={choices}
        textLabel={t("textLabel")}
        confirmLabel={t("confirm")}
        onConfirm={saveReason}
        onClose={() => setIsSheetOpen(false)}
      >
        <SaveErrorNotice error={saveError} />
      </ReasonSheet>
    </>
  );
}
