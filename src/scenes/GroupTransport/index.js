import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import { getGroupActions } from "~/domain/groupActions";
import { isOnlyReceiver } from "~/domain/incidentTabs";
import useDiscardPrompt from "~/hooks/useDiscardPrompt";
import useRecordQuery from "~/hooks/useRecordQuery";
import useRecordsStore from "~/hooks/useRecordsStore";
import useUser from "~/hooks/useUser";
import { joinParts } from "~/i18n/joinParts";

import ActionButtons from "./ActionButtons";
import ActionResult from "./ActionResult";
import NotifySheet from "./NotifySheet";
import ResultControls from "./ResultControls";
import ScanToggle from "./ScanToggle";
import SelectionList from "./SelectionList";
import SelectionScanner from "./SelectionScanner";
import StepSheet from "./StepSheet";
import useGroupSelection from "./useGroupSelection";

/** After an action, the records that took it stay selected, so that the group's next step needs no new selection. */
export default function GroupTransport() {
  const { t } = useTranslation("groupTransport");
  const user = useUser();
  const runGroupAction = useRecordsStore((state) => state.runGroupAction);
  const selection = useGroupSelection();
  const { selectedIds, selectedRecords, replaceSelection } = selection;
  const query = useRecordQuery(selection.actionableRecords);
  const [isScanning, setIsScanning] = useState(false);
  const [action, setAction] = useState(null);
  const [result, setResult] = useState(null);
  const hasUnusedSelection = !result && selectedRecords.length > 0;
  const { discardDialog } = useDiscardPrompt(hasUnusedSelection);
  // A download can remove every selected record, or the incident itself, while a sheet is open.
  if (action && selectedRecords.length === 0) setAction(null);

  function openAction(selectedAction) {
    Keyboard.dismiss();
    setAction(selectedAction);
  }

  async function submitAction(recordIds, fields) {
    const outcome = await runGroupAction(action, recordIds, fields);
    replaceSelection(outcome.records);
    setResult({ ...outcome, action });
    setAction(null);
  }

  function clearGroup() {
    replaceSelection([]);
    setResult(null);
  }

  const isListShown = !result && !isScanning;
  // Above the keyboard, the footer would cover the matching records on a 640 dp screen.
  const isSearching = useKeyboardState((keyboard) => keyboard.isVisible) && isListShown;
  const hiddenCount = selectedRecords.length - query.records.filter(({ id }) => selectedIds.has(id)).length;
  const ActionSheet = action === "notify" ? NotifySheet : StepSheet;

  return (
    <Screen
      title={t("title")}
      subtitle={joinParts(
        t("selectedCount", { count: selectedRecords.length }),
        isListShown && hiddenCount > 0 && t("hiddenCount", { count: hiddenCount }),
      )}
      headerActions={[
        hasUnusedSelection && { icon: "playlist-remove", label: t("clear"), onPress: clearGroup },
      ]}
      footer={
        !isSearching && (
          <>
            <ActionButtons actions={getGroupActions(user)} records={selectedRecords} onSelect={openAction} />
            {result ? (
              <ResultControls onNewGroup={clearGroup} />
            ) : (
              <ScanToggle isScanning={isScanning} onChange={setIsScanning} />
            )}
          </>
        )
      }
    >
      <SyncBanner isIncidentScoped={!isOnlyReceiver(user)} />
      {isListShown && <SelectionList query={query} selection={selection} />}
      {!result && isScanning && <SelectionScanner selection={selection} isPaused={action !== null} />}
      {result && <ActionResult result={result} currentRecords={selectedRecords} />}
      {action && (
        <ActionSheet
          action={action}
          candidates={selectedRecords}
          onSubmit={submitAction}
          onClose={() => setAction(null)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
