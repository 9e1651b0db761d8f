import { useStore } from "zustand";

import useSession from "./useSession";

export default function useDirectoryStore(selector) {
  return useStore(useSession().stores.directory, selector);
}
