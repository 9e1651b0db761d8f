import { findOwner } from "~/domain/belongings";

import useRecordsStore from "./useRecordsStore";

/** Returns the local view of the owner, or undefined if `ownerId` is null or not on this device. */
export default function useOwner(ownerId) {
  return useRecordsStore((state) => findOwner(state.recordsById, ownerId));
}
