import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import ArrivalSheet from "~/containers/ArrivalSheet";
import BelongingsChoice from "~/containers/BelongingsChoice";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import { getSharedValue } from "~/domain/groupActions";
import useBelongings from "~/hooks/useBelongings";
import useGroupPlan from "~/hooks/useGroupPlan";
import useSaveAction from "~/hooks/useSaveAction";

import DestinationCards from "./DestinationCards";
import SkippedNotices from "./SkippedNotices";

/** Previews an `action` that needs no input, because its writes cannot be undone in the app. */
export default function StepSheet({ action, candidates, onSubmit, onClose }) {
  const { t } = useTranslation("groupTransport");
  const { records, skipped } = useGroupPlan(action, candidates);
  const choice = useBelongings(records, action);
  const { runSave, isSaving, saveError } = useSaveAction();
  const [isChoosingFacility, setIsChoosingFacility] = useState(false);
  const canArriveElsewhere = action === "arrive" && getSharedValue(records, "destinationFacilityId") !== null;

  const submitAction = (fields) =>
    runSave(() => onSubmit([...candidates.map(({ id }) => id), ...choice.selectedIds], fields));

  if (isChoosingFacility && canArriveElsewhere) {
    return (
      <ArrivalSheet
        record={records[0]}
        saveError={saveError}
        onConfirm={({ facilityId }) => submitAction({ facilityId })}
        onClose={() => setIsChoosingFacility(false)}
      />
    );
  }

  return (
    <Sheet
      isVisible
      title={t(`sheetTitle.${action}`)}
      onClose={onClose}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <Button
            label={t(`submit.${action}`, { count: records.length + choice.selectedIds.length })}
            icon="check"
            disabled={records.length === 0}
            isLoading={isSaving}
            onPress={() => submitAction()}
          />
        </>
      }
    >
      <DestinationCards records={records} hasWarnings={action === "depart"} />
      {canArriveElsewhere && (
        <Button
          variant="text"
          isCompact
          label={t("recordStatus:arrival.action")}
          onPress={() => setIsChoosingFacility(true)}
        />
      )}
      <SkippedNotices skipped={skipped} />
      <BelongingsChoice {...choice} />
    </Sheet>
  );
}
