import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ChoiceCard from "~/components/ChoiceCard";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import { getFacilityChoices } from "~/domain/facilityChoice";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useOpenIncident from "~/hooks/useOpenIncident";

import SaveErrorNotice from "./SaveErrorNotice";

/** Asks at which facility, other than its destination, `record` arrived. `onConfirm` receives the transition. */
export default function ArrivalSheet({ record, saveError, onConfirm, onClose }) {
  const { t } = useTranslation("recordStatus", { keyPrefix: "arrival" });
  const incident = useOpenIncident();
  const [facilityId, setFacilityId] = useState(null);
  const allFacilities = useDirectoryStore((state) => state.facilities);
  const facilities = getFacilityChoices({ facilities: allFacilities, incident, records: [record] }).filter(
    ({ id }) => id !== record.destinationFacilityId,
  );
  const hasFacilities = facilities.length > 0;

  return (
    <Sheet
      isVisible
      title={t("title")}
      onClose={onClose}
      footer={
        hasFacilities && (
          <>
            <SaveErrorNotice error={saveError} />
            <Button
              label={t("confirm")}
              disabled={!facilityId}
              onPress={() => onConfirm({ to: "arrived", facilityId })}
            />
          </>
        )
      }
    >
      <Text color="muted">{t(hasFacilities ? "message" : "empty")}</Text>
      {facilities.map(({ id, name }) => (
        <ChoiceCard key={id} title={name} isSelected={id === facilityId} onPress={() => setFacilityId(id)} />
      ))}
    </Sheet>
  );
}
