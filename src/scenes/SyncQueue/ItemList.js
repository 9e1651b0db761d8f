import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Notice from "~/components/Notice";
import SectionHeader from "~/components/SectionHeader";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import useSaveAction from "~/hooks/useSaveAction";
import useSyncStore from "~/hooks/useSyncStore";
import { isItemRefused } from "~/sync/outbox/items";
import { useThemedStyles } from "~/theme";

import DiscardSheet from "./DiscardSheet";
import ItemCard from "./ItemCard";

/** Lists the outbox `items`, those that wait for the user first. */
export default function ItemList({ items }) {
  const { t } = useTranslation("syncQueue");
  const styles = useThemedStyles(getStyles);
  const isOffline = useSyncStore((state) => state.isOffline);
  const retryItem = useSyncStore((state) => state.retryItem);
  const discardItem = useSyncStore((state) => state.discardItem);
  const { runSave, saveError } = useSaveAction();
  const [discardItemId, setDiscardItemId] = useState(null);

  // Looking the item up on each render closes the sheet if it uploads in the meantime.
  const itemToDiscard = items.find((item) => item.id === discardItemId);
  const rows = [
    ...createSectionRows(t("section.refused"), items.filter(isItemRefused)),
    ...createSectionRows(
      t("section.queued"),
      items.filter((item) => !isItemRefused(item)),
    ),
  ];

  function confirmDiscard() {
    setDiscardItemId(null);
    runSave(() => discardItem(itemToDiscard.id));
  }

  function renderRow({ item: { sectionTitle, item } }) {
    return (
      <View style={styles.row}>
        {sectionTitle && <SectionHeader title={sectionTitle} />}
        <ItemCard
          item={item}
          onRetry={() => runSave(() => retryItem(item.id))}
          onDiscard={() => setDiscardItemId(item.id)}
        />
      </View>
    );
  }

  return (
    <>
      {saveError && (
        <View style={styles.row}>
          <SaveErrorNotice error={saveError} />
        </View>
      )}
      <FlashList
        data={rows}
        keyExtractor={(row) => row.item.id}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          isOffline ? (
            <View style={styles.row}>
              <Notice
                tone="warning"
                icon="cloud-off-outline"
                title={t("offline.title")}
                message={t("offline.message")}
              />
            </View>
          ) : null
        }
      />
      {itemToDiscard && (
        <DiscardSheet
          item={itemToDiscard}
          onConfirm={confirmDiscard}
          onCancel={() => setDiscardItemId(null)}
        />
      )}
    </>
  );
}

function createSectionRows(title, items) {
  return items.map((item, index) => ({ item, sectionTitle: index === 0 ? title : null }));
}

const getStyles = ({ spacing }) => ({
  content: { paddingBottom: spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
