import { useCallback, useMemo, useState } from "react";

import { getCountedRecords } from "~/domain/duplicates";
import { getGroupActions, getSkipReason } from "~/domain/groupActions";
import { isOnlyReceiver } from "~/domain/incidentTabs";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useInboxStore from "~/hooks/useInboxStore";
import useRecordsStore from "~/hooks/useRecordsStore";
import useUser from "~/hooks/useUser";

/**
 * Holds a selection among `allRecords`: a receiver's inbox, or else the open incident's records.
 * `actionableRecords` are those that can take one of the user's group actions.
 */
export default function useGroupSelection() {
  const user = useUser();
  const incidents = useDirectoryStore((state) => state.incidents);
  const inbox = useInboxStore();
  const { recordsById, loadState: incidentLoadState } = useRecordsStore();
  const { records: allRecords, loadState } = isOnlyReceiver(user)
    ? inbox
    : { records: getCountedRecords(recordsById), loadState: incidentLoadState };
  const [selectedIds, setSelectedIds] = useState(() => new Set());

  const actionableRecords = useMemo(() => {
    const actions = getGroupActions(user);
    return allRecords.filter((record) =>
      actions.some((action) => getSkipReason(action, record, { user, incidents }) === null),
    );
  }, [allRecords, user, incidents]);

  const setRecordsSelected = useCallback((records, isSelected) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      records.forEach(({ id }) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }, []);

  return {
    allRecords,
    actionableRecords,
    loadState,
    selectedIds,
    selectedRecords: allRecords.filter(({ id }) => selectedIds.has(id)),
    setRecordsSelected,
    replaceSelection: (records) => setSelectedIds(new Set(records.map(({ id }) => id))),
  };
}
