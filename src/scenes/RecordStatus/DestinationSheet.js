import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import FacilityPicker from "~/containers/FacilityPicker";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import UnitField from "~/containers/UnitField";
import useDirectoryPolling from "~/hooks/useDirectoryPolling";
import useOpenIncident from "~/hooks/useOpenIncident";
import useUser from "~/hooks/useUser";

/** Routes `record` to a facility without a notification. */
export default function DestinationSheet({ record, saveError, onConfirm, onClose }) {
  const { t } = useTranslation("recordStatus");
  const user = useUser();
  const incident = useOpenIncident();
  const [facilityId, setFacilityId] = useState(null);
  const [unitId, setUnitId] = useState(user.unitId);
  useDirectoryPolling();

  return (
    <Sheet
      isVisible
      title={t("destination.title")}
      onClose={onClose}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <Button
            label={t("destination.confirm")}
            disabled={!facilityId}
            onPress={() =>
              onConfirm({ to: "awaiting_transport", facilityId, unitId: record.unitId ?? unitId })
            }
          />
        </>
      }
    >
      <Text color="muted">{t("destination.message")}</Text>
      <FacilityPicker records={[record]} incident={incident} value={facilityId} onChange={setFacilityId} />
      {!record.unitId && <UnitField incident={incident} value={unitId} onChange={setUnitId} />}
    </Sheet>
  );
}
