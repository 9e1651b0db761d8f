import { Portal } from "react-native-paper";

import { SessionContext } from "~/hooks/contexts";

/** Sheets render in the nearest portal host, so one inside the context gives them the stores. */
export default function SessionProvider({ session, children }) {
  return (
    <SessionContext value={session}>
      <Portal.Host>{children}</Portal.Host>
    </SessionContext>
  );
}
