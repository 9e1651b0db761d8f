import { useEffect, useId } from "react";

import useAdapters from "./useAdapters";

/** Prevents the screen from sleeping while `isActive` is true in any mounted caller. */
export default function useKeepAwake(isActive) {
  const { keepAwake } = useAdapters();
  const lockId = useId();

  useEffect(() => {
    if (!isActive) return undefined;
    keepAwake.acquireLock(lockId);
    return () => {
      keepAwake.releaseLock(lockId);
    };
  }, [isActive, keepAwake, lockId]);
}
