import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import CameraPermissionGate from "~/containers/CameraPermissionGate";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import Screen from "~/containers/Screen";
import ScanHint from "~/containers/TagScanner/ScanHint";
import TagEntrySheet from "~/containers/TagScanner/TagEntrySheet";
import TagScanArea from "~/containers/TagScanner/TagScanArea";
import useTorch from "~/hooks/useTorch";
import { formatRecordTitle } from "~/i18n/formatRecord";

import LicenceScanArea from "./LicenceScanArea";
import RapidTriage from "./RapidTriage";
import TagMatchesSheet from "./TagMatchesSheet";
import TagPromptSheet from "./TagPromptSheet";
import useScanTarget from "./useScanTarget";
import useTagLookup from "./useTagLookup";

/** Route parameters, all optional: the initial `mode`, and the `recordId` and `draftFields` of useScanTarget. */
export default function Scanner({ route: { params = {} } }) {
  const { t } = useTranslation("scanner");
  const target = useScanTarget(params);
  const { incident, record, currentFields, canCreate, modes, openEditor } = target;
  const { submitTag, prompt, closePrompt, isBusy, saveError } = useTagLookup(target);
  const [selectedMode, setSelectedMode] = useState(params.mode);
  const { isTorchOn, torchAction } = useTorch();
  // The mode that receives the tag being typed, or null while the entry sheet is closed.
  const [entryMode, setEntryMode] = useState(null);

  const mode = modes.includes(selectedMode) ? selectedMode : "tag";
  const isRapid = mode === "rapid";
  const titles = { title: t("title"), subtitle: record ? formatRecordTitle(record) : incident?.name };
  const areaProps = { mode, modes, isTorchOn, onModeChange: setSelectedMode };
  const PromptSheet = prompt?.type === "ambiguous" ? TagMatchesSheet : TagPromptSheet;
  const manualAction = { icon: "keyboard-outline", label: t("enterManually") };

  const openManualEntry = () => (mode === "licence" ? openEditor() : setEntryMode("tag"));
  const closeManualEntry = () => setEntryMode(null);

  function renderRapidViewfinder({ isPaused, onTag, overlay }) {
    return (
      <>
        <TagScanArea
          {...areaProps}
          isPaused={isPaused || entryMode !== null}
          onTag={onTag}
          overlay={overlay}
        />
        {entryMode === "rapid" && <TagEntrySheet onTag={onTag} onClose={closeManualEntry} />}
      </>
    );
  }

  return (
    <>
      <CameraPermissionGate {...titles} message={t("permission.message")} onEnterManually={openManualEntry}>
        <Screen
          {...titles}
          headerActions={[isRapid && { ...manualAction, onPress: () => setEntryMode("rapid") }, torchAction]}
          footer={!isRapid && <Button {...manualAction} variant="tonal" onPress={openManualEntry} />}
        >
          {mode === "tag" && (
            <TagScanArea
              {...areaProps}
              isPaused={isBusy || entryMode !== null}
              onTag={submitTag}
              overlay={saveError ? <SaveErrorNotice error={saveError} /> : <ScanHint mode="tag" />}
            />
          )}
          {mode === "licence" && (
            <LicenceScanArea {...areaProps} currentFields={currentFields} onResult={openEditor} />
          )}
          {isRapid && <RapidTriage renderViewfinder={renderRapidViewfinder} />}
        </Screen>
      </CameraPermissionGate>
      {entryMode === "tag" && (
        <TagEntrySheet
          onTag={submitTag}
          onNoTag={canCreate && !currentFields ? openEditor : undefined}
          onClose={closeManualEntry}
        />
      )}
      {prompt && <PromptSheet prompt={prompt} currentTag={record?.tagNumber} onClose={closePrompt} />}
    </>
  );
}
