import { useTranslation } from "react-i18next";

import Screen from "~/containers/Screen";
import { getCountedRecords } from "~/domain/duplicates";
import useRecordsStore from "~/hooks/useRecordsStore";
import { joinParts } from "~/i18n/joinParts";

import IncidentTabs from "./IncidentTabs";
import useGroupHeaderAction from "./useGroupHeaderAction";

export default function IncidentScreen({ incident }) {
  const { t } = useTranslation("recordList");
  const recordCount = useRecordsStore((state) => getCountedRecords(state.recordsById).length);
  const loadState = useRecordsStore((state) => state.loadState);
  const groupAction = useGroupHeaderAction();
  return (
    <Screen
      title={incident.name}
      subtitle={joinParts(
        t(`domain:incidentType.${incident.type}`),
        loadState === "loading" && t("loading"),
        loadState === "ready" && t("recordCount", { count: recordCount }),
      )}
      headerActions={[incident.status === "active" && groupAction]}
      hasBottomInset={false}
    >
      <IncidentTabs />
    </Screen>
  );
}
