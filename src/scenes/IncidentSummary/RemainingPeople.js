import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Notice from "~/components/Notice";
import Text from "~/components/Text";
import TriageBadge from "~/containers/TriageBadge";
import { sortRecords } from "~/domain/recordQuery";
import { formatRecordTitle } from "~/i18n/formatRecord";
import { useThemedStyles } from "~/theme";

// With this limit both groups fit the sheet of a typical phone without scrolling.
const MAX_NAME_COUNT = 4;

/** Names the people who have not reached a facility. Without `isCurrent`, this device may lack some. */
export default function RemainingPeople({ summary: { peopleOnScene, peopleInTransport }, isCurrent }) {
  const { t } = useTranslation("incidentSummary", { keyPrefix: "close" });
  const isEmpty = peopleOnScene.length + peopleInTransport.length === 0;
  return (
    <>
      {!isCurrent && <Notice tone="neutral" icon="cloud-off-outline" title={t("outdated")} />}
      {isCurrent && isEmpty && <Notice tone="success" title={t("nobody")} />}
      <PeopleGroup titleKey="onScene" icon="map-marker-alert-outline" records={peopleOnScene} />
      <PeopleGroup titleKey="inTransport" icon="ambulance" records={peopleInTransport} />
    </>
  );
}

function PeopleGroup({ titleKey, icon, records }) {
  const { t } = useTranslation("incidentSummary", { keyPrefix: "close" });
  const styles = useThemedStyles(getStyles);
  if (records.length === 0) return null;

  const namedRecords = sortRecords(records).slice(0, MAX_NAME_COUNT);
  return (
    <Notice tone="warning" icon={icon} title={t(titleKey, { count: records.length })}>
      {namedRecords.map((record) => (
        <View key={record.id} accessible style={styles.row}>
          <Text variant="secondary" numberOfLines={2} style={styles.name}>
            {formatRecordTitle(record)}
          </Text>
          <TriageBadge triage={record.triage} />
        </View>
      ))}
      {records.length > MAX_NAME_COUNT && (
        <Text variant="label" color="warning">
          {t("more", { count: records.length - MAX_NAME_COUNT })}
        </Text>
      )}
    </Notice>
  );
}

const getStyles = ({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  // An enlarged badge wraps under the name.
  name: { flexGrow: 1, flexBasis: "55%" },
});
