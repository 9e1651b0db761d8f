import { useStore } from "zustand";

import useSession from "./useSession";

export default function useInboxStore(selector) {
  return useStore(useSession().stores.inbox, selector);
}
