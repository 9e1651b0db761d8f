import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import LoadingState from "~/components/LoadingState";
import SectionHeader from "~/components/SectionHeader";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useSaveAction from "~/hooks/useSaveAction";
import useSelectIncident from "~/hooks/useSelectIncident";

import IncidentCard from "./IncidentCard";

export default function IncidentList({ canCreate }) {
  const { t } = useTranslation("incidentPicker");
  const { incidents, loadState, refreshDirectory } = useDirectoryStore();
  const selectIncident = useSelectIncident();
  const { runSave, saveError } = useSaveAction();

  if (loadState === "loading") return <LoadingState label={t("loading")} />;
  if (loadState === "error") {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="warning"
        title={t("error.title")}
        message={t("error.message")}
      >
        <Button
          icon="refresh"
          label={t("common:retry")}
          variant="tonal"
          isCompact
          onPress={refreshDirectory}
        />
      </EmptyState>
    );
  }

  function renderSection(status) {
    const sectionIncidents = incidents
      .filter((incident) => incident.status === status)
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    if (sectionIncidents.length === 0) return null;
    return (
      <>
        <SectionHeader title={t(`section.${status}`)} />
        {sectionIncidents.map((incident) => (
          <IncidentCard
            key={incident.id}
            incident={incident}
            onPress={() => runSave(() => selectIncident(incident.id))}
          />
        ))}
      </>
    );
  }

  return (
    <>
      <SaveErrorNotice error={saveError} />
      {renderSection("active") ?? (
        <EmptyState
          icon="map-marker-check-outline"
          title={t("empty.title")}
          message={t(canCreate ? "empty.supervisorMessage" : "empty.message")}
        />
      )}
      {renderSection("closed")}
    </>
  );
}
