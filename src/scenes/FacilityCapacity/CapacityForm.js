import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import ScrollPage from "~/components/ScrollPage";
import SelectField from "~/components/SelectField";
import SummaryRow from "~/components/SummaryRow";
import Text from "~/components/Text";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import Screen from "~/containers/Screen";
import { CAPACITY_CATEGORIES, findCapacity, getFacilityLoad } from "~/domain/capacity";
import { summarizeIncident } from "~/domain/incidentSummary";
import useCurrentTime from "~/hooks/useCurrentTime";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useInboxStore from "~/hooks/useInboxStore";
import useOpenIncident from "~/hooks/useOpenIncident";
import useSyncStore from "~/hooks/useSyncStore";
import { formatCapacityAge } from "~/i18n/formatCapacity";
import { joinParts } from "~/i18n/joinParts";

import CapacityField from "./CapacityField";
import useCapacityForm from "./useCapacityForm";

/** `incidents` are the active ones. The open incident is preselected if it is one of them. */
export default function CapacityForm({ facilityId, incidents }) {
  const { t } = useTranslation("capacity");
  const currentTime = useCurrentTime();
  const { getFacilityName } = useDirectoryNames();
  const isOffline = useSyncStore((state) => state.isOffline);
  const inboxRecords = useInboxStore((state) => state.records);
  const [incidentId, setIncidentId] = useState(useOpenIncident()?.id);

  const incident = incidents.find(({ id }) => id === incidentId);
  const capacity = incident && findCapacity(incident.capacities, facilityId);
  const summary = summarizeIncident(inboxRecords.filter((record) => record.incidentId === incidentId));
  const load = getFacilityLoad(summary, facilityId);
  const { control, submitForm, isSaving, saveError, discardDialog } = useCapacityForm(incidentId, capacity);

  return (
    <Screen
      title={t("title")}
      subtitle={getFacilityName(facilityId)}
      footer={
        <>
          <SaveErrorNotice error={saveError} />
          <Button
            icon="check"
            label={t(incident ? "submit" : "chooseIncident")}
            disabled={!incident}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollPage>
        {isOffline && <Notice tone="warning" icon="cloud-off-outline" message={t("offline")} />}
        <SelectField
          label={t("incident")}
          options={incidents.map(({ id, name }) => ({ value: id, label: name }))}
          value={incidentId}
          onChange={setIncidentId}
        />
        <SummaryRow title={t("question")} lines={[t("hint")]} />
        {CAPACITY_CATEGORIES.map((triage) => (
          <CapacityField key={triage} control={control} triage={triage} load={load[triage]} />
        ))}
        <Text variant="secondary" color="muted" align="center">
          {capacity
            ? joinParts(formatCapacityAge(capacity, currentTime), capacity.statedByName)
            : t("notStated")}
        </Text>
      </ScrollPage>
      {discardDialog}
    </Screen>
  );
}
