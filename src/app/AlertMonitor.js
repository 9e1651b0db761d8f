import { useEffect } from "react";

import useAdapters from "~/hooks/useAdapters";
import useAlertsStore from "~/hooks/useAlertsStore";
import useKeepAwake from "~/hooks/useKeepAwake";

/** Signals each new alert, also under the lock screen, which covers its banner. */
export default function AlertMonitor() {
  const { haptics, sound } = useAdapters();
  const startMonitoring = useAlertsStore((state) => state.startMonitoring);
  // A suspended app receives no reply.
  useKeepAwake(useAlertsStore((state) => state.isReplyPending));

  useEffect(
    () =>
      startMonitoring(() => {
        haptics.signalAlert();
        sound.playAlert();
      }),
    [haptics, sound, startMonitoring],
  );

  return null;
}
