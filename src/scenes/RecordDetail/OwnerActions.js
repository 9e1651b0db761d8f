import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ConfirmSheet from "~/components/ConfirmSheet";
import Row from "~/components/Row";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { formatRecordTitle } from "~/i18n/formatRecord";

export default function OwnerActions({ record }) {
  const { t } = useTranslation("belongings");
  const navigation = useNavigation();
  const updateRecord = useRecordsStore((state) => state.updateRecord);
  const { runSave, saveError } = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function unlinkOwner() {
    setIsConfirming(false);
    runSave(() => updateRecord(record, { ownerId: null }));
  }

  return (
    <>
      <Row>
        <Button
          variant="tonal"
          isCompact
          icon="barcode-scan"
          label={t(record.ownerId ? "owner.change" : "owner.scan")}
          onPress={() => navigation.navigate("OwnerScanner", { recordId: record.id })}
        />
        {record.ownerId && (
          <Button
            variant="text"
            isCompact
            icon="link-off"
            label={t("owner.unlink")}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Row>
      <SaveErrorNotice error={saveError} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t("unlink.title")}
        message={t("unlink.message", { record: formatRecordTitle(record) })}
        confirmLabel={t("owner.unlinkOwner")}
        onConfirm={unlinkOwner}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
