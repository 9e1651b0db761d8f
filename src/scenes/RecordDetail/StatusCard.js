import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import TransportSummary from "~/containers/TransportSummary";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import useStatusText from "~/hooks/useStatusText";
import { STATUS_ICONS } from "~/theme/statusIcons";

import UnitSheet from "./UnitSheet";

export default function StatusCard({ record, incident, canAssign }) {
  const { t } = useTranslation("recordDetail");
  const statusText = useStatusText(record);
  const assignUnit = useRecordsStore((state) => state.assignUnit);
  const { runSave, saveError } = useSaveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const actionLabel = t(record.unitId ? "unit.change" : "unit.assign");

  function changeUnit(unitId) {
    if (unitId !== record.unitId) runSave(() => assignUnit(record.id, unitId));
  }

  return (
    <Card>
      <TransportSummary
        record={record}
        leading={<IconTile icon={STATUS_ICONS[record.status]} />}
        title={statusText}
      />
      {canAssign && (
        <Button variant="tonal" isCompact label={actionLabel} onPress={() => setIsSheetOpen(true)} />
      )}
      <SaveErrorNotice error={saveError} />
      {isSheetOpen && (
        <UnitSheet
          incident={incident}
          title={actionLabel}
          value={record.unitId}
          onChange={changeUnit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
