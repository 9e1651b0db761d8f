import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

export default function useGroupHeaderAction() {
  const { t } = useTranslation("groupTransport");
  const navigation = useNavigation();
  return { icon: "bus", label: t("open"), onPress: () => navigation.navigate("GroupTransport") };
}
