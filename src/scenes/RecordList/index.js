import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";
import { canCreateRecord } from "~/domain/permissions";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecordsStore from "~/hooks/useRecordsStore";
import useUser from "~/hooks/useUser";
import { joinParts } from "~/i18n/joinParts";

import RecordListBody from "./RecordListBody";
import UnavailableIncident from "./UnavailableIncident";

export default function RecordList() {
  const { t } = useTranslation("recordList");
  const navigation = useNavigation();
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
      footer={
        canCreate && (
          <Button icon="plus" label={t("newRecord")} onPress={() => navigation.navigate("RecordEditor")} />
        )
      }
    >
      <SyncBanner />
      <RecordListBody key={incident.id} incident={incident} />
    </Screen>
  );
}
