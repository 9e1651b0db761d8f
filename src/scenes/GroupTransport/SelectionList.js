import QueryList from "~/containers/QueryList";

import NoCandidates from "./NoCandidates";
import SelectionChips from "./SelectionChips";
import SelectionRow from "./SelectionRow";

/** `query` is the result of useRecordQuery, and `selection` that of useGroupSelection. */
export default function SelectionList({ query, selection }) {
  const { selectedIds, setRecordsSelected, loadState } = selection;
  if (query.allRecords.length === 0) return <NoCandidates loadState={loadState} />;

  return (
    <QueryList
      query={query}
      ListHeaderComponent={
        query.records.length > 0 ? <SelectionChips records={query.records} selection={selection} /> : null
      }
      renderItem={({ item }) => (
        <SelectionRow record={item} isSelected={selectedIds.has(item.id)} onChange={setRecordsSelected} />
      )}
    />
  );
}
