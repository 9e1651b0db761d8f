import { planGroupAction } from "~/domain/groupActions";

import useDirectoryStore from "./useDirectoryStore";
import useUser from "./useUser";

/** Previews the `{records, skipped}` with which runGroupAction would resolve. */
export default function useGroupPlan(action, candidates, groupUnitId) {
  const user = useUser();
  const incidents = useDirectoryStore((state) => state.incidents);
  return planGroupAction(action, candidates, { user, incidents, groupUnitId });
}
