import { useContext } from "react";
import { useStore } from "zustand";

import { LockStoreContext } from "./contexts";

export default function useLockStore(selector) {
  return useStore(useContext(LockStoreContext), selector);
}
