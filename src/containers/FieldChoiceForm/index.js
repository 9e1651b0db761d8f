import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ScrollPage from "~/components/ScrollPage";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import { applyConflictChoices, getConflictChoices } from "~/domain/conflicts";
import useSaveAction from "~/hooks/useSaveAction";
import { formatRecordTitle } from "~/i18n/formatRecord";

import SaveErrorNotice from "../SaveErrorNotice";
import Screen from "../Screen";
import FieldChoice from "./FieldChoice";

/**
 * A screen that asks which side of `conflict` to keep for each differing field, and passes the merged
 * fields to `onSave`. `labels` is `{local, server, undecided}`. `children` precede the fields, and the
 * optional `renderChoiceNotice(choice)` follows each one.
 */
export default function FieldChoiceForm({ record, conflict, labels, onSave, renderChoiceNotice, children }) {
  const { t } = useTranslation("conflict");
  const { runSave, isSaving, saveError } = useSaveAction();
  const [sideByField, setSideByField] = useState({});

  const choices = getConflictChoices(conflict).map((choice) => ({
    ...choice,
    label: t(`domain:field.${choice.field}`, { context: record.kind }),
    selectedSide: sideByField[choice.field] ?? choice.preselected,
  }));
  const undecidedLabels = choices.filter((choice) => !choice.selectedSide).map((choice) => choice.label);
  const undecidedText = undecidedLabels.length > 0 && t("undecided", { fields: undecidedLabels.join(", ") });
  useAnnouncement(undecidedText);
  // Fields that need a decision come first, where they are visible without scrolling.
  const orderedChoices = [
    ...choices.filter((choice) => !choice.preselected),
    ...choices.filter((choice) => choice.preselected),
  ];

  const footer = (
    <>
      <SaveErrorNotice error={saveError} />
      {undecidedText && (
        <Text aria-live="polite" variant="secondary" color="muted" align="center" numberOfLines={2}>
          {undecidedText}
        </Text>
      )}
      <Button
        icon="check"
        label={t("keep")}
        disabled={undecidedLabels.length > 0}
        isLoading={isSaving}
        onPress={() => runSave(() => onSave(applyConflictChoices(conflict, sideByField)))}
      />
    </>
  );

  return (
    <Screen title={t("title")} subtitle={formatRecordTitle(record)} footer={footer}>
      <ScrollPage>
        {children}
        {orderedChoices.map((choice) => (
          <Fragment key={choice.field}>
            <FieldChoice
              choice={choice}
              labels={labels}
              onSelect={(side) => setSideByField((current) => ({ ...current, [choice.field]: side }))}
            />
            {renderChoiceNotice?.(choice)}
          </Fragment>
        ))}
      </ScrollPage>
    </Screen>
  );
}
