import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import Screen from "~/containers/Screen";

export default function MissingRecord() {
  const { t } = useTranslation("recordEditor");
  const navigation = useNavigation();
  return (
    <Screen title={t("title.edit")}>
      <ScrollPage>
        <EmptyState
          icon="tag-off-outline"
          title={t("missingRecord.title")}
          message={t("missingRecord.message")}
        >
          <Button label={t("missingRecord.action")} variant="tonal" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollPage>
    </Screen>
  );
}
