import { useEffect, useState } from "react";

import { DeviceTimeContext } from "~/hooks/contexts";
import useAdapters from "~/hooks/useAdapters";

const TICK_INTERVAL_MS = 15_000;

/** Runs the one timer behind every relative time and countdown. */
export default function DeviceTimeProvider({ children }) {
  const { appState } = useAdapters();
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTimeMs(Date.now());
    const intervalId = setInterval(updateTime, TICK_INTERVAL_MS);
    // Timers are suspended in the background.
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState]);

  return <DeviceTimeContext value={deviceTimeMs}>{children}</DeviceTimeContext>;
}
