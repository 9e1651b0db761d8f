import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import ScrollPage from "~/components/ScrollPage";
import RecordRow from "~/containers/RecordRow";
import usePullToRefresh from "~/hooks/usePullToRefresh";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSyncStore from "~/hooks/useSyncStore";

import DischargedDuplicates from "./DischargedDuplicates";
import NoRecords from "./NoRecords";
import QueryControls from "./QueryControls";
import useRecordQuery from "./useRecordQuery";

// By default FlashList follows its first visible row, which would hide a new record above that row
// and scroll the list whenever that row is triaged again.
const SCROLL_ANCHORING = { disabled: true };

const getRecordKey = (record) => record.id;

export default function RecordListBody({ incident, requestedFilters }) {
  const { t } = useTranslation("recordList");
  const navigation = useNavigation();
  const query = useRecordQuery(requestedFilters);
  const refreshControl = usePullToRefresh(useSyncStore((state) => state.syncNow));
  const isIncomplete = useRecordsStore((state) => state.loadState === "notDownloaded");
  const listRef = useRef(null);

  const openRecord = useCallback(
    (recordId) => navigation.navigate("RecordDetail", { recordId }),
    [navigation],
  );
  const renderRow = useCallback(({ item }) => <RecordRow record={item} onPress={openRecord} />, [openRecord]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.searchText, query.filters]);

  function clearQuery() {
    query.setSearchText("");
    query.clearFilters();
  }

  if (query.allRecords.length === 0) {
    return (
      <ScrollPage refreshControl={refreshControl}>
        <NoRecords incident={incident} />
        <DischargedDuplicates onOpen={openRecord} />
      </ScrollPage>
    );
  }

  return (
    <>
      {isIncomplete && (
        <Banner
          tone="neutral"
          icon="cloud-download-outline"
          title={t("notDownloaded.incompleteTitle")}
          message={t("notDownloaded.incompleteMessage")}
        />
      )}
      <QueryControls query={query} />
      <FlashList
        ref={listRef}
        testID="record-list"
        data={query.records}
        keyExtractor={getRecordKey}
        renderItem={renderRow}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          query.records.length === query.allRecords.length ? (
            <DischargedDuplicates onOpen={openRecord} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t("noMatch.title")} message={t("noMatch.message")}>
            <Button variant="tonal" isCompact label={t("noMatch.action")} onPress={clearQuery} />
          </EmptyState>
        }
      />
    </>
  );
}
