import { useTranslation } from "react-i18next";

import MissingRecordScreen from "~/containers/MissingRecordScreen";
import RecordMessageScreen from "~/containers/RecordMessageScreen";
import { PRE_ARRIVAL_STATUSES } from "~/domain/enums";
import { canNotify } from "~/domain/permissions";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";
import useUser from "~/hooks/useUser";

import NotificationForm from "./NotificationForm";

export default function NotifyFacility({ route }) {
  const { t } = useTranslation("notifyFacility");
  const user = useUser();
  const incident = useOpenIncident();
  const record = useRecord(route.params.recordId);
  if (!record || !incident) return <MissingRecordScreen />;

  const restrictionKey = getRestrictionKey({ user, incident, record });
  if (!restrictionKey) return <NotificationForm key={record.id} record={record} incident={incident} />;

  return (
    <RecordMessageScreen
      record={record}
      screenTitle={t("title")}
      icon="send-lock"
      title={t(`${restrictionKey}.title`)}
      message={t(`${restrictionKey}.message`)}
    />
  );
}

/** Returns the translation key of the reason why `user` cannot notify a facility, or null. */
function getRestrictionKey({ user, incident, record }) {
  if (incident.status === "closed") return "recordEditor:restriction.incidentClosed";
  if (!PRE_ARRIVAL_STATUSES.includes(record.status)) return "arrived";
  return canNotify(user, record) ? null : "forbidden";
}
