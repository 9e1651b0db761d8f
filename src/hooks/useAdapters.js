import { useContext } from "react";

import { AdaptersContext } from "./contexts";

export default function useAdapters() {
  return useContext(AdaptersContext);
}
