import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

import NoMatchingRecords from "./NoMatchingRecords";
import QueryControls from "./QueryControls";

// By default FlashList follows its first visible row, which would hide a new record above that row
// and scroll the list whenever that row is triaged again.
const SCROLL_ANCHORING = { disabled: true };

const getRecordKey = (record) => record.id;

/** The search field, filters and matching records of `query`, which is the result of useRecordQuery. */
export default function QueryList({ query, ...listProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.searchText, query.filters]);

  return (
    <>
      <QueryControls query={query} />
      <FlashList
        ref={listRef}
        data={query.records}
        keyExtractor={getRecordKey}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchingRecords query={query} />}
        {...listProps}
      />
    </>
  );
}
