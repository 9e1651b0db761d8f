import { Activity } from "react";

import useAuthStore from "~/hooks/useAuthStore";
import useUser from "~/hooks/useUser";
import AppNavigator from "~/navigation/AppNavigator";
import NoAccess from "~/scenes/NoAccess";
import SignIn from "~/scenes/SignIn";
import StorageError from "~/scenes/StorageError";

import AlertMonitor from "./AlertMonitor";
import LoadingScreen from "./LoadingScreen";
import LocationTracker from "./LocationTracker";
import LockGate from "./LockGate";
import SessionProvider from "./SessionProvider";
import useRetainedSession from "./useRetainedSession";

const COMPONENTS_BY_PHASE = {
  loading: LoadingScreen,
  signedOut: SignIn,
  signingIn: SignIn,
  storageError: StorageError,
};

/**
 * The screens of an expired session stay mounted, hidden and without effects, so that an open form keeps
 * its values until the same user signs in again. The `key` discards them for any other user.
 */
export default function AuthPhaseSwitch() {
  const phase = useAuthStore((state) => state.phase);
  const session = useRetainedSession();
  const PhaseComponent = COMPONENTS_BY_PHASE[phase];
  return (
    <>
      {session && (
        <Activity key={session.userId} mode={phase === "signedIn" ? "visible" : "hidden"}>
          <SignedInApp session={session} />
        </Activity>
      )}
      {PhaseComponent && <PhaseComponent />}
    </>
  );
}

function SignedInApp({ session }) {
  return (
    <SessionProvider session={session}>
      <LockGate>
        <AlertMonitor />
        <LocationTracker />
        <RoleGuard>
          <AppNavigator />
        </RoleGuard>
      </LockGate>
    </SessionProvider>
  );
}

function RoleGuard({ children }) {
  return useUser().roles.length > 0 ? children : <NoAccess />;
}
