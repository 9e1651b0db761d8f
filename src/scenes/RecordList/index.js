import { useTranslation } from "react-i18next";

import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import { canCreateRecord } from "~/domain/permissions";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecordsStore from "~/hooks/useRecordsStore";
import useUser from "~/hooks/useUser";
import { joinParts } from "~/i18n/joinParts";

import ListActions from "./ListActions";
import RecordListBody from "./RecordListBody";
import UnavailableIncident from "./UnavailableIncident";

export default function RecordList() {
  const { t } = useTranslation("recordList");
  const user = useUser();
  const incident = useOpenIncident();
  const recordCount = useRecordsStore((state) => state.recordsById.size);
  const loadState = useRecordsStore((state) => state.loadState);
  if (!incident) return <UnavailableIncident />;

  const canCreate = incident.status === "active" && canCreateRecord(user);
  return (
    <Screen
      title={incident.name}
      subtitle={joinParts(
        t(`domain:incidentType.${incident.type}`),
        loadState === "loading" && t("loading"),
        loadState === "ready" && t("recordCount", { count: recordCount }),
      )}
      footer={<ListActions canCreate={canCreate} />}
    >
      <SyncBanner />
      <RecordListBody key={incident.id} incident={incident} />
    </Screen>
  );
}
