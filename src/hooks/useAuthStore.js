import { useContext } from "react";
import { useStore } from "zustand";

import { AuthStoreContext } from "./contexts";

export default function useAuthStore(selector) {
  return useStore(useContext(AuthStoreContext), selector);
}
