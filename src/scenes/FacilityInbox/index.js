import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import TabBar from "~/components/TabBar";
import { INBOX_SECTIONS } from "~/domain/inbox";
import { canReportArrival, hasRole } from "~/domain/permissions";
import useKeepAwake from "~/hooks/useKeepAwake";
import useUser from "~/hooks/useUser";

import FacilityFilter from "./FacilityFilter";
import InboxFooter from "./InboxFooter";
import InboxList from "./InboxList";
import useInbox, { ALL_FACILITIES } from "./useInbox";

const Tab = createMaterialTopTabNavigator();

const SCREEN_OPTIONS = { lazy: true };

const renderTabBar = (props) => <TabBar {...props} />;

export default function FacilityInbox() {
  const { t } = useTranslation("facilityInbox");
  const user = useUser();
  const isSupervisor = hasRole(user, "supervisor");
  const ownFacilityId = hasRole(user, "receiver") ? user.facilityId : null;
  const [filterValue, setFilterValue] = useState(ownFacilityId ?? ALL_FACILITIES);
  const inbox = useInbox({ facilityId: isSupervisor ? filterValue : ownFacilityId, ownFacilityId });
  // A suspended phone gets no alert.
  useKeepAwake(ownFacilityId !== null);

  if (!isSupervisor && !ownFacilityId) {
    return (
      <ScrollPage>
        <EmptyState
          icon="hospital-building"
          tone="warning"
          title={t("noFacility.title")}
          message={t("noFacility.message")}
        />
      </ScrollPage>
    );
  }

  function formatSectionTitle(section) {
    const total = inbox.countsBySection[section];
    const name = t(`section.${section}`);
    return total > 0 || inbox.loadState === "ready" ? t("sectionWithCount", { section: name, total }) : name;
  }

  const hasFooter = canReportArrival(user);
  const hasRecords = INBOX_SECTIONS.some((section) => inbox.recordsBySection[section].length > 0);
  return (
    <>
      {inbox.loadState === "notDownloaded" && hasRecords && (
        <Banner
          tone="neutral"
          icon="cloud-download-outline"
          title={t("recordList:notDownloaded.incompleteTitle")}
          message={t("recordList:notDownloaded.incompleteMessage")}
        />
      )}
      {isSupervisor && <FacilityFilter value={filterValue} onChange={setFilterValue} />}
      <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
        {INBOX_SECTIONS.map((section) => (
          <Tab.Screen key={section} name={section} options={{ title: formatSectionTitle(section) }}>
            {() => <InboxList section={section} inbox={inbox} hasBottomInset={!hasFooter} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      {hasFooter && <InboxFooter />}
    </>
  );
}
