import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import ScrollPage from "~/components/ScrollPage";
import Text from "~/components/Text";
import MissingRecordScreen from "~/containers/MissingRecordScreen";
import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import TransportSummary from "~/containers/TransportSummary";
import TriageChip from "~/containers/TriageChip";
import { isEnRoute } from "~/domain/transportProgress";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";
import useUser from "~/hooks/useUser";
import { formatRecordTitle } from "~/i18n/formatRecord";

import { getStatusActions } from "./getStatusActions";
import HistoryCard from "./HistoryCard";
import StatusActions from "./StatusActions";

export default function RecordStatus() {
  const { t } = useTranslation("recordStatus");
  const { recordId } = useRoute().params;
  const user = useUser();
  const incident = useOpenIncident();
  const record = useRecord(recordId);
  const { getFacilityName } = useDirectoryNames();
  if (!record || !incident) return <MissingRecordScreen />;

  const isActive = incident.status === "active";
  const actions = isActive ? getStatusActions(user, record) : [];
  const destinationText = record.destinationFacilityId
    ? (getFacilityName(record.destinationFacilityId) ?? t("unknownFacility"))
    : t("noDestination", { context: record.status });

  return (
    <Screen
      title={t("title")}
      subtitle={formatRecordTitle(record)}
      footer={actions.length > 0 && <StatusActions record={record} actions={actions} />}
    >
      <SyncBanner />
      <ScrollPage>
        <Card>
          <TransportSummary
            record={record}
            leading={<TriageChip triage={record.triage} kind={record.kind} />}
            title={destinationText}
          />
        </Card>
        <HistoryCard record={record} />
        {isActive && actions.length === 0 && record.status !== "discharged" && (
          <Text variant="secondary" color="muted" align="center">
            {t(isEnRoute(record) ? "awaitingCrew" : "awaitingReceiver")}
          </Text>
        )}
      </ScrollPage>
    </Screen>
  );
}
