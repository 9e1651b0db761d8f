import SheetHost from "~/components/SheetHost";
import { SessionContext } from "~/hooks/contexts";

/** Sheets render in the nearest SheetHost, so one inside the context gives them the stores. */
export default function SessionProvider({ session, children }) {
  return (
    <SessionContext value={session}>
      <SheetHost>{children}</SheetHost>
    </SessionContext>
  );
}
