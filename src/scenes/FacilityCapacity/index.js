import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import Screen from "~/containers/Screen";
import { canStateCapacity } from "~/domain/permissions";
import useDirectoryPolling from "~/hooks/useDirectoryPolling";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useUser from "~/hooks/useUser";

import CapacityForm from "./CapacityForm";

export default function FacilityCapacity() {
  const user = useUser();
  const incidents = useDirectoryStore((state) => state.incidents);
  const activeIncidents = incidents.filter(({ status }) => status === "active");
  useDirectoryPolling();

  if (!canStateCapacity(user)) return <UnavailableScreen icon="lock-outline" reason="forbidden" />;
  if (activeIncidents.length === 0) return <UnavailableScreen icon="bed-outline" reason="noIncidents" />;
  return <CapacityForm facilityId={user.facilityId} incidents={activeIncidents} />;
}

function UnavailableScreen({ icon, reason }) {
  const { t } = useTranslation("capacity");
  return (
    <Screen title={t("title")}>
      <ScrollPage>
        <EmptyState icon={icon} title={t(`${reason}.title`)} message={t(`${reason}.message`)} />
      </ScrollPage>
    </Screen>
  );
}
