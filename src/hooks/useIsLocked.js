import { useContext } from "react";

import { IsLockedContext } from "~/components/contexts";

/** Returns whether the lock screen covers the navigation, whose routes stay mounted and focused. */
export default function useIsLocked() {
  return useContext(IsLockedContext);
}
