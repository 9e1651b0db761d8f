import { useState } from "react";

import useAuthStore from "~/hooks/useAuthStore";

/** Returns the open session, or else the previous one unless a sign-out or a revocation erased its data. */
export default function useRetainedSession() {
  const [previousSession, setPreviousSession] = useState(null);
  const session = useAuthStore(
    (state) => state.session ?? (previousSession?.isErased() ? null : previousSession),
  );
  if (session !== previousSession) setPreviousSession(session);
  return session;
}
