import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import SectionHeader from "~/components/SectionHeader";
import { isInClosedIncident } from "~/domain/inbox";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import usePullToRefresh from "~/hooks/usePullToRefresh";
import useSyncStore from "~/hooks/useSyncStore";
import { useTheme, useThemedStyles } from "~/theme";

import EmptySection from "./EmptySection";
import FormerNotifications from "./FormerNotifications";
import InboxCard from "./InboxCard";
import useIsStable from "./useIsStable";

// A tap that lands within this delay of a layout shift was aimed at the previous layout, and so possibly
// at another patient.
const LAYOUT_SHIFT_DELAY_MS = 700;

/** `inbox` is the result of useInbox. */
export default function InboxList({ section, inbox }) {
  const { t } = useTranslation("facilityInbox");
  const styles = useThemedStyles(getStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(useSyncStore((state) => state.syncNow));
  const incidents = useDirectoryStore((state) => state.incidents);
  const records = inbox.recordsBySection[section];
  const firstClosedIndex = records.findIndex((record) => isInClosedIncident(record, incidents));

  // A banner above the list changes `viewportHeight`; a card that grows changes `contentHeight`.
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const layoutKey = [viewportHeight, contentHeight, ...records.map((record) => record.id)].join();
  const isLayoutStable = useIsStable(layoutKey, LAYOUT_SHIFT_DELAY_MS);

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
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    />
  );
}

const getStyles = ({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  item: { gap: spacing.sm },
});
