import Footer from "~/components/Footer";
import { canCreateRecord } from "~/domain/permissions";
import useOpenIncident from "~/hooks/useOpenIncident";
import useUser from "~/hooks/useUser";

import ListActions from "./ListActions";
import RecordListBody from "./RecordListBody";

/** The body of the Records tab. Each new `filters` route parameter replaces the search text and the filters. */
export default function RecordList({ route }) {
  const user = useUser();
  const incident = useOpenIncident();
  if (!incident) return null;

  return (
    <>
      <RecordListBody key={incident.id} incident={incident} requestedFilters={route.params?.filters} />
      <Footer>
        <ListActions canCreate={incident.status === "active" && canCreateRecord(user)} />
      </Footer>
    </>
  );
}
