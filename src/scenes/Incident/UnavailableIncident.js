import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import Screen from "~/containers/Screen";
import SyncBanner from "~/containers/SyncBanner";

export default function UnavailableIncident() {
  const { t } = useTranslation("incident");
  const navigation = useNavigation();
  const openPicker = () => navigation.reset({ routes: [{ name: "IncidentPicker" }] });

  return (
    <Screen
      title={t("common:appName")}
      footer={<Button label={t("unavailable.action")} onPress={openPicker} />}
    >
      <SyncBanner />
      <ScrollPage>
        <EmptyState
          icon="map-marker-off-outline"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
        />
      </ScrollPage>
    </Screen>
  );
}
