import { useEffect, useState } from "react";

/** Returns true once `isSet` has been true for `delayMs` without interruption. */
export default function useDelayedFlag(isSet, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isSet) return undefined;
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [isSet, delayMs]);

  return isSet && hasElapsed;
}
