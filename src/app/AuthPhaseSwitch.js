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

const COMPONENTS_BY_PHASE = {
  loading: LoadingScreen,
  signedOut: SignIn,
  signingIn: SignIn,
  signedIn: SignedInApp,
  storageError: StorageError,
};

export default function AuthPhaseSwitch() {
  const PhaseComponent = COMPONENTS_BY_PHASE[useAuthStore((state) => state.phase)];
  return <PhaseComponent />;
}

function SignedInApp() {
  const session = useAuthStore((state) => state.session);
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
