import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import ChoiceCard from "~/components/ChoiceCard";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useOpenIncident from "~/hooks/useOpenIncident";

import SaveErrorNotice from "./SaveErrorNotice";

/** Asks at which facility, other than its destination, `record` arrived. `onConfirm` receives the transition. */
export default function ArrivalSheet({ record, saveError, onConfirm, onClose }) {
  const { t } = useTranslation("recordStatus", { keyPrefix: "arrival" });
  const { participantIds } = useOpenIncident();
  const [facilityId, setFacilityId] = useState(null);
  const facilities = useDirectoryStore((state) => state.facilities).filter(
    ({ id, organisationId }) =>
      id !== record.destinationFacilityId && participantIds.includes(organisationId),
  );

  return (
    <Sheet
      isVisible
      title={t("title")}
      onClose={onClose}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <Button
            label={t("confirm")}
            disabled={!facilityId}
            onPress={() => onConfirm({ to: "arrived", facilityId })}
          />
        </>
      }
    >
      <Text color="muted">{t(facilities.length > 0 ? "message" : "empty")}</Text>
      {facilities.map(({ id, name }) => (
        <ChoiceCard key={id} title={name} isSelected={id === facilityId} onPress={() => setFacilityId(id)} />
      ))}
    </Sheet>
  );
}
