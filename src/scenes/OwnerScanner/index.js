import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import MissingRecordScreen from "~/containers/MissingRecordScreen";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import Screen from "~/containers/Screen";
import TagScanner from "~/containers/TagScanner";
import { getChangedFields } from "~/domain/recordFields";
import useRecord from "~/hooks/useRecord";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { formatRecordTitle } from "~/i18n/formatRecord";

import useOwnerLookup from "./useOwnerLookup";

/** Links the route's `recordId` to its owner. With `isDraft`, the editor receives the link as an unsaved edit. */
export default function OwnerScanner() {
  const { t } = useTranslation("belongings");
  const navigation = useNavigation();
  const { recordId, isDraft } = useRoute().params;
  const record = useRecord(recordId);
  const updateRecord = useRecordsStore((state) => state.updateRecord);
  const { runSave, isSaving, saveError } = useSaveAction();
  const { submitTag, error } = useOwnerLookup({
    belongingId: recordId,
    onOwner: isDraft ? returnToEditor : saveOwner,
  });
  if (!record && !isDraft) return <MissingRecordScreen />;

  function returnToEditor(ownerId) {
    navigation.popTo("RecordEditor", { scan: { fields: { ownerId } } }, { merge: true });
  }

  async function saveOwner(ownerId) {
    const isSaved = await runSave(() => updateRecord(record, getChangedFields(record, { ownerId })));
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  const lookupNotice = error && (
    <Notice
      tone="warning"
      title={t(`${error.textKey}.title`, { tagNumber: error.tagNumber })}
      message={t(`${error.textKey}.message`)}
    />
  );

  return (
    <Screen title={t("owner.scan")} subtitle={record && formatRecordTitle(record)}>
      <TagScanner
        onTag={submitTag}
        isPaused={isSaving}
        overlay={lookupNotice ?? (saveError && <SaveErrorNotice error={saveError} />)}
      />
    </Screen>
  );
}
