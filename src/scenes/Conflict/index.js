import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import MissingRecordScreen from "~/containers/MissingRecordScreen";
import Screen from "~/containers/Screen";
import useRecord from "~/hooks/useRecord";
import { formatRecordTitle } from "~/i18n/formatRecord";

import ConflictForm from "./ConflictForm";

export default function Conflict() {
  const { t } = useTranslation("conflict");
  const navigation = useNavigation();
  const record = useRecord(useRoute().params.recordId);
  if (!record) return <MissingRecordScreen />;

  // The key clears the choices when the server copy changes, so that no value is overwritten unseen.
  if (record.conflict) return <ConflictForm key={record.conflict.server.version} record={record} />;

  return (
    <Screen
      title={t("title")}
      subtitle={formatRecordTitle(record)}
      footer={<Button label={t("common:done")} onPress={() => navigation.goBack()} />}
    >
      <ScrollPage>
        <EmptyState icon="check" title={t("resolved.title")} message={t("resolved.message")} />
      </ScrollPage>
    </Screen>
  );
}
