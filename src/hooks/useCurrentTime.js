import { useContext } from "react";

import { DeviceTimeContext } from "./contexts";
import useSyncStore from "./useSyncStore";

/** Returns the time on the server's clock in milliseconds, as of DeviceTimeProvider's latest tick. */
export default function useCurrentTime() {
  const clockOffsetMs = useSyncStore((state) => state.clockOffsetMs);
  return useContext(DeviceTimeContext) + clockOffsetMs;
}
