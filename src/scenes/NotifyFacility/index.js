import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import MissingRecordScreen from "~/containers/MissingRecordScreen";
import Screen from "~/containers/Screen";
import { PRE_ARRIVAL_STATUSES } from "~/domain/enums";
import { canNotify } from "~/domain/permissions";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";
import useUser from "~/hooks/useUser";
import { formatRecordTitle } from "~/i18n/formatRecord";

import NotificationForm from "./NotificationForm";

export default function NotifyFacility({ navigation, route }) {
  const { t } = useTranslation("notifyFacility");
  const user = useUser();
  const incident = useOpenIncident();
  const record = useRecord(route.params.recordId);
  if (!record || !incident) return <MissingRecordScreen />;

  const restrictionKey = getRestrictionKey({ user, incident, record });
  if (!restrictionKey) return <NotificationForm key={record.id} record={record} incident={incident} />;

  return (
    <Screen
      title={t("title")}
      subtitle={formatRecordTitle(record)}
      footer={<Button label={t("common:close")} onPress={() => navigation.goBack()} />}
    >
      <ScrollPage>
        <EmptyState
          icon="send-lock"
          title={t(`${restrictionKey}.title`)}
          message={t(`${restrictionKey}.message`)}
        />
      </ScrollPage>
    </Screen>
  );
}

/** Returns the translation key of the reason why `user` cannot notify a facility, or null. */
function getRestrictionKey({ user, incident, record }) {
  if (incident.status === "closed") return "recordEditor:restriction.incidentClosed";
  if (!PRE_ARRIVAL_STATUSES.includes(record.status)) return "arrived";
  return canNotify(user, record) ? null : "forbidden";
}
