import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import { formatRecordTitle } from "~/i18n/formatRecord";

import Screen from "./Screen";

/** Replaces a form about `record` with an EmptyState. The default `footer` goes back. */
export default function RecordMessageScreen({ record, screenTitle, footer, ...emptyStateProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={screenTitle}
      subtitle={formatRecordTitle(record)}
      footer={footer ?? <Button label={t("done")} onPress={() => navigation.goBack()} />}
    >
      <ScrollPage>
        <EmptyState {...emptyStateProps} />
      </ScrollPage>
    </Screen>
  );
}
