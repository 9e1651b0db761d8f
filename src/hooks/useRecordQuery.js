import { useMemo, useState } from "react";

import {
  countRecordsByTriage,
  EMPTY_FILTERS,
  filterRecords,
  searchRecords,
  sortRecords,
  toggleFilterValue,
} from "~/domain/recordQuery";

/** Holds the search text and the filters, and returns those of `allRecords` that match them. */
export default function useRecordQuery(allRecords, requestedFilters) {
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [appliedRequest, setAppliedRequest] = useState(null);

  if (requestedFilters && requestedFilters !== appliedRequest) {
    setAppliedRequest(requestedFilters);
    setFilters({ ...EMPTY_FILTERS, ...requestedFilters });
    setSearchText("");
  }

  const sortedRecords = useMemo(() => sortRecords(allRecords), [allRecords]);
  const { records, countByTriage } = useMemo(() => {
    // The counts ignore the triage filter: each tile shows how many rows it would select.
    const { triage, ...otherFilters } = filters;
    const candidates = searchRecords(filterRecords(sortedRecords, otherFilters), searchText);
    return {
      records: filterRecords(candidates, { triage }),
      countByTriage: countRecordsByTriage(candidates),
    };
  }, [sortedRecords, searchText, filters]);

  return {
    records,
    countByTriage,
    allRecords,
    searchText,
    filters,
    setSearchText,
    toggleFilter: (field, value) => setFilters((current) => toggleFilterValue(current, field, value)),
    clearFilters: () => setFilters(EMPTY_FILTERS),
  };
}
