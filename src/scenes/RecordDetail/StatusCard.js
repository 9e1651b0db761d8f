import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import SummaryRow from "~/components/SummaryRow";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import useStatusText from "~/hooks/useStatusText";

import UnitSheet from "./UnitSheet";

const STATUS_ICONS = {
  registered: "clipboard-text-outline",
  awaiting_transport: "timer-sand",
  in_transport: "ambulance",
  arrived: "hospital-marker",
  received: "hospital-building",
  discharged: "check-circle-outline",
};

export default function StatusCard({ record, incident, canAssign }) {
  const { t } = useTranslation("recordDetail");
  const statusText = useStatusText(record);
  const units = useDirectoryStore((state) => state.units);
  const assignUnit = useRecordsStore((state) => state.assignUnit);
  const { runSave, saveError } = useSaveAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const assignedUnit = units.find((unit) => unit.id === record.unitId);
  const unitText = assignedUnit?.name ?? t(record.unitId ? "unit.unknown" : "unit.unassigned");
  const actionLabel = t(record.unitId ? "unit.change" : "unit.assign");

  function changeUnit(unitId) {
    if (unitId !== record.unitId) runSave(() => assignUnit(record.id, unitId));
  }

  return (
    <Card>
      <SummaryRow
        leading={<IconTile icon={STATUS_ICONS[record.status]} />}
        title={statusText}
        lines={[unitText]}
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
