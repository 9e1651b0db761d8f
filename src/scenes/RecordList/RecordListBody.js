import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import ScrollPage from "~/components/ScrollPage";
import QueryList from "~/containers/QueryList";
import RecordRow from "~/containers/RecordRow";
import { getCountedRecords } from "~/domain/duplicates";
import usePullToRefresh from "~/hooks/usePullToRefresh";
import useRecordQuery from "~/hooks/useRecordQuery";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSyncStore from "~/hooks/useSyncStore";

import DischargedDuplicates from "./DischargedDuplicates";
import NoRecords from "./NoRecords";

export default function RecordListBody({ incident, requestedFilters }) {
  const { t } = useTranslation("recordList");
  const navigation = useNavigation();
  const allRecords = useRecordsStore((state) => getCountedRecords(state.recordsById));
  const query = useRecordQuery(allRecords, requestedFilters);
  const refreshControl = usePullToRefresh(useSyncStore((state) => state.syncNow));
  const isIncomplete = useRecordsStore((state) => state.loadState === "notDownloaded");

  const openRecord = useCallback(
    (recordId) => navigation.navigate("RecordDetail", { recordId }),
    [navigation],
  );
  const renderRow = useCallback(({ item }) => <RecordRow record={item} onPress={openRecord} />, [openRecord]);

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
      <QueryList
        testID="record-list"
        query={query}
        renderItem={renderRow}
        refreshControl={refreshControl}
        ListFooterComponent={
          query.records.length === query.allRecords.length ? (
            <DischargedDuplicates onOpen={openRecord} />
          ) : null
        }
      />
    </>
  );
}
