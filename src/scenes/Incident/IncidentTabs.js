import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useTranslation } from "react-i18next";

import TabBar from "~/components/TabBar";
import SyncBanner from "~/containers/SyncBanner";
import { getIncidentTabs } from "~/domain/incidentTabs";
import { hasRole } from "~/domain/permissions";
import useUser from "~/hooks/useUser";
import FacilityInbox from "~/scenes/FacilityInbox";
import IncidentSummary from "~/scenes/IncidentSummary";
import RecordList from "~/scenes/RecordList";

const Tab = createMaterialTopTabNavigator();

const TAB_SCENES = { Records: RecordList, Inbox: FacilityInbox, Summary: IncidentSummary };
const TAB_ICONS = { Records: "format-list-bulleted", Inbox: "hospital-building", Summary: "chart-bar" };
// A horizontal swipe belongs to the inbox's sections and the record list's filter chips.
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false };

export default function IncidentTabs() {
  const { t } = useTranslation("incident");
  const user = useUser();

  function renderTabBar(props) {
    const { routes, index } = props.state;
    const spansIncidents = routes[index].name === "Inbox" && hasRole(user, "receiver");
    return (
      <>
        {routes.length > 1 && <TabBar {...props} />}
        <SyncBanner isIncidentScoped={!spansIncidents} />
      </>
    );
  }

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {getIncidentTabs(user).map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TAB_SCENES[name]}
          options={{ title: t(`tabs.${name}`), tabBarIconName: TAB_ICONS[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}
