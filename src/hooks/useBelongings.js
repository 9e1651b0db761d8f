import { useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { getBelongings, hasSeparateTransport } from "~/domain/belongings";
import { getSkipReason } from "~/domain/groupActions";

import useDirectoryStore from "./useDirectoryStore";
import useRecordsStore from "./useRecordsStore";
import useUser from "./useUser";

/**
 * Returns the pets and property of `records` that can take the group `action` and are not in `records`.
 * Each is selected by default, unless it is transported separately from its owner.
 */
export default function useBelongings(records, action) {
  const user = useUser();
  const incidents = useDirectoryStore((state) => state.incidents);
  const [isSelectedById, setIsSelectedById] = useState({});

  const belongings = useMatchingBelongings(
    records,
    (belonging) =>
      !records.some(({ id }) => id === belonging.id) &&
      getSkipReason(action, belonging, { user, incidents }) === null,
  );
  const separateBelongings = useMatchingBelongings(records, hasSeparateTransport);
  const selectedIds = belongings
    .filter((belonging) => isSelectedById[belonging.id] ?? !separateBelongings.includes(belonging))
    .map(({ id }) => id);

  const toggle = (id) => setIsSelectedById((current) => ({ ...current, [id]: !selectedIds.includes(id) }));

  return { belongings, selectedIds, toggle };
}

/** The shallow comparison avoids a render for each change of an unrelated record. */
function useMatchingBelongings(owners, isMatch) {
  return useRecordsStore(
    useShallow(({ recordsById }) =>
      owners.flatMap((owner) =>
        getBelongings(recordsById, owner.id).filter((belonging) => isMatch(belonging, owner)),
      ),
    ),
  );
}
