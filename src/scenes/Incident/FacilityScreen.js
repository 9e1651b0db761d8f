import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Screen from "~/containers/Screen";
import { groupInboxRecords } from "~/domain/inbox";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useInboxStore from "~/hooks/useInboxStore";

import IncidentTabs from "./IncidentTabs";

export default function FacilityScreen({ facilityId, canScan }) {
  const { t } = useTranslation("facilityInbox");
  const navigation = useNavigation();
  const facilityName = useDirectoryNames().getFacilityName(facilityId);
  const { records, loadState } = useInboxStore();
  const { incoming, arrived } = groupInboxRecords(records);
  const scanAction = {
    icon: "barcode-scan",
    label: t("recordList:scan"),
    onPress: () => navigation.navigate("Scanner"),
  };

  return (
    <Screen
      title={facilityName ?? t("title")}
      subtitle={loadState === "ready" && t("counts", { incoming: incoming.length, arrived: arrived.length })}
      headerActions={[canScan && scanAction]}
      hasBottomInset={false}
    >
      <IncidentTabs />
    </Screen>
  );
}
