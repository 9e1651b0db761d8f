import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SectionHeader from "~/components/SectionHeader";
import { isInClosedIncident } from "~/domain/inbox";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useIsLayoutStable from "~/hooks/useIsLayoutStable";
import usePullToRefresh from "~/hooks/usePullToRefresh";
import useSyncStore from "~/hooks/useSyncStore";
import { useTheme, useThemedStyles } from "~/theme";

import EmptySection from "./EmptySection";
import FormerNotifications from "./FormerNotifications";
import InboxCard from "./InboxCard";

/** `inbox` is the result of useInbox. */
export default function InboxList({ section, inbox, hasBottomInset }) {
  const { t } = useTranslation("facilityInbox");
  const styles = useThemedStyles(getStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(useSyncStore((state) => state.syncNow));
  const incidents = useDirectoryStore((state) => state.incidents);
  const records = inbox.recordsBySection[section];
  const firstClosedIndex = records.findIndex((record) => isInClosedIncident(record, incidents));
  const { isLayoutStable, scrollViewProps } = useIsLayoutStable(records);

  // FlashList would recycle a card, with its open sheet or its press in progress, for another record.
  return (
    <FlatList
      testID="inbox-list"
      data={records}
      renderItem={({ item, index }) => (
        <View testID="inbox-item" pointerEvents={isLayoutStable ? "auto" : "none"} style={styles.item}>
          {index === firstClosedIndex && <SectionHeader title={t("closedIncidents")} />}
          <InboxCard
            record={item}
            showsIncident={inbox.hasSeveralIncidents}
            showsFacility={inbox.isAllFacilities}
          />
        </View>
      )}
      ListEmptyComponent={<EmptySection section={section} inbox={inbox} />}
      ListFooterComponent={
        section === "incoming" ? <FormerNotifications notifications={inbox.formerNotifications} /> : null
      }
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        hasBottomInset && { paddingBottom: insets.bottom + spacing.lg },
      ]}
      {...scrollViewProps}
    />
  );
}

const getStyles = ({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  item: { gap: spacing.sm },
});
