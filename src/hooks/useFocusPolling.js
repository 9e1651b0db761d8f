import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

const POLL_INTERVAL_MS = 15_000;

/** Calls `refresh` when the route gains focus, and while it has focus. `refresh` must be memoized. */
export default function useFocusPolling(refresh) {
  useFocusEffect(
    useCallback(() => {
      refresh();
      const intervalId = setInterval(refresh, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [refresh]),
  );
}
