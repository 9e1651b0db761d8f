import { useStore } from "zustand";

import useSession from "./useSession";

export default function useRecordsStore(selector) {
  return useStore(useSession().stores.records, selector);
}
