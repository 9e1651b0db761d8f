import { useEffect } from "react";

import { canCreateRecord } from "~/domain/permissions";
import useIsLocked from "~/hooks/useIsLocked";
import useLocationStore from "~/hooks/useLocationStore";
import useUser from "~/hooks/useUser";

/** Keeps a recent fix available for as long as the user could create a record. */
export default function LocationTracker() {
  const startTracking = useLocationStore((state) => state.startTracking);
  const isLocked = useIsLocked();
  const isEnabled = canCreateRecord(useUser()) && !isLocked;

  useEffect(() => (isEnabled ? startTracking() : undefined), [isEnabled, startTracking]);

  return null;
}
