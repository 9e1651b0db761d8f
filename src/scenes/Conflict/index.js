import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import MissingRecordScreen from "~/containers/MissingRecordScreen";
import RecordMessageScreen from "~/containers/RecordMessageScreen";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";

import ConflictForm from "./ConflictForm";

const VARIANT_ICONS = { closed: "lock-outline", resolved: "check" };

export default function Conflict() {
  const { t } = useTranslation("conflict");
  const record = useRecord(useRoute().params.recordId);
  const isClosed = useOpenIncident()?.status === "closed";
  if (!record) return <MissingRecordScreen />;

  // The key clears the choices when the server copy changes, so that no value is overwritten unseen.
  if (record.conflict && !isClosed)
    return <ConflictForm key={record.conflict.server.version} record={record} />;

  const variant = record.conflict ? "closed" : "resolved";
  return (
    <RecordMessageScreen
      record={record}
      screenTitle={t("title")}
      icon={VARIANT_ICONS[variant]}
      title={t(`${variant}.title`)}
      message={t(`${variant}.message`)}
    />
  );
}
