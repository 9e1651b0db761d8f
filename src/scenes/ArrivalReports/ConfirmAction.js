import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Text from "~/components/Text";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import { hasUnitWithoutPickup } from "~/domain/arrivalReports";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";

/** The button that moves `record` to the facility of `report`, under what else that changes. */
export default function ConfirmAction({ report, record }) {
  const { t } = useTranslation("arrivals", { keyPrefix: "review" });
  const { getFacilityName, getUnitName } = useDirectoryNames();
  const confirmArrival = useRecordsStore((state) => state.confirmArrival);
  const { runSave, saveError } = useSaveAction();

  const { destinationFacilityId, unitId } = record;
  const facility = destinationFacilityId !== report.facilityId && getFacilityName(destinationFacilityId);
  const unit = hasUnitWithoutPickup(record) && getUnitName(unitId);
  const effects = [
    facility && t("cancelsDestination", { facility }),
    unit && t("releasesUnit", { unit }),
  ].filter(Boolean);

  return (
    <>
      {effects.length > 0 && (
        <Text variant="secondary" color="muted">
          {effects.join(" ")}
        </Text>
      )}
      <SaveErrorNotice error={saveError} />
      <Button
        icon="check"
        label={t("confirm")}
        onPress={() => runSave(() => confirmArrival(report.id, record.id))}
      />
    </>
  );
}
