import { useContext } from "react";

import { SessionContext } from "./contexts";

export default function useSession() {
  return useContext(SessionContext);
}
