import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import LoadingState from "~/components/LoadingState";
import ScrollPage from "~/components/ScrollPage";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecordsStore from "~/hooks/useRecordsStore";

import Screen from "./Screen";

/** Replaces a record's screen while useRecord returns undefined. */
export default function MissingRecordScreen() {
  const { t } = useTranslation("recordDetail");
  const navigation = useNavigation();
  const incident = useOpenIncident();
  const isLoading = useRecordsStore((state) => state.loadState === "loading");

  return (
    <Screen
      title={t("title")}
      subtitle={incident?.name}
      footer={!isLoading && <Button label={t("removed.action")} onPress={() => navigation.popToTop()} />}
    >
      <ScrollPage>
        {isLoading ? (
          <LoadingState label={t("loading")} />
        ) : (
          <EmptyState icon="tag-off-outline" title={t("removed.title")} message={t("removed.message")} />
        )}
      </ScrollPage>
    </Screen>
  );
}
