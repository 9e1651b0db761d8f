import useDirectoryStore from "./useDirectoryStore";
import useFocusPolling from "./useFocusPolling";

/** Refreshes incidents, facilities and units when the route gains focus, and while it has focus. */
export default function useDirectoryPolling() {
  useFocusPolling(useDirectoryStore((state) => state.refreshDirectory));
}
