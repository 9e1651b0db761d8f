import { useEffect, useState } from "react";

/** Returns false from the render in which `value` changes until it has been constant for `delayMs`. */
export default function useIsStable(value, delayMs) {
  const [snapshot, setSnapshot] = useState({ value, isStable: true });
  if (snapshot.value !== value) setSnapshot({ value, isStable: false });

  useEffect(() => {
    if (snapshot.isStable) return undefined;
    const timeoutId = setTimeout(() => setSnapshot({ ...snapshot, isStable: true }), delayMs);
    return () => clearTimeout(timeoutId);
  }, [snapshot, delayMs]);

  return snapshot.isStable;
}
