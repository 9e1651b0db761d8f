import { useStore } from "zustand";

import useSession from "./useSession";

export default function useSyncStore(selector) {
  return useStore(useSession().stores.sync, selector);
}
