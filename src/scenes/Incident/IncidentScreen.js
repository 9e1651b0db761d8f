import Screen from "~/containers/Screen";

import useGroupHeaderAction from "./useGroupHeaderAction";
import useIncidentSubtitle from "./useIncidentSubtitle";

export default function IncidentScreen({ incident, children }) {
  const subtitle = useIncidentSubtitle(incident);
  const groupAction = useGroupHeaderAction();
  return (
    <Screen
      title={incident.name}
      subtitle={subtitle}
      headerActions={[incident.status === "active" && groupAction]}
      hasBottomInset={false}
    >
      {children}
    </Screen>
  );
}
