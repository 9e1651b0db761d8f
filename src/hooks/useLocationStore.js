import { useStore } from "zustand";

import useSession from "./useSession";

export default function useLocationStore(selector) {
  return useStore(useSession().stores.location, selector);
}
