import { useIsFocused } from "@react-navigation/native";

import useAlertsStore from "~/hooks/useAlertsStore";

import AlertRow from "./AlertRow";

/** Shows the newest unacknowledged alert. It takes its own row, so it covers no control. */
export default function AlertBanner() {
  const alerts = useAlertsStore((state) => state.alerts);
  // The routes below the focused one stay mounted, and each would announce the alert.
  const isFocused = useIsFocused();
  if (!isFocused || alerts.length === 0) return null;

  const [alert] = alerts;
  const sameTypeIds = alerts.filter(({ type }) => type === alert.type).map(({ id }) => id);
  // A new key cancels a press that began on the previous alert.
  return <AlertRow key={alert.id} alert={alert} alertCount={alerts.length} sameTypeIds={sameTypeIds} />;
}
