import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import useDirectoryStore from "./useDirectoryStore";

const POLL_INTERVAL_MS = 15_000;

/** Refreshes incidents, facilities and units when the route gains focus, and while it has focus. */
export default function useDirectoryPolling() {
  const refreshDirectory = useDirectoryStore((state) => state.refreshDirectory);
  useFocusEffect(
    useCallback(() => {
      refreshDirectory();
      const intervalId = setInterval(refreshDirectory, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [refreshDirectory]),
  );
}
