import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Screen from "~/containers/Screen";
import { countInboxRecords } from "~/domain/inbox";
import useDirectoryNames from "~/hooks/useDirectoryNames";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useInboxStore from "~/hooks/useInboxStore";

import useGroupHeaderAction from "./useGroupHeaderAction";

export default function FacilityScreen({ facilityId, children }) {
  const { t } = useTranslation("facilityInbox");
  const navigation = useNavigation();
  const facilityName = useDirectoryNames().getFacilityName(facilityId);
  const { records, loadState } = useInboxStore();
  const incidents = useDirectoryStore((state) => state.incidents);
  const groupAction = useGroupHeaderAction();
  const scanAction = {
    icon: "barcode-scan",
    label: t("recordList:scan"),
    onPress: () => navigation.navigate("Scanner"),
  };

  return (
    <Screen
      title={facilityName ?? t("title")}
      subtitle={facilityId && loadState === "ready" && t("counts", countInboxRecords(records, incidents))}
      headerActions={facilityId ? [groupAction, scanAction] : []}
      hasBottomInset={false}
    >
      {children}
    </Screen>
  );
}
