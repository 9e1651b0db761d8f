import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Text from "~/components/Text";
import SignOutButton from "~/containers/SignOutButton";
import { isOnlyReceiver } from "~/domain/incidentTabs";
import useOpenIncident from "~/hooks/useOpenIncident";
import useSyncStore from "~/hooks/useSyncStore";
import useUser from "~/hooks/useUser";
import { INCIDENT_TYPE_ICONS, useThemedStyles } from "~/theme";

import packageJson from "../../package.json";
import DrawerLink from "./DrawerLink";
import DrawerLocationLink from "./DrawerLocationLink";
import DrawerProfile from "./DrawerProfile";

export default function DrawerMenu({ onNavigate }) {
  const { t } = useTranslation("drawer");
  const styles = useThemedStyles(getStyles);
  const insets = useSafeAreaInsets();
  const incident = useOpenIncident();
  const hasOnlyInbox = isOnlyReceiver(useUser());
  const unsentCount = useSyncStore((state) => state.items.length);

  return (
    <View style={[styles.menu, { paddingTop: insets.top }]}>
      <ScrollView
        style={styles.body}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <DrawerProfile />
        <View style={styles.links}>
          {hasOnlyInbox && (
            <DrawerLink
              icon="hospital-building"
              title={t("facilityInbox:title")}
              onPress={() => onNavigate("Incident")}
            />
          )}
          {incident && !hasOnlyInbox && (
            <DrawerLink
              icon={INCIDENT_TYPE_ICONS[incident.type]}
              title={t("currentIncident")}
              description={incident.name}
              onPress={() => onNavigate("Incident")}
            />
          )}
          <DrawerLink
            icon="format-list-bulleted"
            title={t("incidents")}
            onPress={() => onNavigate("IncidentPicker")}
          />
          <DrawerLink
            icon={unsentCount > 0 ? "cloud-upload-outline" : "cloud-check-outline"}
            tone={unsentCount > 0 ? "warning" : "info"}
            title={t("syncQueue")}
            description={t("unsent", { count: unsentCount })}
            onPress={() => onNavigate("SyncQueue")}
          />
          <DrawerLocationLink />
        </View>
        <View style={styles.footer}>
          <SignOutButton />
          <Text variant="secondary" color="muted" align="center">
            {t("version", { version: packageJson.version })}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

const getStyles = ({ colors, spacing }) => ({
  menu: { flex: 1, backgroundColor: colors.header },
  body: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  links: { flexGrow: 1 },
  footer: { gap: spacing.md, padding: spacing.lg },
});
