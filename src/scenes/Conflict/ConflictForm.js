import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import ScrollPage from "~/components/ScrollPage";
import Text from "~/components/Text";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import Screen from "~/containers/Screen";
import { applyConflictChoices, getConflictChoices } from "~/domain/conflicts";
import useCurrentTime from "~/hooks/useCurrentTime";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { formatClockTime } from "~/i18n/formatTime";

import FieldChoice from "./FieldChoice";

export default function ConflictForm({ record }) {
  const { t } = useTranslation("conflict");
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const resolveConflict = useRecordsStore((state) => state.resolveConflict);
  const { runSave, isSaving, saveError } = useSaveAction();
  const [sideByField, setSideByField] = useState({});

  const { conflict } = record;
  const choices = getConflictChoices(conflict).map((choice) => ({
    ...choice,
    label: t(`domain:field.${choice.field}`, { context: record.kind }),
    selectedSide: sideByField[choice.field] ?? choice.preselected,
  }));
  const undecidedLabels = choices.filter((choice) => !choice.selectedSide).map((choice) => choice.label);
  // Fields that need a decision come first, where they are visible without scrolling.
  const orderedChoices = [
    ...choices.filter((choice) => !choice.preselected),
    ...choices.filter((choice) => choice.preselected),
  ];

  async function saveChoices() {
    const isSaved = await runSave(() =>
      resolveConflict(record.id, applyConflictChoices(conflict, sideByField)),
    );
    if (isSaved) navigation.goBack();
  }

  const footer = (
    <>
      <SaveErrorNotice error={saveError} />
      {undecidedLabels.length > 0 && (
        <Text aria-live="polite" variant="secondary" color="muted" align="center" numberOfLines={2}>
          {t("undecided", { fields: undecidedLabels.join(", ") })}
        </Text>
      )}
      <Button
        icon="check"
        label={t("keep")}
        disabled={undecidedLabels.length > 0}
        isLoading={isSaving}
        onPress={saveChoices}
      />
    </>
  );

  return (
    <Screen title={t("title")} subtitle={formatRecordTitle(record)} footer={footer}>
      <ScrollPage>
        <Notice
          tone="warning"
          icon="source-branch"
          title={t("notice.title", { name: conflict.server.updatedByName })}
          message={t(choices.length > 0 ? "notice.message" : "notice.identical", {
            time: formatClockTime(conflict.server.updatedAt, currentTime),
          })}
        />
        {orderedChoices.map((choice) => (
          <FieldChoice
            key={choice.field}
            choice={choice}
            onSelect={(side) => setSideByField((current) => ({ ...current, [choice.field]: side }))}
          />
        ))}
      </ScrollPage>
    </Screen>
  );
}
