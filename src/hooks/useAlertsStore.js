import { useStore } from "zustand";

import useSession from "./useSession";

export default function useAlertsStore(selector) {
  return useStore(useSession().stores.alerts, selector);
}
