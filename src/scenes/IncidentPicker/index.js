import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import ScrollPage from "~/components/ScrollPage";
import Screen from "~/containers/Screen";
import { canCreateIncident } from "~/domain/permissions";
import useDirectoryPolling from "~/hooks/useDirectoryPolling";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import usePullToRefresh from "~/hooks/usePullToRefresh";
import useSyncStore from "~/hooks/useSyncStore";
import useUser from "~/hooks/useUser";

import IncidentList from "./IncidentList";
import LocationNotice from "./LocationNotice";

export default function IncidentPicker() {
  const { t } = useTranslation("incidentPicker");
  const navigation = useNavigation();
  const user = useUser();
  const isOffline = useSyncStore((state) => state.isOffline);
  const hasCachedList = useDirectoryStore((state) => state.loadState === "ready");
  const refreshControl = usePullToRefresh(useDirectoryStore((state) => state.refreshDirectory));
  const canCreate = canCreateIncident(user);
  useDirectoryPolling();

  return (
    <Screen
      title={t("title")}
      subtitle={user.organisationName}
      footer={
        canCreate && (
          <Button icon="plus" label={t("newIncident")} onPress={() => navigation.navigate("NewIncident")} />
        )
      }
    >
      {isOffline && hasCachedList && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t("offline.title")}
          message={t("offline.message")}
        />
      )}
      <ScrollPage testID="incident-list" refreshControl={refreshControl}>
        {hasCachedList && <LocationNotice />}
        <IncidentList canCreate={canCreate} />
      </ScrollPage>
    </Screen>
  );
}
