import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Footer from "~/components/Footer";
import Row from "~/components/Row";

const ACTIONS = [
  { key: "walkIn", icon: "walk", routeName: "ReportArrival" },
  { key: "capacity", icon: "bed-outline", routeName: "FacilityCapacity" },
];

export default function InboxFooter() {
  const { t } = useTranslation("arrivals", { keyPrefix: "inboxActions" });
  const navigation = useNavigation();
  return (
    <Footer>
      <Row>
        {ACTIONS.map(({ key, icon, routeName }) => (
          <Button
            key={key}
            isCompact
            variant="tonal"
            icon={icon}
            label={t(key)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Row>
    </Footer>
  );
}
