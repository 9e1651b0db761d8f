import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ConfirmSheet from "~/components/ConfirmSheet";
import Footer from "~/components/Footer";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import useSyncStore from "~/hooks/useSyncStore";

import RemainingPeople from "./RemainingPeople";

/** Closes an active `incident` or reopens a closed one, after confirmation. */
export default function ClosureFooter({ incident, summary }) {
  const isActive = incident.status === "active";
  const { t } = useTranslation("incidentSummary", { keyPrefix: isActive ? "close" : "reopen" });
  const toggleStatus = useDirectoryStore((state) => (isActive ? state.closeIncident : state.reopenIncident));
  const isOffline = useSyncStore((state) => state.isOffline);
  const isDownloaded = useRecordsStore((state) => state.loadState === "ready");
  const { runSave, isSaving, saveError } = useSaveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmChange() {
    setIsSheetOpen(false);
    runSave(() => toggleStatus(incident.id));
  }

  return (
    <Footer>
      <SaveErrorNotice error={saveError} />
      <Button
        icon={isActive ? "lock-outline" : "lock-open-variant-outline"}
        label={t("action")}
        variant="outlined"
        isLoading={isSaving}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isVisible={isSheetOpen}
        title={t("title")}
        message={t("message")}
        confirmLabel={t("confirm")}
        isDestructive={isActive}
        onConfirm={confirmChange}
        onCancel={() => setIsSheetOpen(false)}
      >
        {isActive && <RemainingPeople summary={summary} isCurrent={isDownloaded && !isOffline} />}
      </ConfirmSheet>
    </Footer>
  );
}
